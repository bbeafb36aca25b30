// One of each thing that an admin meets in Approvals, late in the day where the plan leaves room.
import { resolveSpan } from '#rules/span';
import { MINUTE, addDays, isoOf, msOf } from '#rules/time';
import { arrive, askToCancel } from '../../stack/moves.js';
import { book, decide, edit } from '../../stack/sites.js';

export default async function approvals({ admin, foreman, escort, people, project, ids, today, zone, requests }) {
  const of = (company) => people.find((person) => person.company === company);
  const when = (days, start, end) => resolveSpan({ date: addDays(today, days), start, end }, zone);
  const deliver = (author, title, gate, span) =>
    book(author, project, {
      title,
      company: author.company,
      gate_id: ids[gate],
      feature_id: ids[author.company],
      escort_id: escort.id,
      ...span,
    });
  const approve = (request) =>
    decide(admin, request, 'approve').catch(({ details }) =>
      decide(admin, request, 'approve', { confirmed: details.conflicts.map(({ id }) => id) }),
    );

  const glazier = of('Clearview Glass');
  const moved = await approve(await deliver(glazier, 'Storefront frames', 'Gate A', when(1, '16:30', '17:00')));
  await edit(glazier, moved, { ...when(1, '17:00', '17:45'), gate_id: ids['Gate B'] });

  const mason = of('Granite Masonry');
  const unwanted = await approve(await deliver(mason, 'Mortar silo swap', 'Gate A', when(2, '17:00', '17:30')));
  await askToCancel(mason, unwanted, 'The silo is still half full.');

  const refused = await deliver(foreman, 'VAV boxes, level 6', 'Gate B', when(2, '17:00', '18:00'));
  await decide(admin, refused, 'reject', { reason: 'No laydown space on level 6 until the shoring is out.' });

  await approve(await deliver(of('Redline Fire'), 'Standpipe valves', 'Gate A', when(-1, '17:00', '17:30')));

  const cameAt = (request) => msOf(request.starts_at) + 4 * MINUTE;
  const [onSite] = requests.filter((request) => request.status === 'approved' && cameAt(request) < Date.now());
  if (!onSite) return;
  Object.assign(onSite, await arrive(admin, onSite, isoOf(cameAt(onSite))));
}
