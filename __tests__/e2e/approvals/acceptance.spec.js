import { reread } from '../../../dev/stack/moves.js';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { expect, test } from '../fixtures.js';
import { dialog, field, press, shownText } from '../steps.js';
import { card, expectNotice, status } from './desk.js';

test('acceptance 4: a rejection needs a reason, which the creator is told, and answers by resubmitting', async ({
  site,
  open,
}) => {
  const request = await site.book({ title: 'Studs' });
  const admin = await open(site.admin, site.path('approvals'));
  await press(card(admin, 'Studs'), 'Reject');
  await field(dialog(admin), 'Reason').fill('   ');
  await press(dialog(admin), 'Reject');
  await expect(shownText(admin, 'Give a reason')).toBeVisible();
  expect((await reread(site.admin, request)).status).toBe('pending');

  await field(dialog(admin), 'Reason').fill('Try Friday');
  await admin.getByRole('checkbox', { name: 'No laydown space' }).click();
  await press(dialog(admin), 'Reject');
  await expect(shownText(admin, 'All caught up')).toBeVisible();
  expect((await reread(site.admin, request)).status).toBe('rejected');

  const member = await open(site.member);
  await expectNotice(member, site, /^Rejected: #1 Studs.*Try Friday\. No laydown space/);
  await member.getByRole('link', { name: 'My requests, 1' }).click();
  await expect(card(member, 'Studs')).toContainText('Try Friday. No laydown space.');
  await press(member, 'Edit and resubmit');
  await expect(shownText(member, 'Why it was rejected: Try Friday')).toBeVisible();
  await field(member, 'Start').fill('13:00');
  await press(member, 'Resubmit');
  await expect(member.getByRole('radio', { name: 'Waiting 1' })).toBeChecked();

  await expect(card(admin, 'Studs')).toContainText(/Resubmitted after “Try Friday.*Was.*9:00.*Now.*1:00/);
  await admin.getByRole('button', { name: /^Studs,/ }).click();
  await expect(shownText(admin, /rejected it: “Try Friday/)).toBeVisible();
});

test('acceptance 5: the creator moves an approved booking, so it is pending and the admins are told', async ({
  site,
  open,
}) => {
  const request = await site.approve(await site.book({ title: 'Studs' }));
  await runSchedule();
  const member = await open(site.member, site.path(`requests/${request.id}`));
  await press(member, 'Edit');
  await field(member, 'Start').fill('14:00');
  await press(member, 'Save changes');
  await expect(shownText(member, /moved it from .*, so it is pending again/)).toBeVisible();
  await expect(status(member)).toContainText('Pending');

  const admin = await open(site.admin);
  await expectNotice(admin, site, /^Needs approval: #1 Studs.*2:00\s–\s3:00/);
  await admin.getByRole('link', { name: 'Approvals, 1' }).click();
  await expect(card(admin, 'Studs')).toContainText(/since it was approved.*Was.*9:00\s–\s10:00.*Now.*2:00\s–\s3:00/);
});

test('acceptance 6: a restored booking is approved again, and its history shows both changes', async ({
  site,
  open,
}) => {
  const request = await site.approve(await site.book({ gate_id: site.gateA }));
  const page = await open(site.admin, site.path(`requests/${request.id}`));
  async function voidIt() {
    await press(page, 'Void');
    await page.getByRole('checkbox', { name: 'No-show' }).click();
    await press(dialog(page), 'Void');
    await expect(status(page)).toContainText('Void');
  }
  await voidIt();
  await press(page, 'Restore');
  await expect(status(page)).toContainText('Approved');
  await expect(shownText(page, /Dana Ortiz voided it: “No-show.”/)).toBeVisible();
  await expect(shownText(page, /Dana Ortiz restored it to approved/)).toBeVisible();

  await voidIt();
  await site.book({ title: 'Block', gate_id: site.gateA });
  await press(page, 'Restore');
  await expect(page.getByTestId('timeline')).toContainText('#2 Block');
  await press(page, 'Restore anyway');
  await expect(shownText(page, /restored it to approved despite the conflict with #2/)).toBeVisible();

  await press(page, 'Assign');
  await page.getByRole('radio', { name: 'Sam Keller' }).click();
  await expect(shownText(page, /assigned it to Sam Keller/)).toBeVisible();
});
