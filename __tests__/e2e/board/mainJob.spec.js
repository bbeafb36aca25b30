import { newEmail } from '../../../dev/stack/people.js';
import { expect, test } from '../fixtures.js';
import { block, dialog, field, fillRequest, press, shownText, signUp } from '../steps.js';

test('a new admin sets up a site, a member books, and each sees what the other does @desktop', async ({ open }) => {
  const memberEmail = newEmail('sam');
  const admin = await open(null, '/');
  await signUp(admin, newEmail('dana'), 'Dana Ortiz');
  await expect(shownText(admin, 'Create your first project')).toBeVisible();
  await press(admin, 'New project');
  await field(admin, 'Project name').fill('Mill Street Clinic');
  await press(admin, 'Create project');

  for (const [step, name] of [
    ['Add a gate', 'Gate A'],
    ['Add equipment', 'Crane 1'],
  ]) {
    await press(admin, step);
    await field(dialog(admin), 'Name').fill(name);
    await press(dialog(admin), 'Save');
    await expect(admin.getByRole('button', { name: `${step}, done` })).toBeVisible();
  }
  await press(admin, 'Invite your team');
  await field(admin, 'E-mail addresses').fill(memberEmail);
  await press(admin, 'Invite');
  await press(dialog(admin), 'Done');
  await expect(admin.getByRole('button', { name: 'Invite your team, done' })).toBeVisible();
  await admin.getByRole('link', { name: 'Calendar' }).click();

  const member = await open(null, '/');
  await signUp(member, memberEmail, 'Sam Keller');
  await press(member, 'Accept');
  await press(member, 'Book');
  await fillRequest(member, { Title: 'Drywall', Start: '09:00', End: '10:00', gate: 'Gate A' });
  await press(member, 'Send for approval');
  await expect(block(member, 'Drywall')).toHaveAccessibleName(/Pending/);

  await block(admin, 'Drywall').click();
  await press(admin, 'Approve');
  await expect(block(member, 'Drywall')).toHaveAccessibleName(/Approved/);

  await member.goto('/');
  await expect(member).toHaveURL(/\/calendar$/);
});
