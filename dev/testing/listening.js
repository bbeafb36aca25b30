import { sql } from '../stack/database.js';
import { newDevice, setPreferences } from '../stack/pushes.js';
import { runSchedule } from '../stack/scheduledRun.js';
import { operationOn } from '../stack/sites.js';
import { beforeCommit } from './transactions.js';

/** False mutes. */
export const follow = (person, request, following) =>
  person.rpc('follow_request', { ...operationOn(request), following });

export const inboxOf = (person) => person.rpc('list_notices');

export const makeOperator = (site, person, ...equipment) =>
  site.admin.rpc('update_member', {
    project_id: site.project.id,
    user_id: person.id,
    fields: { operator_of: equipment },
  });

/**
 * Gives a member a phone. `news()` is what has reached their inbox and that phone since it was last called.
 * Their digest is off unless asked for, since it would come to any test that runs across 16:00.
 */
export async function listenAs(site, person, preferences) {
  await setPreferences(person, site.project, { daily_digest: false, ...preferences });
  const device = await newDevice(person);
  const seen = { notice: 0, pushes: 0 };
  async function news() {
    const notices = (await inboxOf(person)).filter(({ id }) => id > seen.notice).reverse();
    const pushes = (await device.received()).slice(seen.pushes).sort((a, b) => a.id - b.id);
    seen.notice = notices.at(-1)?.id ?? seen.notice;
    seen.pushes += pushes.length;
    return { notices, pushes, kinds: notices.map(({ kind }) => kind), titles: pushes.map(({ title }) => title) };
  }
  return { ...person, device, news };
}

/** A zone whose clocks now show some time between noon and one. */
export function zoneAtMidday() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

export const endBackOff = (device) =>
  sql('update private.pushes set due_at = now() where token = $1 and not claimed', [device.token]);

/** Ends a device's outage and makes its pushes due. It first waits out any run that is still failing one of them. */
export async function recover(device) {
  await device.set('up');
  await runSchedule();
  await endBackOff(device);
}

/** Keeps every run, other tests' too, from making notices while these steps are taken. */
export const whileNoRunComes = (steps) =>
  beforeCommit(`select pg_advisory_xact_lock(hashtext('make_notices'))`, [], steps);
