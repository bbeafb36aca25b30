import { cacheKey } from '../../../constants/storageKeys.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, dialog, field, press, shownText, signInByCode } from '../steps.js';
import { bookUnsent, changeSession, openCached, titlesOn } from './device.js';

const expired = () => ({ expires_at: Math.floor(Date.now() / 1000) - 2 * 3600 });
const REFRESH = '**/token?grant_type=refresh_token';

test('two hours after the token ran out the app opens offline, and a busy refresh signs nobody out', async ({
  site,
  open,
}) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall');
  await changeSession(page, expired());
  await page.reload();
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/waiting to sync/);

  const busy = {
    status: 429,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { error_code: 'over_request_rate_limit' },
  };
  await page.route(REFRESH, (route) => route.fulfill(busy), { times: 2 });
  await regainSignal();
  await page.reload();
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Pending$/);
  expect(await titlesOn(site)).toEqual(['Drywall']);
});

test('after a refused refresh token the queue is sent when the same person signs in again', async ({ site, open }) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall');
  await changeSession(page, { ...expired(), refresh_token: 'revoked' });
  await page.goto('about:blank');
  await regainSignal();
  await page.goto('/');

  await expect(field(page, 'Work e-mail')).toBeVisible();
  expect(await titlesOn(site)).toEqual([]);
  await signInByCode(page, site.member.email);
  await expect.poll(() => titlesOn(site)).toEqual(['Drywall']);
});

test("a shared tablet signs out with no signal, and the next person has none of the last one's work", async ({
  site,
  open,
}) => {
  const tablet = await open(null, site.path(`calendar?date=${site.date}`));
  await signInByCode(tablet, site.member.email);
  await tablet.getByRole('link', { name: /^More/ }).waitFor();
  const otherTab = await tablet.context().newPage();
  await otherTab.goto(tablet.url());
  await otherTab.getByRole('link', { name: /^More/ }).waitFor();
  const regainSignal = await loseSignal(tablet);
  await press(tablet, 'Book');
  await field(tablet, 'Title').fill('Drywall');
  await press(tablet, 'Send for approval');

  await tablet.getByRole('link', { name: /^More/ }).click();
  await press(tablet, 'Profile');
  await press(tablet, 'Sign out');
  await expect(shownText(tablet, '1 change not sent yet')).toBeVisible();
  await press(dialog(tablet), 'Sign out anyway');
  for (const tab of [tablet, otherTab]) await expect(field(tab, 'Work e-mail')).toBeVisible();
  await otherTab.close();
  await regainSignal();

  await tablet.goto(site.path('sync'));
  await signInByCode(tablet, site.admin.email);
  await expect(shownText(tablet, 'Everything is sent')).toBeVisible();
  expect(await titlesOn(site)).toEqual([]);
  expect((await site.member.client.auth.refreshSession()).error).toBeNull();
});

test('signing out of an app that cannot get past "Signing you in" warns of unsent work', async ({ site, open }) => {
  const page = await openCached(site, open);
  const regainSignal = await loseSignal(page);
  await bookUnsent(page, 'Drywall');
  await page.addInitScript((key) => localStorage.removeItem(key), cacheKey(site.member.id));
  await page.reload();
  await press(page, 'Sign out');
  await expect(shownText(page, '1 change not sent yet')).toBeVisible();
  await press(dialog(page), 'Sign out anyway');
  await expect(field(page, 'Work e-mail')).toBeVisible();

  await regainSignal();
  await signInByCode(page, site.member.email);
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Pending$/);
});
