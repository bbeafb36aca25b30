import { MINUTE, isoOf } from '#rules/time';
import { runSchedule } from '../../../dev/stack/scheduledRun.js';
import { expect } from '../fixtures.js';

export const cards = (page) => page.getByRole('group', { name: /^#\d/ });
export const card = (page, title) => page.getByRole('group', { name: new RegExp(`^#\\d+ ${title}$`) });
export const status = (page) => page.getByTestId('status').filter({ visible: true });
export const show = (page, list) => page.getByRole('radio', { name: list }).click();

/** An hour that starts so many minutes from now. */
export const startingIn = (minutes, now = Date.now()) => ({
  starts_at: isoOf(now + minutes * MINUTE),
  ends_at: isoOf(now + (minutes + 60) * MINUTE),
});

export async function expectNotice(page, site, words) {
  await runSchedule();
  await page.goto(site.path('inbox'));
  await expect(page.getByRole('button', { name: words })).toBeVisible({ timeout: 40_000 });
}

/** Keeps a page from hearing of changes, as between two polls. Gives the function that lets it hear again. */
export async function betweenPolls(page) {
  const polls = '**/rpc/changes_since';
  const idle = (route) => route.fulfill({ json: { revision: route.request().postDataJSON().p_revision } });
  await page.route(polls, idle);
  await page.waitForRequest(polls);
  return () => page.unroute(polls, idle);
}
