import { expect, test } from '../fixtures.js';
import { block, field, fillRequest, press, shownText } from '../steps.js';

async function loseAnswerToSaveAndApprove(site, open) {
  const page = await open(site.admin, site.path(`requests/new?date=${site.date}`));
  await page.route('**/decide-request', (route) => route.fetch().then(() => route.abort()));
  await fillRequest(page, { Title: 'Studs', gate: 'Gate A' });
  await press(page, 'Save and approve');
  await expect(shownText(page, 'Gateboard cannot be reached')).toBeVisible();
  return page;
}

const requestsOn = (site) => site.admin.run((db) => db.from('requests').select('title, status'));

test('a draft whose save went unanswered books nothing more after a restart', async ({ site, open }) => {
  const page = await loseAnswerToSaveAndApprove(site, open);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Studs');
  await Promise.all([page.waitForResponse('**/create_request'), press(page, 'Send for approval')]);
  await expect(block(page, 'Studs')).toHaveAccessibleName(/Approved$/);
  expect(await requestsOn(site)).toEqual([{ title: 'Studs', status: 'approved' }]);
});

test('a form whose save went unanswered cannot become a repeat', async ({ site, open }) => {
  const page = await loseAnswerToSaveAndApprove(site, open);
  await press(page, 'Repeat: Never');
  await press(page, 'Set repeat');
  await press(page, 'Send for approval');
  await expect(shownText(page, 'Your earlier try may have been saved')).toBeVisible();
  expect(await requestsOn(site)).toHaveLength(1);
});
