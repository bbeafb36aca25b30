import { mailedCode, newEmail } from '../../../dev/stack/people.js';
import { expect, test } from '../fixtures.js';
import { button, field, press, shownText, signInByCode } from '../steps.js';

test('a silent server times out with the address kept, and a wrong code can be mended', async ({ open }) => {
  const email = newEmail();
  const page = await open(null);
  await page.clock.install();
  await page.goto('/');
  await page.route('**/auth/v1/otp*', () => {}, { times: 1 });
  await field(page, 'Work e-mail').fill(email);
  await Promise.all([page.waitForRequest('**/auth/v1/otp*'), press(page, 'Send code')]);
  await page.clock.fastForward(15_000);
  await expect(shownText(page, 'There was no answer in 15 seconds')).toBeVisible();
  await expect(field(page, 'Work e-mail')).toHaveValue(email);

  const code = await mailedCode(email, () => press(page, 'Try again'));
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(shownText(page, 'That code is wrong or has run out')).toBeVisible();
  await page.clock.fastForward(61_000);
  await expect(button(page, 'Resend code')).toBeEnabled();

  await field(page, 'Code').clear();
  await field(page, 'Code').pressSequentially(code);
  await field(page, 'Code').press('Enter');
  await expect(shownText(page, 'What is your name?')).toBeVisible();
});

test('a link to a booking survives signing in, and signing out clears the device', async ({ site, open }) => {
  const request = await site.book({ title: 'Curtain wall' });
  const page = await open(null, site.path(`requests/${request.id}`));
  await signInByCode(page, site.member.email);
  await expect(page.getByRole('heading', { name: 'Curtain wall', level: 2 })).toBeVisible();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Curtain wall');
  await page.goto('/profile');
  await press(page, 'Sign out');
  await expect(field(page, 'Work e-mail')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Curtain wall|access_token/);
});

test('someone who used the wrong address changes it before giving a name, and keeps their link', async ({
  site,
  open,
}) => {
  const request = await site.book({ title: 'Curtain wall' });
  const wrong = newEmail();
  const page = await open(null, site.path(`requests/${request.id}`));
  await signInByCode(page, wrong);
  await expect(shownText(page, `You are new here as ${wrong}`)).toBeVisible();
  await press(page, 'Use another e-mail');
  await signInByCode(page, site.member.email);
  await expect(page.getByRole('heading', { name: 'Curtain wall', level: 2 })).toBeVisible();
});
