import { newEmail, newPerson } from '../stack/people.js';

export default async function board({ demo, empty }) {
  const { admin, foreman } = demo;
  const clash = demo.requests.find((request) => request.title === 'Precast landings');
  const done = demo.requests.findLast((request) => request.status === 'completed' && request.notes);
  const newcomer = await newPerson('Jo Marsh');
  const press = (name) => (page) => page.getByRole('button', { name }).first().click();

  return [
    { name: 'sign-in', path: '/' },
    {
      name: 'sign-in-code',
      path: '/',
      async act(page) {
        await page.getByLabel('Work e-mail').fill(newEmail('jo'));
        await press('Send code')(page);
        await page.getByText('Check your e-mail').waitFor();
      },
    },
    { name: 'projects', person: admin, path: '/projects' },
    { name: 'projects-empty', person: newcomer, path: '/projects' },
    { name: 'new-project', person: newcomer, path: '/projects/new' },
    { name: 'time-zone', person: newcomer, path: '/projects/new', act: press('Time zone') },
    { name: 'more', person: admin, path: `/enter?project=${demo.project.id}&to=more` },
    { name: 'setup', person: admin, path: demo.path('site-setup') },
    { name: 'project-details', person: admin, path: demo.path('setup/details') },
    { name: 'setup-empty', person: empty.admin, path: empty.path('site-setup') },
    { name: 'equipment', person: admin, path: demo.path('setup/equipment'), act: press('Crane 1') },
    { name: 'gates-empty', person: empty.admin, path: empty.path('setup/gates') },
    { name: 'day', person: admin, path: demo.path('') },
    { name: 'request-new', person: foreman, path: demo.path('requests/new') },
    { name: 'request-edit', person: admin, path: demo.path(`requests/${clash.id}/edit`) },
    { name: 'request-pending', person: admin, path: demo.path(`requests/${clash.id}`) },
    { name: 'request-done', person: foreman, path: demo.path(`requests/${done.id}`) },
    { name: 'people-picker', person: foreman, path: demo.path('requests/new'), act: press('Escort') },
    { name: 'gate-picker', person: foreman, path: demo.path('requests/new'), act: press('Gate:') },
    { name: 'not-found', person: admin, path: '/nowhere' },
  ];
}
