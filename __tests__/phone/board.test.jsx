import { mailedCode, newEmail } from '@/dev/stack/people';
import { newSite } from '@/dev/stack/sites';
import { openApp, pickClock, screen, tap, type } from '@/dev/testing/phone';

test('a new admin signs in with a code, makes a project and adds a gate', async () => {
  const email = newEmail();
  await openApp(null, '/');
  await type('Work e-mail', email);
  await type('Code', await mailedCode(email, () => tap('Send code')));
  await type('Your name', 'Dana Ortiz');
  await tap('Continue');

  await tap('New project');
  await type('Project name', 'Mill Street Clinic');
  expect(screen.getByText('Los Angeles')).toBeOnTheScreen();
  await tap('Create project');

  await tap('Add a gate');
  await screen.findByText('Add gate');
  await type('Name', 'Gate A');
  await tap('Save');
  await screen.findByLabelText('Add a gate, done');
  await tap('Gates: 1');
  expect(await screen.findByText('Gate A')).toBeOnTheScreen();
});

test("a member books with the phone's pickers, in the site's time, and edits the booking", async () => {
  const site = await newSite();
  await openApp(site.member, site.path('calendar'));
  await tap('Book');
  await type('Title', 'Drywall');
  await pickClock('Date', '2031-06-10');
  await pickClock('Start', '09:00');
  await tap('Send for approval');

  await tap(/^Drywall, .*Pending$/);
  await tap('Edit');
  await type('Title', 'Studs');
  await tap('Save changes');
  await screen.findByText(/changed the title/);
  expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([
    { title: 'Studs', starts_at: '2031-06-10T13:00:00+00:00', ends_at: '2031-06-10T14:00:00+00:00' },
  ]);
});

test('an admin renames the project', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('setup/details'));
  await type('Project name', 'Riverside North');
  await tap('Save');
  expect(await screen.findByLabelText('Name: Riverside North')).toBeOnTheScreen();
});
