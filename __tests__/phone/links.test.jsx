import { newSite } from '@/dev/stack/sites';
import { openApp, screen, tap } from '@/dev/testing/phone';

let site;
beforeAll(async () => {
  site = await newSite();
});

test("a link that leads nowhere offers the person's projects, and one of those opens its calendar", async () => {
  await openApp(site.member, '/cut/short');
  await screen.findByText('There is nothing here');
  await tap('Your projects');
  await tap(/^Riverside Tower/);
  expect(await screen.findByRole('button', { name: 'Calendar options' })).toBeOnTheScreen();
});

test('a link to a project alone opens its calendar', async () => {
  await openApp(site.member, `/projects/${site.project.id}`);
  expect(await screen.findByRole('button', { name: 'Calendar options' })).toBeOnTheScreen();
});

test('Sync opens outside any project, and leads back to the projects', async () => {
  await openApp(site.member, '/sync');
  await screen.findByText('Everything is sent');
  await tap('Back');
  expect(await screen.findByRole('button', { name: /^Riverside Tower/ })).toBeOnTheScreen();
});
