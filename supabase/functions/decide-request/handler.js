import { decisionSchema } from '../_shared/rules/decision.js';
import { serveSignedIn } from '../_shared/serve.js';

function decide({ api, input }) {
  const { action, ...args } = input;
  const hasOwnFunction = action === 'save_and_approve' || action === 'approve_clear';
  return hasOwnFunction ? api.rpc(action, args) : api.rpc('decide_request', input);
}

// Room for the 5,000 requests of a bulk approval.
serveSignedIn(decisionSchema, decide, { largestBody: 512 * 1024 });
