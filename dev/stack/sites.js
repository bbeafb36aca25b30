// Sets up sites and bookings through the same calls as the app.
import { randomUUID } from 'node:crypto';
import { resolveSpan } from '#rules/span';
import { addDays, todayAt } from '#rules/time';
import { newPerson } from './people.js';

export const SITE_ZONE = 'America/New_York';

export function newProject(owner, fields) {
  return owner.invoke('create-project', {
    id: randomUUID(),
    name: 'Riverside Tower',
    time_zone: SITE_ZONE,
    work_start: '06:00',
    work_end: '18:00',
    units: 'metric',
    company: 'Harbor Builders',
    ...fields,
  });
}

/** Gives the new item's id. */
export async function addListItem(admin, project, list, fields) {
  const id = randomUUID();
  await admin.rpc('save_list_item', { project_id: project.id, list, item_id: id, fields });
  return id;
}

/** Invites a person, who accepts. */
export async function join(admin, project, person, { role = 'member', company = 'Apex Mechanical' } = {}) {
  await admin.rpc('invite_people', { project_id: project.id, emails: [person.email], role, company });
  const [{ id }] = await admin.run((db) =>
    db.from('invitations').select('id').eq('project_id', project.id).eq('email', person.email),
  );
  await person.rpc('answer_invitation', { invitation_id: id, accept: true });
  return person;
}

/** Books a request. Its times are the site's `date`, `start` and `end`, or else `starts_at` and `ends_at`. */
export function book(person, project, { date, start = '09:00', end = '10:00', ...fields } = {}) {
  const zone = project.time_zone;
  return person.rpc('create_request', {
    operation_id: randomUUID(),
    project_id: project.id,
    request_id: randomUUID(),
    fields: {
      type: 'delivery',
      title: 'Drywall, level 4',
      ...resolveSpan({ date: date ?? addDays(todayAt(zone), 1), start, end }, zone),
      ...fields,
    },
  });
}

/** The arguments that every queued write to a request starts with. */
export const operationOn = (request) => ({
  operation_id: randomUUID(),
  project_id: request.project_id,
  request_id: request.id,
});

export const edit = (person, request, fields) =>
  person.rpc('edit_request', { ...operationOn(request), seen: request.updated_at, fields });

export const decide = (admin, request, action, more) =>
  admin.invoke('decide-request', { request_id: request.id, seen: request.updated_at, action, ...more });

export const complete = (person, request, actual_start = request.starts_at, actual_end = request.ends_at) =>
  person.rpc('complete_request', { ...operationOn(request), actual_start, actual_end });

/** A New York site with an admin, a member, two gates, a crane and a hoist. `date` is tomorrow there. */
export async function newSite(fields) {
  const [admin, member] = await Promise.all([newPerson('Dana Ortiz'), newPerson('Sam Keller')]);
  const project = await newProject(admin, fields);
  const add = (list, item) => addListItem(admin, project, list, item);
  const [gateA, gateB, crane, hoist] = await Promise.all([
    add('gates', { name: 'Gate A' }),
    add('gates', { name: 'Gate B' }),
    add('equipment', { name: 'Crane 1', kind: 'crane' }),
    add('equipment', { name: 'Hoist', kind: 'hoist' }),
    join(admin, project, member),
  ]);
  const date = addDays(todayAt(project.time_zone), 1);
  return {
    project,
    admin,
    member,
    gateA,
    gateB,
    crane,
    hoist,
    date,
    add,
    addMember: async (name, place) => join(admin, project, await newPerson(name), place),
    book: (request, person = member) => book(person, project, { date, ...request }),
    approve: (request, confirmed) => decide(admin, request, 'approve', { confirmed }),
    path: (screen) => `/projects/${project.id}/${screen}`,
  };
}
