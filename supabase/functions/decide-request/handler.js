import { decisionSchema } from '../_shared/rules/decision.js';
import { serveSignedIn } from '../_shared/serve.js';

serveSignedIn(decisionSchema, ({ api, input }) => api.rpc('decide_request', input));
