import { newEmail, newPerson } from '../../../dev/stack/people.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText, signUp } from '../steps.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

test('an admin pastes 2,000 addresses, sees them sorted, sends the text and revokes one', async ({ site, open }) => {
  const kofi = await newPerson('Kofi Mensah');
  const crew = Array.from({ length: 1998 }, (_, index) => `Crew ${index} <crew${index}@summit.test>`).join('; ');
  const page = await open(site.admin, site.path('team'), CLIPBOARD);
  await press(page, 'Invite');
  await field(page, 'E-mail addresses').fill(`${kofi.email.toUpperCase()}, pat@summit\n${site.member.email}\n${crew}`);
  for (const sort of ['1,999 new', '1 already here', '1 not an address'])
    await expect(button(page, sort)).toBeVisible();
  await field(page, 'Company (optional)').fill('apex');
  await press(page, 'Apex Mechanical');

  const regainSignal = await loseSignal(page);
  await press(page, 'Invite');
  await expect(shownText(page, 'Gateboard cannot be reached')).toBeVisible();
  await regainSignal();
  await press(page, 'Invite');
  await expect(shownText(page, '1,999 people invited')).toBeVisible();
  await press(page, 'Copy the addresses for Bcc');
  await expect.poll(async () => (await copied(page)).split('; ').length).toBe(1999);
  await press(page, 'Fix the 1 other entry');
  await expect(field(page, 'E-mail addresses')).toHaveValue('pat@summit');

  await field(page, 'E-mail addresses').fill('pat@summit.test');
  await press(page, 'Invite');
  await press(page, 'Share the text');
  await expect.poll(() => copied(page)).toMatch(/Dana Ortiz has invited you to Riverside Tower[^]*pat@summit.test/);
  await press(page, 'Done');

  await page.getByRole('radio', { name: 'Invited' }).click();
  await page.getByRole('searchbox').fill('pat@');
  await page.getByRole('button', { name: /^pat@summit.test, Apex Mechanical/ }).click();
  await press(page, 'Revoke the invitation');
  await expect(shownText(page, 'Nobody matches')).toBeVisible();

  await page.getByRole('searchbox').fill(kofi.email);
  await expect(button(page, `Mail ${kofi.email}`)).toBeVisible();
  await press(await open(kofi, '/projects'), 'Decline');
  await expect(shownText(page, 'Nobody matches')).toBeVisible();
});

test('a join link survives signing up, and an admin lets a crew in at one tap @desktop', async ({ site, open }) => {
  const admin = await open(site.admin, site.path('join-code'), CLIPBOARD);
  await press(admin, 'Make a join code');
  await press(admin, 'Copy link');
  await expect(shownText(admin, 'Copied.')).toBeVisible();
  const [{ code }] = await site.admin.run((db) => db.from('join_codes').select());
  const link = await copied(admin);
  expect(link).toBe(new URL(`/join/${code.slice(0, 5)}-${code.slice(5)}`, admin.url()).href);

  await press(admin, 'Print the poster');
  const poster = admin.frameLocator('[name=paper]');
  await expect(poster.locator('main')).toContainText(link);
  const onScreen = await admin
    .getByRole('img', { name: /^QR code/ })
    .locator('path')
    .getAttribute('d');
  await expect(poster.locator('path')).toHaveAttribute('d', onScreen);

  const kim = await open(null, link);
  await signUp(kim, newEmail('kim'), 'Kim');
  await expect(kim.getByRole('heading', { name: 'Riverside Tower' })).toBeVisible();
  await field(kim, 'Your name').fill('Kim Adler');
  await press(kim, 'Ask to join');
  await expect(shownText(kim, 'Say which company you are with.')).toBeVisible();
  await field(kim, 'Your company').fill('Adler Tile');
  await press(kim, 'Ask to join');
  await expect(shownText(kim, 'Waiting for an admin to let you in')).toBeVisible();

  for (const name of ['Deon Price', 'Passer By']) {
    await (await newPerson(name)).rpc('ask_to_join', { code, company: 'Crestline Paint' });
  }
  await press(admin, '3 people ask to join');
  await press(admin, 'Decline Passer By');
  await press(admin, 'Let in all 2');
  await expect(shownText(admin, 'Nobody is waiting')).toBeVisible();
  await kim.getByRole('button', { name: /Riverside Tower/ }).click();
  await expect(kim).toHaveURL(/calendar/);
  const team = await site.admin.rpc('search_people', { project_id: site.project.id });
  expect(team.map((person) => person.display_name)).toEqual(['Dana Ortiz', 'Deon Price', 'Kim Adler', 'Sam Keller']);
});

test('a code is typed on Projects, and stops working once it is renewed or switched off', async ({ site, open }) => {
  const oldCode = await site.admin.rpc('renew_join_code', { project_id: site.project.id });
  const admin = await open(site.admin, site.path('join-code'));
  const shownCode = shownText(admin, /^\w{5}-\w{5}$/);
  await press(admin, 'Renew the code');
  await press(dialog(admin), 'Renew');
  await expect(shownCode).not.toContainText(oldCode.slice(5));

  const page = await open(await newPerson(), '/projects');
  await press(page, 'Join with a code');
  await field(page, 'Join code').fill(oldCode);
  await press(page, 'Continue');
  await expect(shownText(page, 'That code does not work')).toBeVisible();
  await press(page, 'Type the code');
  await field(page, 'Join code').fill((await shownCode.textContent()).toLowerCase());
  await press(page, 'Continue');
  await field(page, 'Your company').fill('Adler Tile');

  await press(admin, 'Switch off the code');
  await press(dialog(admin), 'Switch off');
  await expect(button(admin, 'Make a join code')).toBeVisible();
  await press(page, 'Ask to join');
  await expect(shownText(page, 'That code does not work')).toBeVisible();
});
