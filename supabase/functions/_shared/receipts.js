// The verifier's side of billing. Its contract is in docs/billing.md.
import { z } from 'zod';
import { Refusal, Unreachable } from './rules/failures.js';

// Under the app's own 15 seconds, so that it hears the answer.
const VERIFIER_TIMEOUT_MS = 10_000;

const verdictSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('active'),
    subscription_id: z.string().min(1).max(500),
    paid_until: z.iso.datetime({ offset: true }).refine((until) => Date.parse(until) > Date.now()),
  }),
  z.object({ status: z.enum(['ended', 'invalid']) }),
]);

export function requireVerifier() {
  const url = Deno.env.get('RECEIPT_VERIFIER_URL');
  if (!url) throw new Refusal(409, 'no_verifier');
  return url;
}

/** Anything but a well-formed verdict means that the verifier is down, never that the receipt is bad. */
async function askVerifier(receipt) {
  const url = requireVerifier();
  const secret = Deno.env.get('RECEIPT_VERIFIER_SECRET');
  try {
    const answer = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
      body: JSON.stringify({ receipt }),
      signal: AbortSignal.timeout(VERIFIER_TIMEOUT_MS),
    });
    const body = await answer.text();
    if (!answer.ok) throw new Error(`The receipt verifier answered ${answer.status}`);
    return verdictSchema.parse(JSON.parse(body));
  } catch (error) {
    throw new Unreachable(error);
  }
}

/** Asks the verifier, and records the subscription if it is paid for. Gives 'active', 'ended' or 'invalid'. */
export async function checkReceipt(api, ownerId, receipt) {
  const { status, ...subscription } = await askVerifier(receipt);
  if (status === 'active') await api.rpc('record_subscription', { owner_id: ownerId, receipt, ...subscription });
  return status;
}
