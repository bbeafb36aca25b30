import { Refusal } from '../_shared/rules/failures.js';
import { serve } from '../_shared/serve.js';
import { serviceApi } from '../_shared/serviceApi.js';
import { clearDeletedProjects } from './deletedProjects.js';
import { dropOldNotices, makeNotices, sendPushes } from './notices.js';
import { reviewPlans } from './plans.js';
import { sweepStoredFiles } from './storedFiles.js';

// In this order, because plans add events, events become pushes, and a cleared project leaves files.
const JOBS = {
  plans: reviewPlans,
  notices: makeNotices,
  pushes: sendPushes,
  oldNotices: dropOldNotices,
  deletedProjects: clearDeletedProjects,
  files: sweepStoredFiles,
};

// Digests are compared, so that the time taken says nothing about the secret.
const digestOf = async (text) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))).join();

async function checkCaller(call) {
  const secret = Deno.env.get('SCHEDULE_SECRET');
  const given = call.headers.get('X-Schedule-Secret') ?? '';
  if (!secret || (await digestOf(given)) !== (await digestOf(secret))) throw new Refusal(401, 'signed_out');
}

// Answers whether work is left for the next run, and which jobs failed. One job's failure stops no other.
serve(async (call) => {
  await checkCaller(call);
  const api = serviceApi();
  const run = { more: false, failed: [] };
  for (const [name, job] of Object.entries(JOBS)) {
    try {
      if ((await job(api))?.more) run.more = true;
    } catch (error) {
      console.error(`The job "${name}" failed.`, error);
      run.failed.push(name);
    }
  }
  return run;
});
