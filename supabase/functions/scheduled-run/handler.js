import { Refusal } from '../_shared/rules/failures.js';
import { serve } from '../_shared/serve.js';
import { serviceApi } from '../_shared/serviceApi.js';
import { reviewPlans } from './plans.js';
import { sweepStoredFiles } from './storedFiles.js';

const JOBS = { plans: reviewPlans, files: sweepStoredFiles };

// Digests are compared, so that the time taken says nothing about the secret.
const digestOf = async (text) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))).join();

async function checkCaller(call) {
  const secret = Deno.env.get('SCHEDULE_SECRET');
  const given = call.headers.get('X-Schedule-Secret') ?? '';
  if (!secret || (await digestOf(given)) !== (await digestOf(secret))) throw new Refusal(401, 'signed_out');
}

serve(async (call) => {
  await checkCaller(call);
  const api = serviceApi();
  const failed = [];
  for (const [name, job] of Object.entries(JOBS)) {
    await job(api).catch((error) => {
      console.error(name, error);
      failed.push(name);
    });
  }
  return { more: false, failed };
});
