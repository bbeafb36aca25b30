import { addDays, minutesBetween } from '#rules/time';
import { close, requestsOf } from '../../../dev/stack/planning.js';
import { expect, test } from '../fixtures.js';
import { block, button, choose, dialog, field, press, shownText } from '../steps.js';

test('an admin closes the crane, a member sees what it hits, and reopening clears the conflict', async ({
  site,
  open,
}) => {
  const pick = await site.approve(await site.book({ title: 'Rooftop unit', equipment_ids: [site.crane] }));
  await site.book({ gate_id: site.gateA });
  const [admin, member] = await Promise.all(
    [site.admin, site.member].map((person) => open(person, site.path('closures'))),
  );
  await expect(shownText(member, 'Nothing is closed')).toBeVisible();
  await expect(button(member, 'New closure')).toBeHidden();

  await press(admin, 'New closure');
  await press(admin, 'Save closure');
  await expect(shownText(admin, 'Choose what is closed.')).toBeVisible();
  await choose(admin, 'What is closed', 'Crane 1');
  await admin.getByRole('checkbox', { name: 'High wind' }).click();
  await admin.getByRole('switch', { name: 'All day' }).click();
  await field(admin, 'First day').fill(addDays(site.date, -2));
  await field(admin, 'Last day').fill(addDays(site.date, 2));
  await expect(shownText(admin, 'It hits 1 booking')).toBeVisible();
  await press(admin, 'Save closure');

  await expect(member.getByRole('heading', { name: 'Closed now' })).toBeVisible();
  await expect(button(member, 'Reopen now')).toBeHidden();
  await block(member, 'Rooftop unit').click();
  await expect(shownText(member, 'Conflict: Crane 1 is closed')).toBeVisible();

  await press(admin, 'Reopen now');
  await press(dialog(admin), 'Reopen now');
  await expect(shownText(admin, 'Reopened early')).toBeVisible();
  await expect(shownText(member, 'Conflict: Crane 1 is closed')).toBeHidden();
  expect((await requestsOf(site))[0]).toMatchObject({ status: 'approved', updated_at: pick.updated_at });
});

test('an admin moves a pick out of the wind, and it stays approved', async ({ site, open }) => {
  const pick = await site.approve(await site.book({ title: 'Rooftop unit', equipment_ids: [site.crane] }));
  await close(site.admin, site.project, { equipment_id: site.crane, date: site.date, start: '06:00', end: '13:00' });
  const page = await open(site.admin, site.path('closures'));
  await block(page, 'Rooftop unit').click();
  await page.getByRole('button', { name: /^Free: .*, 1:00/ }).click();
  await press(dialog(page), 'Move and approve');
  await expect(shownText(page, /^Moved to .*1:00.*, and approved/)).toBeVisible();
  const [moved] = await requestsOf(site);
  expect(moved.status).toBe('approved');
  expect(minutesBetween(pick.starts_at, moved.starts_at)).toBe(4 * 60);
  await press(page, 'Back');
  await expect(shownText(page, 'It hits no bookings')).toBeVisible();
});
