import { z } from 'zod';
import { serveSignedIn } from '../_shared/serve.js';

serveSignedIn(z.object({}), ({ api }) => api.rpc('start_account'));
