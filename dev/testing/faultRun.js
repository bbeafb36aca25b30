import { randomUUID } from 'node:crypto';
import { requestSchema } from '#rules/request';
import { resolveSpan } from '#rules/span';
import { datesFrom } from '#rules/time';
import { newComment } from '../../features/comments/commentWrites.js';
import { creation, edit } from '../../features/requests/requestWrites.js';
import { dependentsOf } from '../../store/outbox/dependencies.js';
import { seededRandom } from '../seededRandom.js';
import { sql } from '../stack/database.js';
import { newSite } from '../stack/sites.js';
import { waitFor } from '../stack/waitFor.js';
import { faultyDevice } from './faultyDevice.js';

const FAULT_CHANCES = { lostCall: 0.04, lostAnswer: 0.04, restart: 0.001 };
const LONGEST_QUEUE = 40;
const PATIENCE_MS = 100_000;

/** A write as a screen would make it, with a tag by which it can be counted on the server. */
function randomWrite({ random, project, dates }, person, shown, tag) {
  const span = resolveSpan({ date: random.pick(dates), start: '09:00', end: '10:00' }, project.time_zone);
  if (shown.length === 0 || random.chance(0.03 + 3 / shown.length)) {
    const fields = requestSchema.parse({ type: 'delivery', title: tag, ...span });
    return creation({ id: randomUUID(), projectId: project.id, userId: person.id, fields });
  }
  const request = random.pick(shown);
  if (random.chance(0.5)) return newComment(request, { body: tag });
  return edit(request, { notes: tag, ...(random.chance(0.3) && span) });
}

async function countsOnServer(project) {
  const rows = await sql(
    `select tag, count(*)::int from (
       select title as tag from public.requests where project_id = $1
       union all select body from public.comments where project_id = $1
       union all select details #>> '{changes,notes,to}' from public.events where project_id = $1 and kind = 'edited'
     ) tags group by tag`,
    [project.id],
  );
  return new Map(rows.map(({ tag, count }) => [tag, count]));
}

/**
 * Has three devices make so many writes between them under faults, lets them settle, and counts what became of each.
 * The seed fixes the choices; the order in which answers arrive still varies.
 */
export async function runWithFaults({ writes, seed }) {
  const site = await newSite();
  const { project } = site;
  const run = { random: seededRandom(seed), project, dates: datesFrom(site.date, 3) };
  const faults = { lostCall: 0, lostAnswer: 0, restart: 0 };
  let faulty = true;
  const happens = (fault) => faulty && run.random.chance(FAULT_CHANCES[fault]) && ++faults[fault];

  const people = [
    site.admin,
    await site.addMember('Jo Marsh', { role: 'admin' }),
    await site.addMember('Lee Park', { role: 'admin' }),
  ];
  const devices = people.map((person) => faultyDevice({ ...run, person, happens, retryDelay: () => 5 }));
  const accepted = [];
  const notSent = new Set();
  let tried = 0;

  /** Reads what is under "Not sent", dismisses it, and gives how many writes are left. */
  async function tidy(app) {
    for (const item of app.items().filter(({ state }) => state === 'refused')) {
      for (const { tag } of [item, ...dependentsOf(item, app.items())]) notSent.add(tag);
      await app.outbox.discard(item.id);
    }
    return app.items().length;
  }
  const queueDownTo = (device, length) =>
    waitFor(async () => (await device.inApp(tidy)) <= length, 'a queue to drain', PATIENCE_MS);

  async function work(device) {
    while (accepted.length < writes) {
      const tag = `Write ${++tried}`;
      const add = (app) => app.outbox.add({ ...randomWrite(run, device.person, app.shown(), tag), tag });
      if (await device.inApp(add)) accepted.push(tag);
      await queueDownTo(device, LONGEST_QUEUE);
    }
    await queueDownTo(device, 0);
  }

  try {
    await Promise.all(devices.map(work));
    faulty = false;
    const views = await Promise.all(devices.map((device) => device.inApp((app) => app.sync().then(app.shown))));
    const truth = await site.admin.readAll((db) => db.from('requests').select(), {
      sortBy: 'starts_at',
      key: 'number',
    });
    const counts = await countsOnServer(project);
    const places = (tag) => (counts.get(tag) ?? 0) + Number(notSent.has(tag));
    return {
      faults,
      accepted: accepted.length,
      notSent: notSent.size,
      lost: accepted.filter((tag) => places(tag) === 0).length,
      doubled: accepted.filter((tag) => places(tag) > 1).length,
      devicesAstray: views.filter((view) => JSON.stringify(view) !== JSON.stringify(truth)).length,
    };
  } finally {
    devices.forEach((device) => device.close());
  }
}
