import { newPerson } from '../stack/people.js';
import { newProject } from '../stack/sites.js';

export default async function team({ demo, empty }) {
  const { admin, foreman, operator } = demo;
  const [newcomer, waiting, owner] = await Promise.all(
    ['Jo Marsh', 'Kim Adler', 'Pat Reyes'].map((name) => newPerson(name)),
  );
  const finished = await newProject(owner, { name: 'Harbor School' });
  await owner.rpc('set_archived', { project_id: finished.id, archived: true });
  const depot = { project_id: (await newProject(owner, { name: 'Eastside Depot' })).id };
  await waiting.rpc('ask_to_join', { code: await owner.rpc('renew_join_code', depot), company: 'Adler Tile' });

  const press =
    (name, role = 'button') =>
    (page) =>
      page.getByRole(role, { name }).first().click();
  const pasted = `"Mensah, Ama" <Ama@summit.test>; ${foreman.email}\nlee@summit.test, pat@summit`;
  async function paste(page) {
    await page.getByLabel('E-mail addresses').fill(pasted);
    await page.getByLabel('Company (optional)').fill('s');
    await page.getByText('1 already here').waitFor();
  }
  async function openInvitation(page) {
    await press('Invited', 'radio')(page);
    await press(/^kofi/)(page);
  }

  return [
    { name: 'team-list', person: admin, path: demo.path('team') },
    { name: 'team-empty', person: empty.admin, path: empty.path('team') },
    { name: 'team-operators', person: foreman, path: demo.path('team'), act: press('Operators', 'radio') },
    { name: 'team-invited', person: admin, path: demo.path('team'), act: press('Invited', 'radio') },
    { name: 'invitation', person: admin, path: demo.path('team'), act: openInvitation },
    { name: 'person', person: admin, path: demo.path(`people/${foreman.id}`) },
    { name: 'person-edit', person: admin, path: demo.path(`people/${operator.id}`), act: press('Role, company') },
    { name: 'invite', person: admin, path: demo.path('invite'), act: paste },
    { name: 'join-code', person: admin, path: demo.path('join-code') },
    { name: 'join-code-off', person: empty.admin, path: empty.path('join-code') },
    { name: 'join-requests', person: admin, path: demo.path('join-requests') },
    { name: 'join-requests-empty', person: empty.admin, path: empty.path('join-requests') },
    { name: 'join', person: newcomer, path: `/join/${demo.joinCode}` },
    { name: 'join-wrong', person: newcomer, path: '/join/short' },
    { name: 'join-typed', person: newcomer, path: '/projects', act: press('Join with a code') },
    { name: 'projects-waiting', person: waiting, path: '/projects' },
    { name: 'profile', person: foreman, path: '/profile' },
    { name: 'profile-edit', person: foreman, path: '/profile', act: press('Phone') },
    { name: 'archived', person: owner, path: `/projects/${finished.id}/site-setup` },
  ];
}
