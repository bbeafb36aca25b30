import { printAsync, printToFileAsync } from 'expo-print';
import { seedHistory } from '@/dev/stack/history';
import { newPerson } from '@/dev/stack/people';
import { endTrial } from '@/dev/stack/plans';
import { newProject, newSite } from '@/dev/stack/sites';
import { billing as testStore } from '@/dev/stand-ins/gateways/billing';
import { openApp, pickClock, screen, sharedBy, tap, type } from '@/dev/testing/phone';
import { billing } from '@/gateways/billing';

test('an admin reads each report for chosen dates, and shares a table', async () => {
  const site = await newSite();
  await seedHistory(site, [
    { date: '2024-05-07', type: 'crane', title: 'Beams', equipment_ids: [site.crane], took: 45 },
  ]);
  await openApp(site.admin, site.path('reports'));
  await tap('Choose dates');
  await pickClock('First day', '2024-05-01');
  await tap('Show report');
  await screen.findByLabelText(/^On time: 100%/);

  await tap('Charts', 'tab');
  await tap('Equipment', 'tab');
  const table = await sharedBy('Share as CSV: Bookings by equipment');
  await tap('Production', 'tab');
  await tap(/: 1 done of 1 planned$/);
  await screen.findByText('Beams');
  expect(String(table.bytes)).toContain('"Crane 1",1,0.75,100,6.25');
});

test('an admin prints and shares the crane report, and opens the picks behind a bar', async () => {
  const site = await newSite();
  await seedHistory(site, [{ type: 'crane', title: 'Beams', equipment_ids: [site.crane], took: 45 }]);
  await openApp(site.admin, site.path('more'));
  await tap('Crane report', 'link');
  await tap('Print');
  expect((await sharedBy('Share PDF')).name).toMatch(/^Riverside Tower - Crane report .+\.pdf$/);
  await tap('No company: 45 min');
  await screen.findByLabelText(/^Beams, /);
  for (const print of [printAsync, printToFileAsync]) expect(print.mock.lastCall[0].html).toContain('Crane 1: 45 min');
});

test('a release with no store behind it says so', async () => {
  await openApp(await newPerson(), '/billing');
  await screen.findByText('No store in this build');
  expect(screen.queryByText('Upgrade')).toBeNull();
});

test('an owner whose trial has ended upgrades from the banner', async () => {
  const calls = Object.keys(billing).map((name) => jest.spyOn(billing, name).mockImplementation(testStore[name]));
  const site = await newSite();
  await endTrial(site.admin);
  await openApp(site.admin, site.path('more'));
  await tap(/^Read-only/);
  await tap('Upgrade');
  await tap('Subscribe');
  expect(await screen.findByText('Paid plan')).toBeOnTheScreen();
  calls.forEach((call) => call.mockRestore());
});

test('an owner hands over one project, deletes the other, and deletes their account', async () => {
  const site = await newSite();
  const heir = await site.addMember('Luis Romero', { role: 'admin' });
  await newProject(site.admin, { name: 'Old Depot' });
  await openApp(site.admin, '/delete-account');
  await tap('Hand over Riverside Tower');
  await tap(/^Luis Romero/, 'radio');
  await tap('Hand over');
  await screen.findByText('You own 1 project');
  await tap('Delete Old Depot');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete project');
  await tap('Delete my account');
  await tap('Delete for good');
  await screen.findByLabelText('Work e-mail');
  expect(await heir.rpc('my_plan')).toMatchObject({ projects: 1 });
});
