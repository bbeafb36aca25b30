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
  // One skeleton can give way to another.
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).or(page.getByText('Signing you in'));
  do {
    await skeleton.first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(150);
  } while (await skeleton.count());
  await page.evaluate(() => document.fonts.ready);
}
