import { decide } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { block, choose, dialog, press, shownText } from '../steps.js';
import { filterBy, showView } from './gridSteps.js';

const blocks = (page) => page.getByRole('button', { name: /, (Delivery|Crane pick), / });

test("acceptance 10: filtering by an escort shows only that escort's bookings", async ({ site, open }) => {
  await site.book({ title: 'Glazing', escort_id: site.admin.id });
  await site.book({ title: 'Drywall', escort_id: site.member.id, start: '10:00', end: '11:00' });
  await site.book({ title: 'Rebar', start: '11:00', end: '12:00' });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(blocks(page)).toHaveCount(3);

  await filterBy(page, () => choose(page, 'Escort', 'Dana Ortiz'));
  for (const view of ['Week', 'Month', 'List', 'Day']) {
    await showView(page, view);
    await expect(blocks(page)).toHaveText([/Glazing/]);
    await expect(shownText(page, '2 hidden')).toBeVisible();
  }

  await page.reload();
  await expect(blocks(page)).toHaveText([/Glazing/]);
  await press(page, 'Remove filter: Escort: Dana Ortiz');
  await expect(blocks(page)).toHaveCount(3);
});

test('a filter brings what it leaves into view, and otherwise moves nothing @desktop', async ({ site, open }) => {
  const date = '2027-06-13';
  await site.book({ date, title: 'Drywall', start: '06:00', end: '07:00', gate_id: site.gateA });
  await site.book({ date, title: 'Steel', type: 'crane', start: '17:00', end: '18:00' });
  await site.book({ date: '2027-06-18', title: 'Deck', type: 'concrete', start: '19:00', end: '20:00' });
  const page = await open(site.member, site.path(`calendar?date=${date}&at=06:00`));
  const toggle = (name) => filterBy(page, () => page.getByRole('checkbox', { name }).click());
  await expect(block(page, 'Drywall')).toBeInViewport();
  await expect(block(page, 'Steel')).not.toBeInViewport();

  await toggle('Crane pick');
  await expect(block(page, 'Steel')).toBeInViewport({ ratio: 0.9 });

  await press(page, 'Remove filter: Crane pick');
  await expect(block(page, 'Drywall')).toBeAttached();
  await expect(block(page, 'Steel')).toBeInViewport({ ratio: 0.9 });

  await showView(page, 'Week');
  await toggle('Concrete');
  await expect(block(page, 'Deck')).toBeInViewport({ ratio: 0.9 });
});

test('filters combine and reach the day sheet, a hidden booking still conflicts, and void waits to be asked for', async ({
  site,
  open,
}) => {
  await site.book({ title: 'Drywall', gate_id: site.gateA });
  await site.book({ title: 'Glazing', gate_id: site.gateB });
  await site.book({ title: 'Rebar', gate_id: site.gateA }, site.admin);
  await decide(site.admin, await site.book({ title: 'Dumpster', gate_id: site.gateA }), 'void', {
    reason: 'Not needed',
  });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(blocks(page)).toHaveCount(3);

  await filterBy(page, async () => {
    await page.getByRole('switch', { name: 'Mine' }).click();
    await choose(page, 'Gate', ['Gate A']);
  });
  await expect(blocks(page)).toHaveAccessibleName(/^Drywall.*conflict$/);

  await press(page, 'Calendar options');
  await press(page, 'Day sheet');
  await expect(dialog(page)).toContainText('1 booking');
  await expect(dialog(page)).toContainText('Mine · Gate A');
  await press(dialog(page), 'Close');

  await filterBy(page, () => page.getByRole('checkbox', { name: 'Void' }).click());
  await expect(blocks(page)).toHaveAccessibleName(/^Dumpster.*Void$/);
});

test('search finds a booking on any date whatever the accents, and says when it has no signal', async ({
  site,
  open,
}) => {
  await site.book({ title: 'Façade panels', date: '2031-06-10' });
  await site.book({ title: 'Drywall', company: 'Müller' });
  const page = await open(site.member, site.path(`calendar?date=${site.date}`));
  await expect(block(page, 'Drywall')).toBeVisible();
  await press(page, 'Search');
  const search = page.getByRole('searchbox');

  await search.fill('scaffold');
  await expect(shownText(page, 'No booking matches')).toBeVisible();
  await search.fill('FACADE');
  await block(page, 'Façade panels').click();
  await expect(page).toHaveURL(/\/requests\//);
  await press(page, 'Back');

  await page.context().setOffline(true);
  await search.fill('muller');
  await expect(blocks(page)).toHaveText([/Drywall/]);
  await expect(shownText(page, 'searches only the days on this device')).toBeVisible();
});
