import { newDevice } from '../../../dev/stack/pushes.js';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { decide, edit, newProject } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { block, field, press, shownText, signInByCode } from '../steps.js';
import { heading, openPhone } from './phone.js';

const at = (path) => (url) => url.pathname === path;

test('acceptance 7: a tap on an approval push opens that project’s Approvals, in an app that is open', async ({
  site,
  open,
}) => {
  const other = await newProject(site.admin, { name: 'Mill Street Clinic' });
  const phone = await openPhone(open, site.admin, site.path('requests/new'));
  const { page } = phone;
  await field(page, 'Title').fill('Half typed');
  await expect.poll(phone.holder).toBe(site.admin.id);
  await site.book({ title: 'Stair flights' }).then(runSchedule);
  const [here] = await phone.pushes();

  await phone.tap({ data: { ...here.data, project_id: '../profile' } });
  await phone.tap(here);
  await expect(heading(page, 'Approvals')).toBeVisible();
  await expect(page).toHaveURL(at(site.path('approvals')));
  await expect(shownText(page, 'Stair flights').first()).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Title')).toHaveValue('Half typed');

  const elsewhere = await openPhone(open, site.admin, `/projects/${other.id}/requests/new`);
  await field(elsewhere.page, 'Title').fill('Clinic roof');
  await elsewhere.tap(here);
  await press(elsewhere.page, 'Discard');
  await expect(elsewhere.page).toHaveURL(at(site.path('approvals')));
  await expect(shownText(elsewhere.page, 'Stair flights').first()).toBeVisible();
  await elsewhere.page.getByRole('link', { name: /^Inbox/ }).click();
  await expect(elsewhere.page).toHaveURL(at(site.path('inbox')));
});

test('acceptance 7: so does a tap that starts the app, also through a sign-in', async ({ site, open }) => {
  const device = await newDevice(site.admin);
  await site.book().then(runSchedule);
  const [lastTap] = await device.received();

  const cold = await openPhone(open, site.admin, '/', { lastTap });
  await expect(heading(cold.page, 'Approvals')).toBeVisible();
  await expect(cold.page).toHaveURL(at(site.path('approvals')));
  // The second start heads for the last project's calendar.
  await cold.page.goto('/');
  await expect(heading(cold.page, 'Approvals')).toBeVisible();

  const signedOut = await openPhone(open, null, '/', { lastTap });
  await signInByCode(signedOut.page, site.admin.email);
  await expect(heading(signedOut.page, 'Approvals')).toBeVisible();
  await expect(signedOut.page).toHaveURL(at(site.path('approvals')));
});

test('acceptance 4 and 5: the creator is pushed a rejection with its reason, and the admin a move', async ({
  site,
  open,
}) => {
  const adminPhone = await newDevice(site.admin);
  const phone = await openPhone(open, site.member, site.path('calendar'));
  await expect.poll(phone.holder).toBe(site.member.id);
  const request = await site.book({ date: '2031-06-10', gate_id: site.gateA });
  const rejected = await decide(site.admin, request, 'reject', { reason: 'The street is closed.' });

  const [push, ...more] = await phone.pushes();
  expect(more).toEqual([]);
  expect(push).toMatchObject({
    title: 'Rejected: #1 Drywall, level 4',
    subtitle: 'Riverside Tower',
    body: 'Tue, Jun 10, 9:00 AM – 10:00 AM · Gate A\nDana Ortiz: The street is closed.',
  });
  await phone.receive(push);
  await expect(phone.page.getByRole('link', { name: 'Inbox, 1' })).toBeVisible();
  await phone.tap(push);
  await expect(phone.page).toHaveURL(at(site.path(`requests/${request.id}`)));
  await expect.poll(() => site.member.rpc('count_unread_notices')).toBe(0);

  const approved = await site.approve(await edit(site.member, rejected, {}));
  await runSchedule();
  await edit(site.member, approved, { starts_at: '2031-06-10T15:00Z', ends_at: '2031-06-10T16:00Z' });
  await runSchedule();
  expect((await adminPhone.received()).at(-1)).toMatchObject({
    title: 'Needs approval: #1 Drywall, level 4',
    body: 'Tue, Jun 10, 11:00 AM – 12:00 PM · Gate A\nSam Keller moved it from Tue, Jun 10, 9:00 AM – 10:00 AM · Gate A',
    data: { opens: 'approvals' },
  });
});

test('permission is asked after a first booking, and the token goes with whoever is signed in', async ({
  site,
  open,
}) => {
  const phone = await openPhone(open, site.member, site.path('requests/new'));
  const { page } = phone;
  await field(page, 'Title').fill('Studs');
  await expect.poll(phone.holder).toBe(site.member.id);
  expect(await phone.permission()).toBe('askable');
  await press(page, 'Send for approval');
  await expect.poll(phone.permission).toBe('granted');
  await expect(block(page, 'Studs')).toHaveAccessibleName(/Pending$/);

  await page.goto('/profile');
  await press(page, 'Sign out');
  await expect(field(page, 'Work e-mail')).toBeVisible();
  await expect.poll(phone.holder).toBeUndefined();
  expect(await page.evaluate(() => globalThis.fakePush.tokens)).toEqual({});
  await signInByCode(page, site.admin.email);
  await expect.poll(phone.holder).toBe(site.admin.id);
});
