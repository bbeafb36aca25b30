import { MINUTE, addDays, daysBetween, isoOf, minutesOf, msOf, timeOf } from '#rules/time';
import { toMetric } from '#rules/units';
import { sql } from '../../stack/database.js';
import { book, complete } from '../../stack/sites.js';
import { planWeeks } from '../schedule.js';
import { OTHER_WORK } from '../work.js';

const REJECTIONS = ['The street is closed that morning.', 'No laydown space until the deck is stripped.'];

function bookPlanned({ project, people, ids, random }, { minutes, gate, equipment, pounds, yards, ...planned }) {
  const author = people.find((person) => person.company === planned.company);
  return book(author, project, {
    ...planned,
    gate_id: ids[gate],
    equipment_ids: equipment ? [ids[equipment]] : [],
    feature_id: ids[planned.company],
    escort_id: gate && random.pick(people.filter((person) => person.escorts)).id,
    load_kg: pounds && toMetric(pounds, 'weight', 'imperial'),
    volume_m3: yards && toMetric(yards, 'volume', 'imperial'),
  });
}

/** Takes a request as far as it would have got by now. */
async function live({ admin, random, today }, request, date) {
  const decide = (action, reason) =>
    admin.rpc('decide_request', { request_id: request.id, seen: request.updated_at, action, reason });
  if (random.chance(0.03)) return decide('reject', random.pick(REJECTIONS));
  if (random.chance(0.03)) return decide('void', 'The supplier cancelled.');
  if (msOf(request.starts_at) > Date.now() && random.chance(daysBetween(today, date) < 3 ? 0.2 : 0.04)) return request;

  const approved = await decide('approve');
  const late = random.pick([-10, -5, 0, 0, 5, 10, 15, 25, 40]) * MINUTE;
  const ended = msOf(request.ends_at) + late + random.pick([-10, 0, 0, 10, 20]) * MINUTE;
  return ended < Date.now() ? complete(admin, approved, isoOf(msOf(request.starts_at) + late), isoOf(ended)) : approved;
}

/** Everything was just written, so the history is spread back over the days that it would have taken. */
async function backdate(project) {
  await sql(
    `update public.requests set created_at = least(starts_at, now()) - interval '3 days' + number * interval '1 minute'
     where project_id = $1`,
    [project.id],
  );
  await sql(
    `update public.events e
     set at = case e.kind when 'created' then r.created_at when 'completed' then r.actual_end
       else r.created_at + (20 + r.number * 37 % 200) * interval '1 minute' end
     from public.requests r where r.id = e.request_id and r.project_id = $1`,
    [project.id],
  );
}

export default async function bookings(demo) {
  const plan = planWeeks(demo.today, demo.random);
  const requests = [];
  for (const planned of plan) requests.push(await live(demo, await bookPlanned(demo, planned), planned.date));

  // One pending pick tomorrow asks for the crane while it is taken.
  const taken = plan.find((planned) => planned.type === 'crane' && planned.date >= addDays(demo.today, 1));
  const start = minutesOf(taken.start) + 30;
  const stairs = OTHER_WORK.find((work) => work.company === 'Delta Precast');
  const when = { date: taken.date, start: timeOf(start), end: timeOf(start + 60) };
  requests.push(await bookPlanned(demo, { ...stairs, title: 'Precast landings', gate: undefined, ...when }));

  await backdate(demo.project);
  return { requests };
}
