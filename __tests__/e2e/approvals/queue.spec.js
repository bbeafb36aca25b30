import { seedRequests } from '../../../dev/stack/bulk.js';
import { eventsOf, reread } from '../../../dev/stack/moves.js';
import { edit } from '../../../dev/stack/sites.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, fillRequest, press, shownText } from '../steps.js';
import { betweenPolls, card, cards, show, startingIn, status } from './desk.js';

test('an admin clears the queue: the urgent one with a tap, then all that are clear @desktop', async ({
  site,
  open,
}) => {
  await site.book({ title: 'Pipe', ...startingIn(3000) });
  await site.book({ title: 'Block', ...startingIn(150) });
  await site.book({ title: 'Sand', ...startingIn(-90) });
  const glass = await site.book({ title: 'Glass', ...startingIn(2000) });
  const page = await open(site.admin, site.path('calendar'));
  await page.getByRole('link', { name: 'Approvals, 4' }).click();
  await expect(cards(page)).toContainText([/Pending.*Pipe/, /In 2 h.*Block/, /Already past.*Sand/, /Glass/]);

  await show(page, 'Urgent 2');
  await expect(cards(page)).toHaveCount(2);
  await button(card(page, 'Block'), 'Approve').dblclick();
  await show(page, 'Waiting 3');
  await expect(cards(page)).toHaveCount(3);

  const hearAgain = await betweenPolls(page);
  await edit(site.member, glass, { company: 'Clearview' });
  await press(page, 'Approve the 3 without conflicts');
  await press(page, 'Approve all');
  await expect(dialog(page)).toContainText(/Approved 2, left 1.*#4 Glass.*changed a moment ago/);
  await hearAgain();
  await press(page, 'Done');
  await expect(cards(page)).toHaveText([/Glass.*Changed while you had this open.*Clearview.*Review/]);

  await page.getByRole('button', { name: /^Glass,/ }).click();
  await expect(status(page)).toContainText('Pending');
});

test('a conflict is shown on a timeline, to confirm or move, and a newer one asks again', async ({ site, open }) => {
  const pick = (title, start, end) => site.book({ type: 'crane', title, start, end, equipment_ids: [site.crane] });
  await site.approve(await pick('Rooftop unit', '10:00', '11:00'));
  await pick('Stairs', '10:30', '11:30');
  const page = await open(site.admin, site.path('approvals'));
  await expect(card(page, 'Stairs')).toContainText('Overlaps #1 on Crane 1 by 30 min');
  await press(card(page, 'Stairs'), 'Review');
  await expect(page.getByTestId('timeline')).toContainText('#1 Rooftop unit');

  const rebar = await pick('Rebar', '11:00', '12:00');
  await press(page, 'Approve anyway');
  await expect(dialog(page)).toContainText(/A new conflict has come up.*#1 Rooftop unit.*#3 Rebar/);
  await press(page, 'Approve anyway');
  await expect(card(page, 'Stairs')).toBeHidden();

  await press(card(page, 'Rebar'), 'Review');
  await page.getByRole('button', { name: /^Free: .*, 11:30/ }).click();
  await press(page, 'Move and approve');
  await expect(shownText(page, 'All caught up')).toBeVisible();
  expect(await eventsOf(site.admin, rebar)).toMatchObject([{}, { kind: 'edited' }, { kind: 'approved' }]);
});

test('a booking that is edited while an admin has it open is not approved unseen', async ({ site, open }) => {
  const request = await site.book({ type: 'crane', load_kg: 900 });
  const page = await open(site.admin, site.path(`requests/${request.id}`));
  await expect(status(page)).toContainText('Pending');
  const heavier = await edit(site.member, request, { load_kg: 4000 });
  await expect(shownText(page, 'Changed while you had it open')).toBeVisible();
  await press(page, 'Approve');
  await expect(dialog(page)).toContainText(/Was900 kgNow4,000 kg/);

  await edit(site.member, heavier, { load_kg: 9000 });
  await press(dialog(page), 'Approve');
  await expect(dialog(page)).toContainText(/Was4,000 kgNow9,000 kg/);
  expect((await reread(site.admin, request)).status).toBe('pending');
  await press(dialog(page), 'Approve');
  await expect(status(page)).toContainText('Approved');
});

test('a creator asks to cancel, and an admin voids it with one tap, once there is a signal', async ({ site, open }) => {
  const request = await site.approve(await site.book({ title: 'Studs' }));
  const member = await open(site.member, site.path(`requests/${request.id}`));
  await press(member, 'Ask to cancel');
  await member.getByRole('checkbox', { name: 'Weather' }).click();
  await press(dialog(member), 'Ask to cancel');

  const admin = await open(site.admin, site.path('approvals'));
  await expect(card(admin, 'Studs')).toContainText('Sam Keller asked to cancel thisWeather.');
  const regainSignal = await loseSignal(admin);
  await press(admin, 'Void');
  await expect(card(admin, 'Studs')).toContainText('cannot be reached');
  await expect(shownText(admin, 'decisions need a connection')).toBeVisible();
  await regainSignal();
  await press(admin, 'Void');
  await expect(status(member)).toContainText('Void');
});

test('Save and approve asks about a conflict, and books once though its answer is lost', async ({ site, open }) => {
  await site.book({ title: 'Block', gate_id: site.gateA });
  const page = await open(site.admin, site.path(`requests/new?date=${site.date}`));
  await fillRequest(page, { Title: 'Studs', Start: '09:30', End: '10:30', gate: 'Gate A' });
  await press(page, 'Save and approve');
  await expect(page.getByTestId('timeline')).toContainText('#1 Block');

  await page.route('**/decide-request', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Approve anyway');
  await expect(shownText(page, 'Check your signal and try again')).toBeVisible();
  await field(page, 'Title').fill('Studs and track');
  await press(page, 'Save and approve');
  await page
    .getByRole('button', { name: /^Studs and track,/ })
    .first()
    .click();
  await expect(shownText(page, /approved it despite the conflict with #1/)).toBeVisible();
  expect(await site.admin.run((db) => db.from('requests').select('title, status').order('number'))).toEqual([
    { title: 'Block', status: 'pending' },
    { title: 'Studs and track', status: 'approved' },
  ]);
});

test('the queue marks a night pour, and names whoever booked with no company', async ({ site, open }) => {
  await site.book({ type: 'concrete', title: 'Night pour', start: '22:00', end: '03:00' });
  await site.book({ title: 'Pipe', company: 'Apex Mechanical' });
  const page = await open(site.admin, site.path('approvals'));
  await expect(card(page, 'Night pour')).toContainText(/Sam Keller.*Outside work hours/);
  await expect(card(page, 'Pipe')).not.toContainText(/Sam Keller|Outside work hours/);
});

test('a long queue whose second page failed says that there is more, and goes on to its end', async ({
  site,
  open,
}) => {
  await seedRequests(site, 70, { pending: 70 });
  const page = await open(site.admin, site.path('approvals'));
  let isDown = true;
  await page.route('**/rpc/approval_queue', (route) =>
    isDown && route.request().postDataJSON().p_after ? route.abort() : route.continue(),
  );
  const scrollTo = (locator) =>
    expect(async () => {
      await cards(page).last().scrollIntoViewIfNeeded({ timeout: 1000 });
      await expect(locator).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [100], timeout: 60_000 });

  await scrollTo(shownText(page, 'cannot be reached'));
  await expect(button(page, 'Show more')).toBeAttached();
  isDown = false;
  await scrollTo(page.getByRole('group', { name: /^#70 / }));
  await expect(button(page, 'Show more')).toBeHidden();
});
