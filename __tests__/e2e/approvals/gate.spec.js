import { MINUTE, msOf } from '#rules/time';
import { arrive, reread } from '../../../dev/stack/moves.js';
import { close } from '../../../dev/stack/planning.js';
import { complete, decide } from '../../../dev/stack/sites.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { untilStored } from '../offline/device.js';
import { dialog, field, press, shownText } from '../steps.js';
import { card, cards, show, startingIn } from './desk.js';

test('My requests opens with no signal, and an arrival and a completion keep the times of their taps', async ({
  site,
  open,
}) => {
  const now = Date.now();
  const escorted = { title: 'Ductwork', escort_id: site.member.id, ...startingIn(-50, now) };
  const late = await site.approve(await site.book(escorted, site.admin));
  await site.book({ title: 'Not mine' }, site.admin);
  await site.book({ title: 'Pipe' });
  await site.approve(await site.book({ title: 'Glass' }));
  await decide(site.admin, await site.book({ title: 'Sand' }), 'reject', { reason: 'No room' });
  await complete(site.admin, await site.approve(await site.book({ title: 'Block', ...startingIn(-3000) })));

  const page = await open(site.member, site.path('calendar'));
  await untilStored(page, '"my-open"');
  const regainSignal = await loseSignal(page);
  await page.reload();
  await page.getByRole('link', { name: 'My requests, 2' }).click();
  await expect(cards(page)).toHaveText([/Late.*Ductwork/, /Sand.*No room/, /Pipe/]);
  await press(page, 'Leave it');
  await show(page, 'Coming 1');

  await page.clock.setFixedTime(now - 30 * MINUTE);
  await press(card(page, 'Ductwork'), 'Arrived');
  await expect(cards(page)).toHaveText([/Arrived.*Ductwork.*Waiting to sync/, /Glass/]);
  await page.clock.setFixedTime(now - 5 * MINUTE);
  await press(card(page, 'Ductwork'), 'Complete');
  await expect(dialog(page)).toContainText('Started 20 min late, and took 25 min.');
  await press(dialog(page), 'Complete');
  await expect(cards(page)).toHaveText([/Glass/]);

  await page.clock.setSystemTime(Date.now());
  await regainSignal();
  await expect.poll(async () => (await reread(site.admin, late)).status).toBe('completed');
  const { actual_start, actual_end } = await reread(site.admin, late);
  expect([actual_start, actual_end].map(msOf)).toEqual([now - 30 * MINUTE, now - 5 * MINUTE]);
  await show(page, 'Past');
  await expect(cards(page)).toHaveText([/Sand/, /Completed.*Ductwork/, /Block/]);
});

test('an admin closes what nobody did, choosing its start, and corrects times with history', async ({ site, open }) => {
  const forgotten = await site.approve(await site.book({ title: 'Block', date: '2026-03-02' }));
  const page = await open(site.admin, site.path('approvals'));
  await show(page, 'Not closed 1');
  await press(card(page, 'Block'), 'Complete');
  await press(dialog(page), 'Complete');
  await expect(shownText(page, 'Choose a start time.')).toBeVisible();
  await field(page, 'Started').fill('09:40');
  await field(page, 'Finished').fill('10:30');
  await press(dialog(page), 'Complete');
  await expect(shownText(page, 'Every past booking is closed')).toBeVisible();

  await page.goto(site.path(`requests/${forgotten.id}`));
  await press(page, 'Correct times');
  await field(page, 'Started').fill('09:10');
  await press(page, 'Save times');
  await expect(shownText(page, /changed the actual start from .*9:40\sAM to .*9:10\sAM/)).toBeVisible();
  await expect(shownText(page, 'Actual, started 10 min late')).toBeVisible();

  const mistaken = await arrive(site.admin, await site.approve(await site.book({ date: '2031-06-10' })));
  await page.goto(site.path(`requests/${mistaken.id}`));
  await press(page, 'Correct times');
  await press(page, 'It has not arrived');
  await press(page, 'Arrived');
  await expect(dialog(page)).toContainText('is booked for another time');
});

test('an escort marks a late truck as arrived, and it stays in view to be completed', async ({ site, open }) => {
  const escorted = (fields) => site.book({ escort_id: site.member.id, ...fields }, site.admin);
  await site.approve(await escorted({ title: 'Rebar', ...startingIn(-30) }));
  await site.approve(await escorted({ title: 'Glass', ...startingIn(600) }));
  await escorted({ title: 'Undecided' });
  const page = await open(site.member, site.path('approvals'));
  await expect(cards(page)).toHaveText([/Late.*Rebar/, /Glass/]);
  await show(page, 'Waiting 1');
  await press(card(page, 'Rebar'), 'Arrived');
  await expect(cards(page)).toHaveText([/Arrived.*Rebar.*Complete/, /Undecided/]);
});

test('wind shows on the lists of the foreman and the operator, and goes when the pick is moved', async ({
  site,
  open,
}) => {
  const operator = await site.addMember('Otto Reyes');
  const fields = { operator_of: [site.crane] };
  await site.admin.rpc('update_member', { project_id: site.project.id, user_id: operator.id, fields });
  await site.approve(await site.book({ type: 'crane', title: 'Joists', equipment_ids: [site.crane] }));
  const [foreman, cab] = await Promise.all([site.member, operator].map((who) => open(who, site.path('approvals'))));
  await close(site.admin, site.project, { equipment_id: site.crane, reason: 'High wind', date: site.date });
  for (const page of [foreman, cab]) await expect(card(page, 'Joists')).toContainText('Crane 1 is closed: High wind');
  await expect(foreman.getByRole('link', { name: 'My requests, 1' })).toBeVisible();

  await foreman.getByRole('button', { name: /^Joists,/ }).click();
  await foreman
    .getByRole('button', { name: /^Free:/ })
    .first()
    .click();
  await press(dialog(foreman), 'Move');
  await expect(cards(cab)).toHaveText([/Pending.*Joists/]);
  await expect(shownText(cab, 'High wind')).toBeHidden();
});
