import { seedMembers } from '../../../dev/stack/bulk.js';
import { endTrial, setTrialHours } from '../../../dev/stack/plans.js';
import { loseSignal } from '../../../dev/testing/signal.js';
import { expect, test } from '../fixtures.js';
import { block, button, choose, dialog, field, fillRequest, press, shownText } from '../steps.js';

const show = (page, group) => page.getByRole('radio', { name: group }).click();
const setRole = (site, role) =>
  site.admin.rpc('update_member', { project_id: site.project.id, user_id: site.member.id, fields: { role } });

test("a person's new details reach Team, where an admin calls them and makes them an operator @desktop", async ({
  site,
  open,
}) => {
  const admin = await open(site.admin, site.path('team'));
  await expect(shownText(admin, '2 people, 2 companies')).toBeVisible();

  const sam = await open(site.member, '/profile');
  await press(sam, 'Phone: Add your number');
  await field(sam, 'Your name').fill('Samuel Keller');
  await field(sam, 'Phone (optional)').fill('call me');
  await press(sam, 'Save');
  await expect(shownText(sam, 'Enter a phone number')).toBeVisible();
  await field(sam, 'Phone (optional)').fill('(212) 555-0142');
  await press(sam, 'Save');

  await expect(button(admin, 'Call Samuel Keller')).toBeVisible();
  await press(admin, 'Samuel Keller, Apex Mechanical');
  await press(admin, 'Role, company and equipment');
  await field(admin, 'Company').fill('harb');
  await press(admin, 'Harbor Builders');
  await choose(admin, 'Operates', ['Crane 1']);
  await press(admin, 'Save');
  await expect(shownText(admin, 'Saved.')).toBeVisible();
  await press(admin, 'Back');
  await show(admin, 'Operators');
  await expect(button(admin, 'Samuel Keller, Crane 1, Harbor Builders')).toBeVisible();
  await expect(button(admin, 'Mail Dana Ortiz')).toBeHidden();

  await loseSignal(admin);
  await show(admin, 'All');
  await field(admin, 'Name, company or e-mail').fill('keller harbor');
  await expect(button(admin, 'Mail Dana Ortiz')).toBeHidden();
  const dialled = admin.waitForRequest('tel:2125550142');
  await press(admin, 'Call Samuel Keller');
  await dialled;
});

test('an admin who is demoted with a form open is told, and never "Saved"', async ({ site, open }) => {
  await setRole(site, 'admin');
  const page = await open(site.member, site.path(`people/${site.admin.id}`));
  await press(page, 'Role, company and equipment');
  await field(page, 'Company').fill('Somewhere Else');
  await setRole(site, 'member');
  await expect(page.getByText('Role, company and equipment')).toHaveCount(0);

  await press(page, 'Save');
  await expect(shownText(page, 'Only an admin of this project can do that.')).toBeVisible();
  await expect(page.getByText('Saved.')).toHaveCount(0);
  await expect(field(page, 'Company')).toHaveValue('Somewhere Else');
  expect(await site.admin.rpc('list_projects')).toMatchObject([{ company: 'Harbor Builders' }]);
});

test('the last of 5,000 on a trial is found, is picked and books, though their own trial is over', async ({
  site,
  open,
}) => {
  await seedMembers(site, 4997);
  const zoe = await site.addMember('Zoë Zylstra');
  await Promise.all([endTrial(zoe), setTrialHours(site.admin, 48)]);

  const admin = await open(site.admin, site.path('team'));
  await expect(shownText(admin, '5,000 people')).toBeVisible();
  await admin.getByRole('searchbox').fill('zoe zyl');
  await expect(button(admin, 'Zoë Zylstra, Apex Mechanical')).toBeVisible();

  await admin.goto(site.path('requests/new'));
  await press(admin, 'Escort: Choose');
  await dialog(admin).getByRole('searchbox').fill('zylstra');
  await dialog(admin).getByRole('radio', { name: 'Zoë Zylstra' }).click();
  await press(admin, 'Escort: Zoë Zylstra');
  await expect(dialog(admin).getByRole('radio').nth(1)).toHaveAccessibleName(/^Zoë Zylstra, Recent/);

  const page = await open(zoe, site.path(`calendar?date=${site.date}&at=09:00`));
  await press(page, 'Book');
  await fillRequest(page, { Title: 'Tile', Start: '09:00', End: '10:00', gate: 'Gate A' });
  await press(page, 'Send for approval');
  await expect(block(page, 'Tile')).toHaveAccessibleName(/Pending/);
  await expect
    .poll(() => site.admin.run((db) => db.from('requests').select('created_by')))
    .toEqual([{ created_by: zoe.id }]);
  await page.getByRole('link', { name: 'More' }).click();
  await expect(shownText(page, 'You are a member here')).toBeVisible();
  await expect(page.getByText(/trial|upgrade/i)).toHaveCount(0);
});

test('an admin archives a project, which all then see as read-only, and brings it back', async ({ site, open }) => {
  const member = await open(site.member, site.path('calendar'));
  const admin = await open(site.admin, site.path('site-setup'));
  await press(admin, 'Archive this project');
  await press(dialog(admin), 'Archive');
  await expect(shownText(member, 'Archived, and read-only')).toBeVisible();
  await expect(button(member, 'Book')).toBeDisabled();

  await press(admin, 'Bring this project back');
  await expect(button(member, 'Book')).toBeEnabled();
});

test('once Team is closed, a change to people reads its first page and none that were scrolled to', async ({
  site,
  open,
}) => {
  await seedMembers(site, 60);
  const page = await open(site.admin, site.path('team'));
  const pagesRead = [];
  page.on('request', (call) => {
    if (call.method() === 'POST' && call.url().endsWith('/search_people')) pagesRead.push(call.postDataJSON().p_limit);
  });
  await expect(async () => {
    await page
      .getByRole('button', { name: /, Trade \d+$/ })
      .last()
      .scrollIntoViewIfNeeded();
    expect(pagesRead).toContain(200);
  }).toPass({ timeout: 30_000 });
  await press(page, 'Back');
  await expect(shownText(page, 'You are an admin here')).toBeVisible();

  pagesRead.length = 0;
  await site.addMember('Aaron Abbott');
  await expect.poll(() => pagesRead).toContain(25);
  await page.getByRole('link', { name: 'Team' }).click();
  await expect(button(page, 'Aaron Abbott, Apex Mechanical')).toBeVisible();
  expect(pagesRead).not.toContain(200);
});
