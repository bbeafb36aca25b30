import { z } from 'zod';
import { checkReceipt, requireVerifier } from '../_shared/receipts.js';
import { Refusal } from '../_shared/rules/failures.js';
import { requiredText } from '../_shared/rules/text.js';
import { serveSignedIn } from '../_shared/serve.js';
import { serviceApi } from '../_shared/serviceApi.js';

// The app asks with a null receipt before checkout, so that nobody pays where a payment cannot be confirmed.
const schema = z.object({ receipt: requiredText(100_000, 'The receipt is missing.').nullable() });

serveSignedIn(schema, async ({ api, user, input: { receipt } }) => {
  requireVerifier();
  if (receipt) {
    const status = await checkReceipt(serviceApi(), user.id, receipt);
    if (status !== 'active') throw new Refusal(422, `receipt_${status}`);
  }
  return api.rpc('my_plan');
});
