import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { loadDemo } from '../../../dev/demo/load.js';
import { filesIn, importFolder } from '../../../dev/shell.js';
import { stackAddress } from '../../../dev/stack/address.js';
import { showShot, sitesForShots } from '../../../dev/testing/shots.js';
import { test as base, expect } from '../fixtures.js';

const areas = await importFolder('dev/screens');

const test = base.extend({
  shots: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const sites = await sitesForShots(await loadDemo({ tag: randomUUID().slice(0, 8) }));
      const shots = {};
      for (const area of areas) shots[area.name] = await area.default(sites);
      await provide(shots);
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

async function problemsOf(page, shot, baseURL) {
  const problems = [];
  const ownOrigins = [baseURL, stackAddress().url];
  page.on('request', (call) => {
    const { protocol, origin } = new URL(call.url());
    if (protocol.startsWith('http') && !ownOrigins.includes(origin)) problems.push(`A call to ${origin}`);
  });
  page.on('console', (line) => {
    // The browser itself logs each call that fails, and some screens are there to show just that.
    const shown = (shot.offline || shot.refused) && line.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(line.type()) && !shown) problems.push(`Console: ${line.text()}`);
  });
  await showShot(page, shot);

  if (await page.evaluate(() => document.body.scrollWidth > innerWidth)) problems.push('The page scrolls sideways');
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  for (const { id, impact, nodes } of violations) {
    if (['serious', 'critical'].includes(impact)) problems.push(`${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  }
  return problems.map((problem) => `${shot.name}: ${problem}`);
}

for (const { name } of areas) {
  test(`the ${name} screens pass axe, log nothing and call no other host @desktop`, async ({
    shots,
    open,
    baseURL,
    isMobile,
  }) => {
    test.slow();
    // Every state is seen on a phone in the light theme, and each screen as it opens also wide and dark.
    const options = { colorScheme: isMobile ? 'light' : 'dark', reducedMotion: 'reduce', serviceWorkers: 'allow' };
    const problems = [];
    for (const shot of shots[name].filter(({ act }) => isMobile || !act)) {
      const page = await open(shot.person, null, options);
      problems.push(...(await test.step(shot.name, () => problemsOf(page, shot, baseURL))));
      await page.context().close();
    }
    expect(problems).toEqual([]);
  });
}

test('every route is among those screens', ({ shots }) => {
  const visited = Object.values(shots).flatMap((list) => list.map((shot) => shot.path.split('?')[0]));
  const patternOf = (file) =>
    new RegExp(`^${file.replace(/^app|\/\(\w+\)|(\/index)?\.jsx$/g, '').replace(/\[\w+\]/g, '[^/]+')}/?$`);
  const routes = filesIn(['app']).filter((file) => !/_layout|\+not-found/.test(file));
  expect(routes.filter((file) => !visited.some((path) => patternOf(file).test(path)))).toEqual([]);
});
