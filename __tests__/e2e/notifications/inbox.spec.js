import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { book, decide, join, newProject } from '../../../dev/stack/sites.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, button, field, press, shownText } from '../steps.js';
import { heading, openPhone } from './phone.js';

const date = '2031-06-10';
const notice = (page, name) => page.getByRole('button', { name });

test(
  'the inbox has the notices of every project with no push, and opens what each is about',
  { tag: '@desktop' },
  async ({ site, open }) => {
    const page = await open(site.member, site.path('inbox'));
    await expect(heading(page, 'No notices yet')).toBeVisible();
    await page.getByRole('link', { name: 'Calendar' }).click();

    const clinic = await newProject(site.admin, { name: 'Mill Street Clinic' });
    await join(site.admin, clinic, site.member);
    const roof = await book(site.member, clinic, { date, title: '<b>Roof</b> units' });
    await decide(site.admin, roof, 'reject', { reason: 'No crane that day.' });
    const loads = [await site.book({ date, title: 'Studs' }), await site.book({ date: '2031-06-12', title: 'Track' })];
    await site.admin.rpc('approve_clear', {
      project_id: site.project.id,
      requests: loads.map(({ id, updated_at }) => ({ request_id: id, seen: updated_at })),
    });
    await site.approve(await site.book({ date, title: 'Board', start: '13:00', end: '14:00' }));
    await runSchedule();

    const openInbox = () => page.getByRole('link', { name: /^Inbox/ }).click();
    await openInbox();
    await expect(shownText(page, '3 unread')).toBeVisible();
    await expect(page.getByRole('heading', { name: /^(Today|Yesterday)$/ }).first()).toBeVisible();
    await notice(page, /^Approved: 2 bookings\. .*Jun 10.*Studs.*Jun 12.*Track.*Riverside Tower.*Unread$/).click();
    await expect(block(page, 'Studs')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Inbox, 2' })).toBeVisible();

    await openInbox();
    await press(page, 'Mark all read');
    await expect(shownText(page, 'Nothing unread')).toBeVisible();
    await expect(notice(page, /Unread$/)).toHaveCount(0);
    await notice(page, /^Rejected: #1 <b>Roof<\/b> units.*No crane that day.*Mill Street Clinic/).click();
    await expect(page).toHaveURL(new RegExp(`/projects/${clinic.id}/requests/${roof.id}`));
    await expect(shownText(page, /No crane that day/).first()).toBeVisible();
    await press(page, 'Back');
    await openInbox();
    await expect(page).toHaveURL(new RegExp(`/projects/${clinic.id}/inbox`));
    await notice(page, /^Approved: 2 bookings/).click();
    await expect(block(page, 'Studs')).toBeVisible();
  },
);

test('settings start at their defaults, say when permission is off, and wait for a signal', async ({ site, open }) => {
  const { page } = await openPhone(open, site.member, site.path('inbox'), { answer: 'blocked' });
  const saved = async () => (await site.member.run((db) => db.from('notification_prefs').select()))[0];
  const toggle = (name) => page.getByRole('switch', { name });
  await press(page, 'Notification settings');
  await expect(page.getByRole('radio', { name: 'Mine' })).toBeChecked();
  for (const name of ['Approvals and rejections', 'Operator notices', 'Daily digest'])
    await expect(toggle(name)).toBeChecked();
  await expect(field(page, 'Send at')).toHaveValue('16:00');

  await expect(shownText(page, 'Notifications are off on this device')).toBeVisible();
  await press(page, 'Turn on notifications');
  await press(page, 'Open Settings');
  await expect(button(page, 'Open Settings')).toBeHidden();

  const regainSignal = await loseSignal(page);
  await page.getByRole('radio', { name: 'All' }).click();
  await toggle('Operator notices').click();
  await field(page, 'Send at').fill('06:30');
  await expect(shownText(page, 'Waiting to sync')).toBeVisible();
  await expect(toggle('Operator notices')).not.toBeChecked();
  expect(await saved()).toBeUndefined();

  await regainSignal();
  await expect.poll(saved).toMatchObject({ realtime: 'all', decisions: true, operator: false, digest_time: '06:30' });
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('gateboard.outbox.')));
  expect(await toggle('Operator notices').isChecked()).toBe(false);
  expect(await field(page, 'Send at').inputValue()).toBe('06:30');
});
