import { addDays, fromSite } from '#rules/time';
import { SESSION_KEY } from '../../../constants/storageKeys.js';
import { SITE_ZONE } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText, signInByCode } from '../steps.js';

const onWall = (page, title) => page.getByRole('img', { name: new RegExp(`^${title},`) });

test('a locked wall board holds against a reload, back, any address and another tab, and leaving signs out @desktop-only', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path('calendar'));
  await press(page, 'Wall board');
  await expect(page.getByRole('link')).toHaveCount(0);
  await press(page, 'Leave the wall board');
  const otherTab = await page.context().newPage();
  await otherTab.goto(site.path('site-setup'));
  await expect(otherTab.getByRole('link', { name: 'Calendar' })).toBeVisible();
  await press(page, 'Wall board');
  await press(page, 'Lock the wall board');
  await press(dialog(page), 'Lock');
  await expect(button(otherTab, 'Locked. Sign out to leave')).toBeVisible();
  await otherTab.close();

  const waysOut = [
    () => page.keyboard.press('Control+k'),
    () => page.goBack(),
    () => page.reload(),
    ...['/profile', '/projects', site.path('site-setup')].map((path) => () => page.goto(path)),
  ];
  for (const tryIt of waysOut) {
    await tryIt();
    await expect(button(page, 'Locked. Sign out to leave')).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(2);
  }

  await press(page, 'Locked. Sign out to leave');
  await press(dialog(page), 'Keep showing');
  await press(page, 'Locked. Sign out to leave');
  await press(dialog(page), 'Sign out');
  await expect(field(page, 'Work e-mail')).toBeVisible();
  await signInByCode(page, site.admin.email);
  await expect(page.getByRole('button', { name: /Profile/ })).toBeVisible();
});

test("the wall board pages its lanes, turns over at the site's midnight and comes back after an outage @desktop-only", async ({
  site,
  open,
}) => {
  // In the past, so that the browser's clock does not make its token look old before the test does.
  const date = addDays(site.date, -10);
  await Promise.all([1, 2, 3, 4].map((number) => site.add('equipment', { name: `Pump ${number}`, kind: 'pump' })));
  await site.book({ date, title: 'Late load', start: '23:00', end: '23:55', gate_id: site.gateA });
  const morning = { date: addDays(date, 1), gate_id: site.gateA };
  await site.book({ ...morning, title: 'First load', start: '06:00', end: '07:00' });

  const page = await open(site.member, null, { timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time: fromSite(date, '23:40', SITE_ZONE) });
  await page.goto(site.path('wall'));
  const turnTo = (locator) =>
    expect(async () => {
      if (!(await locator.isVisible())) await page.clock.fastForward(12_000);
      await expect(locator).toBeVisible({ timeout: 1000 });
    }).toPass();
  await expect(onWall(page, 'Late load')).toBeVisible();
  await turnTo(shownText(page, 'Pump 4'));

  await page.clock.fastForward('25:00');
  await turnTo(onWall(page, 'First load'));
  await expect(onWall(page, 'Late load')).toBeHidden();

  await page.context().setOffline(true);
  await page.clock.fastForward('10:00');
  await expect(shownText(page, /Not updated for \d+ min/)).toBeVisible();
  await site.book({ ...morning, title: 'Second load', start: '07:00', end: '08:00' });
  await page.evaluate((key) => {
    localStorage.setItem(
      key,
      JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), access_token: 'expired', expires_at: 1 }),
    );
  }, SESSION_KEY);
  await page.context().setOffline(false);
  await expect(shownText(page, 'Updated just now')).toBeVisible();
  await turnTo(onWall(page, 'Second load'));
});
