// Takes the place of pg_cron on a local stack.
import { tickSchedule } from '../stack/scheduledRun.js';

const EVERY_MS = 15_000;

export const secrets = () => ({ SCHEDULE_SECRET: 'local-schedule' });

/** Tests call the run themselves, so only a live stack ticks. */
export function start({ live }) {
  const timer = live && setInterval(() => tickSchedule().catch((error) => console.error(error.message)), EVERY_MS);
  return () => clearInterval(timer);
}
