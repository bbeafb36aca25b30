import { folded } from '#rules/text';
import { isZone, todayAt } from '#rules/time';
import { seededRandom } from '../seededRandom.js';
import { importFolder } from '../shell.js';
import { sql } from '../stack/database.js';
import { SITE_ZONE } from '../stack/sites.js';
import { TEST_LOGINS } from './people.js';

const LOADED = 'The demo site is loaded.';

/**
 * Builds the demo site through the app's own calls. Each file of steps/ gets what the earlier ones gave.
 * A `tag` goes into every address, for a copy that shares no people with another.
 */
export async function loadDemo({ zone = SITE_ZONE, tag } = {}) {
  function emailOf({ name, login }) {
    const email = TEST_LOGINS[login] ?? `${folded(name).replace(' ', '.')}@gateboard.test`;
    return tag ? email.replace('@', `.${tag}@`) : email;
  }
  const demo = { zone, today: todayAt(zone), random: seededRandom(142), emailOf };
  for (const step of await importFolder('dev/demo/steps')) Object.assign(demo, await step.default(demo));
  return demo;
}

export async function loadDemoOnce() {
  const [{ mark }] = await sql(`select obj_description('private'::regnamespace) as mark`);
  if (mark === LOADED) return;
  console.log('Loading the demo site…');
  const ownZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  await loadDemo({ zone: isZone(ownZone) && ownZone !== 'UTC' ? ownZone : SITE_ZONE });
  await sql(`comment on schema private is '${LOADED}'`);
}
