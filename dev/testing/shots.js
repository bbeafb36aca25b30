// Each file of dev/screens exports a function that takes `{ demo, empty }` and gives shots:
// `{ name, person, path, act?, offline? }`. The screenshots and the accessibility tests both go through them.
import { newPerson } from '../stack/people.js';
import { newProject } from '../stack/sites.js';

export async function sitesForShots(demo) {
  const withPath = (site) => ({ ...site, path: (screen) => `/projects/${site.project.id}/${screen}` });
  const admin = await newPerson('Alex Rivera');
  return {
    demo: withPath(demo),
    empty: withPath({ admin, project: await newProject(admin, { name: 'Mill Street Clinic' }) }),
  };
}

/** Resolves once the shot's screen has loaded. */
export async function showShot(page, shot) {
  await page.goto(shot.path);
  await page.getByRole('heading').first().waitFor();
  await shot.act?.(page);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  await page.evaluate(() => document.fonts.ready);
}
