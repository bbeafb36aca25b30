import { randomUUID } from 'node:crypto';
import { seedRequests } from '../../../dev/stack/bulk.js';
import { sql } from '../../../dev/stack/database.js';
import { expect, test } from '../fixtures.js';
import { block, button, dialog, field, press, shownText } from '../steps.js';
import { column, middleOf, pointerOf, showView, title } from './gridSteps.js';

test('a night pour is on both days, clashes with 03:00 at its gate and is counted once @desktop', async ({
  site,
  open,
}) => {
  const atGate = { gate_id: site.gateA };
  await site.book({ ...atGate, type: 'concrete', title: 'Mat pour', date: '2027-06-15', start: '22:00', end: '04:00' });
  await site.book({ ...atGate, title: 'Rebar', date: '2027-06-16', start: '03:00', end: '03:30' });
  const page = await open(site.member, site.path('calendar?date=2027-06-15'), { timezoneId: 'America/Los_Angeles' });
  await expect(block(column(page, 'Gate A'), 'Mat pour')).toHaveAccessibleName(/10:00\sPM.*conflict$/);
  await expect(block(page, 'Mat pour')).toBeInViewport();
  await expect(shownText(page, "Times are the site's, in New York")).toBeVisible();

  await page.getByRole('button', { name: /^Wednesday, June 16/ }).click();
  await expect(block(page, 'Rebar')).toHaveAccessibleName(/conflict$/);
  await expect(block(page, 'Mat pour')).toBeInViewport();

  await showView(page, 'Week');
  await expect(page.getByRole('button', { name: /^Mat pour,/ })).toHaveCount(2);
  await expect(shownText(page, 'Updated just now · 2 bookings')).toBeVisible();

  await showView(page, 'Month');
  await expect(page.getByRole('button', { name: /^Wednesday, June 16, (today, )?1 delivery$/ })).toBeVisible();
  await expect(block(page, 'Mat pour')).toContainText('From the night before');
  await page.getByRole('button', { name: /^Tuesday, June 15, (today, )?1 pour$/ }).click();
  await expect(block(page, 'Rebar')).toBeHidden();
});

test('the morning of a night pour is labelled by its end', async ({ site, open }) => {
  await site.book({ title: 'Mat pour', gate_id: site.gateA, date: '2027-06-15', start: '22:00', end: '04:00' });
  const page = await open(site.member, site.path('calendar?date=2027-06-16'));
  await expect(block(page, 'Mat pour')).toContainText('to 4:00');
  await showView(page, 'Week');
  await expect(page.getByRole('button', { name: /^Mat pour,/ })).toContainText([/10:00\sPM/, /to 4:00\sAM/]);
});

test('overlaps sit side by side, the rest fold, and a closure is drawn and marked', async ({ site, open }) => {
  for (const load of [1, 2, 3, 4, 5, 6, 7]) await site.book({ title: `Load ${load}`, gate_id: site.gateA });
  const pick = await site.book({ title: 'Chiller', start: '11:00', end: '12:00', equipment_ids: [site.crane] });
  await site.book({ title: 'Survey', start: '13:00', end: '14:00' });
  await sql(
    `insert into public.closures (id, project_id, equipment_id, starts_at, ends_at, reason, created_by)
     values ($1, $2, $3, $4, $5, 'Wind', $6)`,
    [randomUUID(), site.project.id, site.crane, pick.starts_at, pick.ends_at, site.admin.id],
  );
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(column(page, 'Gate A').getByRole('button', { name: /^Load/ })).toHaveCount(4);
  await expect(column(page, 'Crane 1').getByRole('img', { name: /Crane 1 closed: Wind/ })).toBeVisible();
  await expect(block(page, 'Chiller')).toHaveAccessibleName(/conflict$/);
  await expect(block(column(page, 'No gate or equipment'), 'Survey')).toHaveAccessibleName(/Pending$/);

  await press(page, 'Calendar options');
  await page.getByRole('switch', { name: 'Lanes' }).click();
  await expect(column(page, 'Gate A')).toBeHidden();
  await page.getByRole('button', { name: /^2 more from 9:00/ }).click();
  await block(dialog(page), 'Load 7').click();
  await expect(page).toHaveURL(/\/requests\//);
});

test('the strip swipes by a week, and any date is a jump away', async ({ site, open }) => {
  const page = await open(site.member, site.path('calendar?date=2031-06-10'));
  const [finger, from] = [
    await pointerOf(page),
    await middleOf(page.getByRole('button', { name: /^Friday, June 13/ })),
  ];
  await finger.down(from);
  await finger.move({ ...from, x: from.x - 200 });
  await finger.up();
  await expect(title(page, 'Tue, Jun 17, 2031')).toBeVisible();

  await press(page, 'Go to a date');
  await press(page, 'Next month');
  await press(page, 'Friday, July 4');
  await expect(title(page, 'Fri, Jul 4, 2031')).toBeVisible();

  await press(page, 'Go to a date');
  await field(page, 'Date').fill('2033-02-28');
  await press(page, 'Go');
  await expect(title(page, 'Mon, Feb 28, 2033')).toBeVisible();

  await press(page, 'Today');
  await expect(page.getByRole('button', { name: /, today,/ })).toHaveAttribute('aria-current', 'date');
});

test('keys steer the calendar, and a booking opens beside the grid @desktop-only', async ({ site, open }) => {
  await site.book({ title: 'Drywall', date: '2031-06-11', gate_id: site.gateA });
  const page = await open(site.admin, site.path('calendar?date=2031-06-10'));
  await expect(column(page, 'Gate A')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await block(page, 'Drywall').click();
  const panel = page.getByRole('complementary', { name: 'Booking details' });
  await press(panel, 'Approve');
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Approved$/);
  await page.keyboard.press('Escape');
  await expect(panel).toBeHidden();

  await page.keyboard.press('m');
  await expect(title(page, 'June 2031')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(title(page, 'May 2031')).toBeVisible();

  await page.keyboard.press('Control+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('drywall');
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Jun 11, 2031/);
});

test("a phone's week shows all seven days at once, books on any of them and opens one", async ({ site, open }) => {
  await seedRequests(site, 7 * 12, { perDay: 12, lastDate: '2027-06-19', pending: 7 * 12 });
  await sql(`delete from public.requests where project_id = $1 and starts_at::date = '2027-06-15'`, [site.project.id]);
  const page = await open(site.member, site.path('calendar?view=week&date=2027-06-13'));
  const dayOf = (number) => column(page, `Jun ${number}`);
  for (const number of [13, 14, 16, 17, 18, 19]) {
    await expect(dayOf(number).getByRole('button').first()).toContainText(/6:00\sAM/);
    await expect(dayOf(number).getByRole('button').nth(1)).toBeInViewport({ ratio: 0.9 });
  }

  await dayOf(15).click({ position: { x: 60, y: 30 } });
  await expect(field(page, 'Date')).toHaveValue('2027-06-15');
  await page.goBack();
  await page.getByRole('button', { name: /^Open Thu, Jun 17/ }).click();
  await expect(title(page, /^Thu, June? 17/)).toBeVisible();
  await expect(column(page, 'Gate A')).toBeVisible();
});

test('a day opens where its bookings are, even when they are all in a lane out of sight', async ({ site, open }) => {
  const pump = await site.add('equipment', { name: 'Pump', kind: 'pump' });
  await site.book({ title: 'Deck', start: '14:00', end: '15:00', equipment_ids: [pump] });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(block(page, 'Deck')).toBeInViewport({ ratio: 0.9 });
});

test('a week of 1,400 requests is all there', async ({ site, open }) => {
  await seedRequests(site, 1400, { perDay: 200, lastDate: '2031-06-14', pending: 1400 });
  const page = await open(site.member, site.path('calendar?view=week&date=2031-06-10'));
  await expect(shownText(page, '1,400 bookings')).toBeVisible();
  await expect(page.getByRole('button', { name: /100 deliveries, 50 crane picks, 50 pours$/ })).toHaveCount(7);
});

test('with no signal the board says that it is old, and a day that is not on the device never looks free', async ({
  site,
  open,
}) => {
  await site.book({ title: 'Drywall', date: '2031-06-30' });
  const page = await open(site.member, site.path('calendar?view=month&date=2031-06-30'));
  await expect(block(page, 'Drywall')).toBeVisible();
  await expect(button(page, 'Monday, June 30, 1 delivery')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shownText(page, /Not updat/)).toBeVisible();

  await showView(page, 'List');
  await expect(block(page, 'Drywall')).toBeVisible();
  await expect(shownText(page, 'Not on this device yet')).toHaveCount(1);
  await showView(page, 'Week');
  await expect(page.getByRole('img', { name: 'Not on this device yet' })).toHaveCount(4);

  await showView(page, 'Month');
  await press(page, 'Next day');
  await expect(button(page, 'Tuesday, July 1, nothing booked')).toBeVisible();
  await press(page, 'Wednesday, July 9, Not on this device yet');
  await showView(page, 'Day');
  await expect(page.getByRole('heading', { name: 'Not on this device yet' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(shownText(page, 'Updated just now · 0 bookings')).toBeVisible();
});
