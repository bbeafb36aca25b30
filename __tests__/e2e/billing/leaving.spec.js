import { endTrial, setTrialHours } from '../../../dev/stack/plans.js';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { newProject } from '../../../dev/stack/sites.js';
import { expect, test } from '../fixtures.js';
import { button, dialog, field, press, shownText } from '../steps.js';

test('an owner hands one project over, exports and deletes another, and deletes their account', async ({
  site,
  open,
}) => {
  const heir = await site.addMember('Luis Romero', { role: 'admin' });
  await Promise.all([newProject(site.admin, { name: 'Old Depot' }), endTrial(heir).then(runSchedule)]);
  const request = await site.book({}, site.admin);
  const page = await open(site.admin, site.path('more'));
  await press(page, 'Profile');
  await press(page, 'Delete my account');
  await expect(shownText(page, 'Cancel it in the App Store or Google Play.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await press(page, 'Hand over Riverside Tower');
  await page.getByRole('radio', { name: /^Luis Romero/ }).click();
  await press(dialog(page), 'Hand over');
  await expect(shownText(page, 'the site would turn read-only')).toBeVisible();
  await setTrialHours(heir, 48);
  await press(dialog(page), 'Hand over');
  await expect(shownText(page, 'You own 1 project')).toBeVisible();

  await press(page, 'Delete Old Depot');
  await press(page, 'Export it first');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  expect(download.suggestedFilename()).toMatch(/old.depot/i);
  await page.goBack();
  await expect(button(page, 'Delete project')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('delete');
  await press(page, 'Delete project');

  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(field(page, 'Work e-mail')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(site.admin.id);

  const board = await open(heir, site.path(`requests/${request.id}`));
  await expect(shownText(board, 'Former member').first()).toBeVisible();
});
