// Threads on the next few bookings. The pictures are drawings.
import { readFileSync } from 'node:fs';
import { mentionOf } from '#rules/comment';
import { msOf } from '#rules/time';
import { inRoot } from '../../shell.js';
import { sql } from '../../stack/database.js';
import { operationOn } from '../../stack/sites.js';
import { addPhoto, comment } from '../../stack/talk.js';

const EXCHANGES = [
  ['Can we come 30 minutes early if the gate is clear?', 'Call me from the corner and I will wave you in.'],
  ['Two trucks now, back to back.', 'Fine, but the second waits on 5th. No idling on the ramp.'],
  ['Supplier confirmed for this slot.'],
  ['We will need a spotter for the reverse.', 'I will be there.'],
];

/** Spreads each thread over the last hour or two, with everyone on the project long before. */
async function backdate(project) {
  await sql(`update public.memberships set joined_at = joined_at - interval '60 days' where project_id = $1`, [
    project.id,
  ]);
  await sql(
    `with dated as (
       select id, operation_id, now() - (9 * row_number() over (partition by request_id order by id desc) - 6) * interval '1 minute' as at
       from public.events where project_id = $1 and kind in ('commented', 'photo_added')
     ), said as (update public.comments c set at = d.at from dated d where c.id = d.operation_id),
     shown as (update public.photos p set at = d.at, stored_at = d.at from dated d where p.id = d.operation_id)
     update public.events e set at = d.at from dated d where e.id = d.id`,
    [project.id],
  );
}

export default async function talk({ admin, foreman, escort, operator, people, project, requests }) {
  const coming = requests
    .filter((request) => request.status === 'approved' && msOf(request.starts_at) > Date.now())
    .sort((a, b) => msOf(a.starts_at) - msOf(b.starts_at));
  const talkedAbout = coming.find((request) => request.created_by === foreman.id) ?? coming[0];
  const others = coming.filter((request) => request !== talkedAbout);
  const say = (person, body, more) => comment(person, talkedAbout, body, more);
  const show = (person, name, caption) =>
    addPhoto(person, talkedAbout, { file: readFileSync(inRoot('dev/demo/photos', `${name}.jpg`)), caption });

  await show(escort, 'laydown', 'Laydown by the north fence. These crates move first.');
  await show(foreman, 'flatbed', 'Loaded at the yard');
  await show(foreman, 'ticket', 'Ticket 4471');
  const asked = await say(foreman, `${mentionOf(escort.id)} it is a 48 ft flatbed. The driver is Ray, (212) 555-0188.`);
  for (const person of [escort, operator]) {
    await person.rpc('acknowledge_comment', { ...operationOn(talkedAbout), comment_id: asked.id });
  }
  await say(admin, `Stage him on 5th until #${others[0].number} clears.`, { reply_to: asked.id });

  for (const [index, [question, answer]] of EXCHANGES.entries()) {
    const request = others[index];
    await comment(
      people.find(({ id }) => id === request.created_by),
      request,
      question,
    );
    if (answer) await comment(escort, request, answer);
  }
  await backdate(project);
  return { talkedAbout };
}
