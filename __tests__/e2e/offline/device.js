import { SESSION_KEY } from '../../../constants/storageKeys.js';
import { expect } from '../fixtures.js';
import { block, fillRequest, press } from '../steps.js';

/** Waits until the text is in the cache as it is stored. */
export const untilStored = (page, text) =>
  page.waitForFunction(
    (wanted) => Object.entries(localStorage).some(([key, value]) => key.includes('.cache.') && value.includes(wanted)),
    text,
    { polling: 100 },
  );

export const changeSession = (page, changes) =>
  page.evaluate(
    ([key, given]) => localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...given })),
    [SESSION_KEY, changes],
  );

/** Opens the site's `date` as its member, and waits until it would open again with no signal. */
export async function openCached(site, open, options) {
  const page = await open(site.member, site.path(`calendar?date=${site.date}&at=09:00`), options);
  await untilStored(page, `"${site.date}"`);
  return page;
}

export async function bookUnsent(page, title, fields) {
  await press(page, 'Book');
  await fillRequest(page, { Title: title, Start: '09:00', End: '10:00', gate: 'Gate A', ...fields });
  await press(page, 'Send for approval');
  await expect(block(page, title)).toHaveAccessibleName(/waiting to sync/);
}

export const titlesOn = async (site) =>
  (await site.admin.run((db) => db.from('requests').select('title').order('title'))).map(({ title }) => title);
