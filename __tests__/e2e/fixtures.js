import { test as base, expect } from '@playwright/test';
import { newSite } from '../../dev/stack/sites.js';
import { openAs } from '../../dev/testing/browserSession.js';
import '../../dev/testing/freshConnections.js';

export { expect };

export const test = base.extend({
  /** A site of the test's own: see dev/stack/sites.js. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => provide(await newSite()),

  /** `open(person, path, options)` gives a page in a browser of that person's own. An uncaught error fails the test. */
  async open({ browser }, provide, { project }) {
    const pages = [];
    const errors = [];
    await provide(async (person, path, options) => {
      const page = await openAs(browser, person, { ...project.use, ...options });
      page.on('pageerror', (error) => errors.push(error.message));
      pages.push(page);
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});
