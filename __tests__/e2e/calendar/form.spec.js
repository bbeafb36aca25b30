import { close, requestsOf } from '../../../dev/stack/planning.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, button, dialog, field, fillRequest, press, shownText } from '../steps.js';

const date = '2031-06-10';

test('a slot fills the form, which warns without blocking and offers the free times @desktop', async ({
  site,
  open,
}) => {
  await site.book({ date, start: '15:00', end: '16:00', equipment_ids: [site.crane] });
  await close(site.admin, site.project, { date, start: '16:30', end: '17:30', equipment_id: site.crane });
  const page = await open(site.member, site.path(`requests/new?date=${date}&start=15:00&equipment=${site.crane}`));

  await expect(button(page, 'Equipment: Crane 1')).toBeVisible();
  await page.getByRole('checkbox', { name: '4 h' }).click();
  await expect(field(page, 'End')).toHaveValue('19:00');
  await expect(shownText(page, 'This is outside work hours')).toBeVisible();
  await expect(shownText(page, 'Closed: High wind')).toBeVisible();
  await expect(shownText(page, "Times are the site's")).toBeHidden();

  await page.getByRole('checkbox', { name: '30 min' }).click();
  const free = page.getByRole('button', { name: /^Free:/ });
  await expect(free).toHaveText([/^4:00\sPM.*Jun 10/, /^5:30\sPM.*Jun 10/, /^6:00\sAM.*Jun 11/]);
  await free.last().click();
  await expect(shownText(page, /^Conflict/)).toBeHidden();

  await fillRequest(page, { Title: 'Stair flights', Start: '05:00' });
  await press(page, 'Send for approval');
  await expect(block(page, 'Stair flights')).toBeVisible();
  await expect
    .poll(async () => (await requestsOf(site))[1])
    .toMatchObject({ type: 'crane', starts_at: '2031-06-11T09:00:00+00:00', ends_at: '2031-06-11T09:30:00+00:00' });
});

test('a draft survives a closed app until it is sent or discarded, and what was sent comes first next time', async ({
  site,
  open,
}) => {
  const page = await open(site.member, site.path(`requests/new?date=${date}`));
  await fillRequest(page, { Title: 'Ceiling grid', Notes: 'Two pallets', gate: 'Gate B' });

  await page.goto(site.path(`requests/new?date=${date}&start=13:00`));
  await expect(shownText(page, 'You also have an unfinished draft: Ceiling grid')).toBeVisible();
  await expect(field(page, 'Start')).toHaveValue('13:00');
  await press(page, 'Close');
  await press(page, 'Book');
  await expect(field(page, 'Notes')).toHaveValue('Two pallets');
  await press(page, 'Send for approval');
  await expect
    .poll(() => requestsOf(site))
    .toMatchObject([{ title: 'Ceiling grid', gate_id: site.gateB, starts_at: '2031-06-10T10:00:00+00:00' }]);

  await press(page, 'Book');
  await expect(field(page, 'Title')).toHaveValue('');
  await press(page, 'Recent title: Ceiling grid');
  await expect(field(page, 'Title')).toHaveValue('Ceiling grid');
  await press(page, 'Gate: Choose');
  await expect(dialog(page).getByRole('radio')).toContainText(['No gate', 'Gate B', 'Gate A']);
  await press(dialog(page), 'Close');
  await press(page, 'Close');
  await press(dialog(page), 'Discard');
  await press(page, 'Book');
  await expect(button(page, 'Recent title: Ceiling grid')).toBeVisible();
  await expect(button(page, 'Start over')).toBeHidden();
});

test('Book again takes three taps from the calendar, and never swaps a retired gate for another', async ({
  site,
  open,
}) => {
  const first = await site.book({
    date,
    title: 'Dumpster swap',
    gate_id: site.gateB,
    equipment_ids: [site.hoist],
    notes: '30 yd',
  });
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id: site.gateB });
  const page = await open(site.member, site.path(`calendar?date=${date}&at=09:00`));

  await block(page, 'Dumpster swap').click();
  await press(page, 'Book again');
  await expect(shownText(page, 'Gate B is retired, so it was left out.')).toBeVisible();
  await press(page, 'Send for approval');
  await expect
    .poll(async () => (await requestsOf(site))[1])
    .toMatchObject({
      notes: '30 yd',
      gate_id: null,
      equipment_ids: [site.hoist],
      starts_at: '2031-06-11T13:00:00+00:00',
    });

  await page.goto(site.path(`requests/${first.id}/edit`));
  await expect(button(page, 'Gate: Gate B (retired)')).toBeVisible();
});

test("a device in Los Angeles repeats on five Mondays at the site's time, and an admin voids the later ones", async ({
  site,
  open,
}) => {
  await site.book({ title: 'Rebar', date: '2027-03-17', start: '07:30', end: '09:00', gate_id: site.gateA });
  const path = site.path(`requests/new?date=2027-03-01&start=07:00&gate=${site.gateA}`);
  const page = await open(site.admin, path, { timezoneId: 'America/Los_Angeles' });
  await expect(shownText(page, "Times are the site's, in New York time.")).toBeVisible();
  await field(page, 'Title').fill('Dumpster swap');

  await press(page, 'Repeat: Never');
  await field(page, 'Until').fill('2029-03-29');
  await expect(shownText(page, 'A repeat holds 60 bookings at most.')).toBeVisible();
  await field(page, 'Until').fill('2027-03-29');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: /Mar 17.*conflict, #1 Rebar/ }).click();
  await expect(shownText(page, '8 bookings · 1 skipped')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await press(page, 'Set repeat');
  await press(page, 'Send for approval');

  const series = async () => (await requestsOf(site)).filter((request) => request.series_id);
  await expect
    .poll(async () => (await series()).map(({ starts_at }) => starts_at.slice(5, 16)))
    .toEqual(['03-01T12:00', '03-08T12:00', '03-15T11:00', '03-22T11:00', '03-29T11:00']);

  await page.goto(site.path(`requests/${(await series())[2].id}`));
  await press(page, 'Part of a repeat: 3 of 5');
  await press(page, 'Void this and 2 later ones');
  await press(page, 'Void 3 bookings');
  await expect(shownText(page, 'Voided 3 bookings.')).toBeVisible();
  expect((await series()).map(({ status }) => status)).toEqual(['pending', 'pending', 'void', 'void', 'void']);
});

test('with no signal the form says what it cannot check, and a repeat shows at once and lands later', async ({
  site,
  open,
}) => {
  await site.book({ date, gate_id: site.gateA });
  const page = await open(site.member, site.path(`requests/new?date=${date}&start=09:00&gate=${site.gateA}`));
  await expect(shownText(page, 'Next free times')).toBeVisible();
  const regainSignal = await loseSignal(page);

  await fillRequest(page, { Title: 'Fuel', Date: '2033-01-04' });
  await expect(shownText(page, 'Conflicts cannot be checked')).toBeVisible();
  await fillRequest(page, { Date: date, Start: '10:00' });
  await press(page, 'Repeat: Never');
  await page.getByRole('checkbox', { name: /Jun 24.*Not checked/ }).click();
  await press(page, 'Set repeat');
  await press(page, 'Send for approval');
  await expect(block(page, 'Fuel')).toHaveAccessibleName(/waiting to sync/);

  await block(page, 'Fuel').click();
  await expect(button(page, 'Part of a repeat: 1 of 4')).toBeVisible();
  await press(page, 'Move');
  await field(dialog(page), 'Start').fill('11:00');
  await press(page, 'Move booking');
  await regainSignal();
  await expect
    .poll(async () => (await requestsOf(site)).slice(1).map(({ starts_at }) => starts_at.slice(5, 16)))
    .toEqual(['06-10T15:00', '06-17T14:00', '07-01T14:00', '07-08T14:00']);
});

test('an admin saves and approves in one step, and is offered that only when it would not stay approved', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path(`requests/new?date=${date}&start=09:00`));
  await field(page, 'Title').fill('Site cabin');
  await press(page, 'Save and approve');
  await block(page, 'Site cabin').click();
  await press(page, 'Edit');
  await field(page, 'Notes').fill('By the north fence');
  await expect(button(page, 'Save and approve')).toBeHidden();
  await field(page, 'Start').fill('10:00');
  await press(page, 'Save and approve');

  const kinds = async () =>
    (await site.admin.run((db) => db.from('events').select('kind').not('request_id', 'is', null).order('id'))).map(
      ({ kind }) => kind,
    );
  await expect.poll(kinds).toEqual(['created', 'approved', 'edited', 'approved']);
});

test('a form books once when Send for approval follows a Save and approve whose answer was lost', async ({
  site,
  open,
}) => {
  const page = await open(site.admin, site.path(`requests/new?date=${date}&start=09:00`));
  await field(page, 'Title').fill('Studs');
  await page.route('**/decide-request', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save and approve');
  await expect(shownText(page, 'Check your signal and try again')).toBeVisible();
  await field(page, 'Notes').fill('By the north fence');
  await press(page, 'Send for approval');

  // It was approved without the note, so the note is offered as an edit.
  await expect(page.getByRole('group', { name: 'Notes' })).toHaveText(/Theirs.*none.*Mine.*By the north fence/);
  expect(await requestsOf(site)).toMatchObject([{ title: 'Studs', status: 'approved' }]);
});
