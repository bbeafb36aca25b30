import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DESKTOP, PHONE, launchChromium } from '../chromium.js';
import { loadDemo } from '../demo/load.js';
import { TEST_LOGINS } from '../demo/people.js';
import { serveApp } from '../expo.js';
import { ScriptError, fingerprint, importFolder, inRoot } from '../shell.js';
import { sql } from '../stack/database.js';
import { signIn } from '../stack/people.js';
import { startTestStack } from '../stack/testStack.js';
import { openAs } from '../testing/browserSession.js';
import { showShot, sitesForShots } from '../testing/shots.js';

const OPTIONS = {
  width: { type: 'string', multiple: true, default: ['390', '1440'] },
  scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
};

/** The demo site of an earlier run today, if the database still has it. */
async function demoSite() {
  const file = inRoot('.local/screenshot-demo.json');
  const source = fingerprint(['dev/demo'], new Date().toDateString());
  const kept = existsSync(file) && JSON.parse(readFileSync(file, 'utf8'));
  if (kept.source === source && (await sql('select from public.projects where id = $1', [kept.project.id])).length) {
    for (const role of Object.keys(TEST_LOGINS)) kept[role] = await signIn(kept[role].email);
    return kept;
  }
  const demo = await loadDemo({ tag: Date.now().toString(36).slice(-4) });
  writeFileSync(
    file,
    JSON.stringify({ ...demo, source }, (key, value) => (['client', 'session'].includes(key) ? undefined : value)),
  );
  return demo;
}

async function shoot(browser, baseURL, shot, width, colorScheme) {
  const device = width < 768 ? PHONE : DESKTOP;
  const viewport = { ...device.viewport, width };
  const page = await openAs(browser, shot.person, {
    ...device,
    viewport,
    colorScheme,
    baseURL,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(15_000);
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (line) => line.type() === 'error' && console.warn(line.text()));
  try {
    await showShot(page, shot);
    await page.waitForTimeout(300);
  } catch (error) {
    problems.push(error.message);
  }
  const file = `screenshots/${shot.name}-${width}-${colorScheme}.png`;
  await page.screenshot({ path: inRoot(file) });
  await page.context().close();
  console.log(file);
  if (problems.length) throw new ScriptError(problems.join('\n'));
}

/** Words on the command line choose files of dev/screens, or shots by name. */
export default async function screenshots(args) {
  const { values, positionals: wanted } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const baseURL = await serveApp(await startTestStack());
  const browser = await launchChromium();
  const sites = await sitesForShots(await demoSite());

  const areas = await importFolder('dev/screens');
  const onlyAreas = wanted.every((word) => areas.some((area) => area.name === word));
  for (const area of areas) {
    const whole = wanted.length === 0 || wanted.includes(area.name);
    if (!whole && onlyAreas) continue;
    for (const shot of (await area.default(sites)).filter(({ name }) => whole || wanted.includes(name))) {
      for (const width of values.width) {
        for (const scheme of values.scheme) await shoot(browser, baseURL, shot, Number(width), scheme);
      }
    }
  }
}
