import { addDays } from '#rules/time';
import { seedMembers } from '../../../dev/stack/bulk.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, button, choose, field, fillRequest, press, shownText } from '../steps.js';
import { openCached, untilStored } from './device.js';

test('days, details and pick-lists that were never opened are there offline, and other days say so', async ({
  site,
  open,
}) => {
  const [behind, ahead, beyond] = [-7, 26, 60].map((days) => addDays(site.date, days));
  await site.book({ title: 'Rebar', date: behind, gate_id: site.gateA });
  await site.book({ title: 'Glazing', date: ahead, gate_id: site.gateA, notes: 'A-frames', escort_id: site.admin.id });
  await site.book({ title: 'Turf', date: beyond });
  const page = await openCached(site, open);
  await untilStored(page, `"member","${site.admin.id}"`);
  const regainSignal = await loseSignal(page);
  const show = (date) => page.goto(site.path(`calendar?date=${date}&at=09:00`));

  await page.goto('/');
  await expect(page).toHaveURL(/\/calendar$/);
  await expect(page.getByRole('button', { name: /^Offline/ })).toBeVisible();
  await show(behind);
  await expect(block(page, 'Rebar')).toBeVisible();
  await show(ahead);
  await block(page, 'Glazing').click();
  await expect(shownText(page, 'A-frames')).toBeVisible();
  await expect(shownText(page, 'Dana Ortiz')).toBeVisible();

  await show(beyond);
  await expect(shownText(page, 'Not on this device yet')).toBeVisible();
  await regainSignal();
  await expect(shownText(page, 'Not on this device yet')).toBeHidden();
});

test('someone far down the team can be found offline', async ({ site, open }) => {
  await Promise.all([seedMembers(site, 60), site.addMember('Zoe Zylstra')]);
  const page = await openCached(site, open);
  await untilStored(page, 'Zoe Zylstra');
  await loseSignal(page);
  await page.goto(site.path('team'));
  await expect(async () => {
    await page
      .getByRole('button', { name: /, Trade \d+$/ })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(shownText(page, 'Zoe Zylstra')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
  await field(page, 'Name, company or e-mail').fill('zylstra');
  await expect(shownText(page, 'Zoe Zylstra')).toBeVisible();
});

test('nothing in a half-filled form changes when the signal drops and comes back', async ({ site, open }) => {
  const page = await openCached(site, open);
  await press(page, 'Book');
  await fillRequest(page, { Title: 'Drywall', Notes: 'Level 4', gate: 'Gate B' });
  await page.context().setOffline(true);
  await choose(page, 'Escort', 'Dana Ortiz');
  await page.waitForEvent('requestfailed');
  await page.context().setOffline(false);
  await page.waitForResponse('**/changes_since');

  await expect(field(page, 'Title')).toHaveValue('Drywall');
  await expect(field(page, 'Notes')).toHaveValue('Level 4');
  await expect(button(page, 'Gate: Gate B')).toBeVisible();
  await expect(button(page, 'Escort: Dana Ortiz')).toBeVisible();
});

test('the web app itself loads with no network at all', async ({ site, open }) => {
  await site.book({ title: 'Rebar', gate_id: site.gateA });
  const page = await openCached(site, open, { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() =>
      page.evaluate(() =>
        Promise.all([...document.scripts].map(async ({ src }) => !src || Boolean(await caches.match(src)))),
      ),
    )
    .not.toContain(false);

  await page.context().setOffline(true);
  await page.reload();
  await expect(block(page, 'Rebar')).toBeVisible();
});

test('a month whose code could not be fetched appears by itself when the signal is back', async ({ site, open }) => {
  const page = await open(site.member);
  const monthCode = (url) => /\/_expo\/.*\/(?!entry|__)[^/]*\.js$/.test(url.pathname);
  await page.route(monthCode, (route) => route.abort());
  await page.goto(site.path(`calendar?view=month&date=${site.date}`));
  await expect(shownText(page, 'Not on this device yet')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Offline/ })).toBeVisible();
  await page.unroute(monthCode);
  await page.context().setOffline(false);
  await expect(shownText(page, 'Not on this device yet')).toBeHidden();
  await expect(page.getByRole('button', { name: /nothing booked/i }).nth(27)).toBeVisible();
});
