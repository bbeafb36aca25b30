import { stackAddress } from './address.js';
import { waitFor } from './waitFor.js';

/** One call of the scheduled run, as the schedule makes it. Gives the run's answer. */
export async function tickSchedule() {
  const { url, secrets } = stackAddress();
  const answer = await fetch(`${url}/functions/v1/scheduled-run`, {
    method: 'POST',
    headers: { 'X-Schedule-Secret': secrets.SCHEDULE_SECRET },
  });
  if (!answer.ok) throw new Error(`The scheduled run answered ${answer.status}: ${await answer.text()}`);
  return answer.json();
}

/** Resolves, to the last run's answer, once all that was committed before it is in the inboxes and at the gateway. */
export function runSchedule() {
  async function caughtUp() {
    const run = await tickSchedule();
    if (run.failed.some((job) => ['notices', 'pushes'].includes(job)))
      throw new Error(`The scheduled run failed in: ${run.failed}.`);
    return !run.more && run;
  }
  return waitFor(caughtUp, 'the scheduled run to catch up', 110_000);
}
