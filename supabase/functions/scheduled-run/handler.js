// SEAM
import { serve } from '../_shared/serve.js';

serve(() => null);
