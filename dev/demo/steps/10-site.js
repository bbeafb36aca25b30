import { sql } from '../../stack/database.js';
import { newPerson } from '../../stack/people.js';
import { addListItem, join, newProject } from '../../stack/sites.js';
import { PEOPLE } from '../people.js';
import { EQUIPMENT, FEATURES, GATES } from '../work.js';

export default async function site({ zone, emailOf }) {
  const people = [];
  for (const [index, person] of PEOPLE.entries()) {
    // 555-01xx numbers are set aside for fiction.
    const phone = `(212) 555-01${String(index).padStart(2, '0')}`;
    people.push({ ...person, ...(await newPerson(person.name, { email: emailOf(person), phone })) });
  }
  const [admin, ...crew] = people;
  // Paid, so that the demo neither runs out nor uses up the admin's trial projects.
  await sql(`update public.accounts set plan = 'paid' where owner_id = $1`, [admin.id]);

  const project = await newProject(admin, { time_zone: zone, units: 'imperial' });
  const add = (list, fields) => addListItem(admin, project, list, fields);
  const ids = {};
  for (const name of GATES) ids[name] = await add('gates', { name });
  for (const [name, kind] of Object.entries(EQUIPMENT)) ids[name] = await add('equipment', { name, kind });
  for (const [company, [code, name]] of Object.entries(FEATURES)) ids[company] = await add('features', { code, name });

  for (const person of crew) await join(admin, project, person, { role: person.role, company: person.company });
  for (const { id, operates } of crew.filter((person) => person.operates)) {
    await sql('update public.memberships set operator_of = $1 where project_id = $2 and user_id = $3', [
      [ids[operates]],
      project.id,
      id,
    ]);
  }

  const logins = Object.fromEntries(people.filter((person) => person.login).map((person) => [person.login, person]));
  return { project, people, ids, ...logins };
}
