import { expect, test } from '../fixtures.js';
import { block, button, dialog, field, press, shownText } from '../steps.js';
import { HOUR_HEIGHT, column, hold, middleOf, pointerOf, readout } from './gridSteps.js';

const stored = async (site) => (await site.admin.run((db) => db.from('requests').select().order('number'))).at(-1);

test('a drag shows its time and its one conflict while held, and can be undone @desktop', async ({ site, open }) => {
  await site.book({ title: 'Rebar', gate_id: site.gateA, start: '07:00', end: '08:00' });
  const drywall = await site.book({ title: 'Drywall', gate_id: site.gateA, start: '08:00', end: '10:00' });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/Pending$/);

  const held = await hold(page, block(page, 'Drywall'));
  await expect(readout(page)).toHaveText(/8:00\s–\s10:00\sAM · Gate A.*Free$/);
  await held.by(0, 30);
  await expect(readout(page)).toHaveText(/8:15\s–\s10:15\sAM/);
  await held.by(0, -HOUR_HEIGHT);
  await expect(readout(page)).toHaveText(/7:00\s–\s9:00\sAM.*Conflict with #1 Rebar$/);
  await held.up();

  await expect(block(page, 'Drywall')).toHaveAccessibleName(/7:00\s–\s9:00\sAM.*conflict/);
  await expect(block(page, 'Rebar')).toHaveAccessibleName(/conflict$/);
  await expect(button(page, 'Edit')).toBeHidden();
  await press(page, 'Undo');
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/8:00\s–\s10:00\sAM.*Pending$/);
  await expect.poll(() => stored(site)).toMatchObject({ starts_at: drywall.starts_at });
});

test('a drag crosses to another gate but not to a crane, and asks first when it costs the approval @desktop', async ({
  site,
  open,
}) => {
  await site.approve(await site.book({ title: 'Drywall', gate_id: site.gateA }));
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  const held = await hold(page, block(page, 'Drywall'));
  const { width } = await column(page, 'Gate A').boundingBox();
  await held.by(width, 0);
  await held.by(width * 2, HOUR_HEIGHT);
  await expect(readout(page)).toHaveText(/10:00\s–\s11:00\sAM · Gate B/);
  await held.up();

  await expect(dialog(page)).toContainText(/pending/i);
  await dialog(page).getByRole('button', { name: /^Move/ }).click();
  await expect(block(column(page, 'Gate B'), 'Drywall')).toHaveAccessibleName(/Pending$/);
  await block(page, 'Drywall').click();
  await expect(shownText(page, /from Gate A to Gate B/)).toBeVisible();
});

test('a drag across the days of a week keeps the site time over a change of clocks @desktop', async ({
  site,
  open,
  isMobile,
}) => {
  await site.book({ title: 'Drywall', date: '2027-03-14', start: '01:00', end: '01:45' });
  const page = await open(site.member, site.path('calendar?view=week&date=2027-03-14'), { timezoneId: 'Asia/Tokyo' });
  const held = await hold(page, block(page, 'Drywall'));
  const { width, height } = await column(page, 'Sun, Mar 14').boundingBox();
  await (isMobile ? held.by(0, height) : held.by(width, 0));
  await expect(readout(page)).toHaveText(/Mon, Mar 15.*Outside work hours$/);
  await held.up();
  await expect.poll(() => stored(site)).toMatchObject({ starts_at: '2027-03-15T05:00:00+00:00' });
});

test('a block held at the edge scrolls the grid to the end of the day', async ({ site, open }) => {
  await site.book({ title: 'Drywall', gate_id: site.gateA, start: '16:00', end: '17:00' });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  const held = await hold(page, block(page, 'Drywall'));
  const hours = await page.getByRole('region', { name: 'Hours' }).boundingBox();
  await held.move({ x: held.from.x, y: hours.y + hours.height - 4 });
  await expect(readout(page)).toHaveText(/^11:45\sPM/);
  await held.up();
  await expect(block(page, 'Drywall')).toHaveAccessibleName(/11:45\sPM.*next day/);
});

test("someone else's booking says why it stays, and a swipe over it scrolls", async ({ site, open }) => {
  await site.book({ title: 'Rebar', gate_id: site.gateA, start: '09:00', end: '13:00' }, site.admin);
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  const from = await middleOf(block(page, 'Rebar'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x, from.y + HOUR_HEIGHT, { steps: 4 });
  await expect(shownText(page, 'Only the person who booked this, or an admin, can move it.')).toBeVisible();
  await page.mouse.up();

  const finger = await pointerOf(page);
  await finger.down(from);
  await finger.move({ ...from, y: from.y - 150 });
  await finger.up();
  await expect.poll(async () => (await block(page, 'Rebar').boundingBox()).y).toBeLessThan(from.y - 250);
  await expect(block(page, 'Rebar')).toHaveAccessibleName(/9:00\sAM/);
});

test('a tap at 15:00 on the day that the clocks change books 19:00Z in that lane @desktop', async ({ site, open }) => {
  const page = await open(site.member, site.path('calendar?date=2027-03-14&at=15:00'), { timezoneId: 'Europe/Berlin' });
  await expect(shownText(page, '0 bookings')).toBeVisible();
  const lane = await column(page, 'Gate B').boundingBox();
  await page.mouse.click(lane.x + 40, lane.y + 15.2 * HOUR_HEIGHT);
  await field(page, 'Title').fill('Drywall');
  await press(page, 'Send for approval');
  await expect(block(column(page, 'Gate B'), 'Drywall')).toBeInViewport();
  await expect.poll(() => stored(site)).toMatchObject({ starts_at: '2027-03-14T19:00:00+00:00', gate_id: site.gateB });
});
