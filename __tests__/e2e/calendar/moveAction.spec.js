import { requestsOf } from '../../../dev/stack/planning.js';
import { expect, test } from '../fixtures.js';
import { choose, dialog, field, press, shownText } from '../steps.js';

test('Move asks before it costs an approval, keeps the site time in any zone, and offers Undo otherwise', async ({
  site,
  open,
}) => {
  const request = await site.approve(
    await site.book({ date: '2027-03-08', start: '07:00', end: '08:00', gate_id: site.gateA }),
  );
  const page = await open(site.member, site.path(`requests/${request.id}`), { timezoneId: 'Asia/Tokyo' });
  const saved = () => requestsOf(site);

  await press(page, 'Move');
  await field(page, 'Date').fill('2027-03-14');
  await field(page, 'Start').fill('02:30');
  await press(page, 'Move booking');
  await expect(shownText(page, 'The clocks go forward and skip this time.')).toBeVisible();
  await field(page, 'Date').fill('2027-03-15');
  await field(page, 'Start').fill('07:00');
  await press(page, 'Move booking');
  await expect(shownText(page, 'Moving it sends it back to pending.')).toBeVisible();
  await press(page, 'Leave it');
  expect(await saved()).toMatchObject([{ updated_at: request.updated_at }]);

  await press(page, 'Move booking');
  await press(dialog(page), 'Move');
  const aWeekOn = {
    status: 'pending',
    starts_at: '2027-03-15T11:00:00+00:00',
    ends_at: '2027-03-15T12:00:00+00:00',
    gate_id: site.gateA,
  };
  await expect.poll(saved).toMatchObject([aWeekOn]);
  await expect(shownText(page, /moved it from .*7:00.* to .*7:00/)).toBeVisible();

  await press(page, 'Move');
  await field(page, 'End').fill('08:15');
  await expect(shownText(page, /^Conflict/)).toBeHidden();
  await choose(page, 'Gate', 'Gate B');
  await press(page, 'Move booking');
  await press(page, 'Undo');
  const gates = async () =>
    (await site.admin.run((db) => db.from('events').select('details').eq('kind', 'edited').order('id'))).map(
      ({ details }) => details.changes.gate_id?.to,
    );
  await expect.poll(gates).toEqual([undefined, site.gateB, site.gateA]);
  expect(await saved()).toMatchObject([aWeekOn]);
});

test("the driver's text has the number, date, window, gate, escort and notes", async ({ site, open }) => {
  const booked = { date: '2031-06-10', gate_id: site.gateA, escort_id: site.admin.id, notes: 'Stage on 5th & Main' };
  const request = await site.approve(await site.book(booked));
  const page = await open(site.member, null, { timezoneId: 'America/Los_Angeles' });
  await page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)));
  await page.goto(site.path(`requests/${request.id}`));
  await expect(shownText(page, 'Dana Ortiz').first()).toBeVisible();

  await press(page, 'Share with driver');
  expect((await page.evaluate(() => window.shared)).split('\n')).toEqual([
    'Riverside Tower',
    'Booking #1 Drywall, level 4',
    'Date: Tuesday, June 10, 2031',
    'Window: 9:00 – 10:00 AM (New York time)',
    'Gate: Gate A',
    'Escort: Dana Ortiz',
    'Notes: Stage on 5th & Main',
  ]);
});
