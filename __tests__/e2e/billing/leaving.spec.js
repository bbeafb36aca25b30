import { endTrial, setTrialHours } from '../../../dev/stack/plans.js';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { newProject } from '../../../dev/stack/sites.js';
import { loseSignal } from '../../../dev/testing/signal.js';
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

async function openDeletion(page) {
  await page.goto('/delete-account');
  await press(page, 'Delete Riverside Tower');
  await field(page, 'Type DELETE to confirm').fill('delete');
}

test('a deletion that outlasts its call ends by saying that the project is deleted', async ({ site, open }) => {
  const page = await open(site.admin);
  await page.clock.install();
  await openDeletion(page);
  const deleted = new Promise((resolve) => {
    page.route('**/delete_project', (route) => resolve(route.fetch()), { times: 1 });
  });
  await press(page, 'Delete project');
  await deleted;
  await page.clock.fastForward(15_000);
  await expect(shownText(page, 'Riverside Tower is deleted.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeEnabled();
});

test('a deletion that gets no answer says that it is not known, and can be tried again', async ({ site, open }) => {
  const page = await open(site.admin);
  await openDeletion(page);
  const regainSignal = await loseSignal(page);
  await press(page, 'Delete project');
  await expect(shownText(page, 'the project may not be deleted')).toBeVisible();
  await regainSignal();
  await press(page, 'Delete project');
  await expect(shownText(page, 'Riverside Tower is deleted.')).toBeVisible();
  expect(await site.admin.rpc('list_projects')).toEqual([]);
});
