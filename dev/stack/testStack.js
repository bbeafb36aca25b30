import { fingerprint } from '../shell.js';
import { closeDatabase, sql } from './database.js';
import { localStack } from './localStack.js';

const TEST_PORT = Number(process.env.GATEBOARD_TEST_PORT ?? 24421);

const MARK = 'Gateboard test data, from migrations ';

/** Rebuilds the database after a migration was edited, but only one that is empty or that the tests marked as theirs. */
async function matchMigrations(stack) {
  const wanted = MARK + fingerprint(['supabase/migrations']);
  const [{ mark, empty }] = await sql(
    `select obj_description(to_regnamespace('private')) as mark, not exists (select from auth.users) as empty`,
  );
  if (mark === wanted) return;
  const afresh = empty || Boolean(mark?.startsWith(MARK));
  await closeDatabase();
  await stack.migrate({ afresh });
  if (afresh) await sql(`comment on schema private is '${wanted}'`);
}

/** Calls that meet a light stack as it restarts leave the private schema open, so the next command rebuilds it. */
async function restart(stack) {
  await sql(`comment on schema private is '${MARK}'`);
  await stack.restart();
}

let started;

/** The stack of the tests, benches and screenshots: on loopback, and apart from the one that `npm start` keeps. */
export function startTestStack() {
  started ??= (async () => {
    const stack = await localStack('test', TEST_PORT);
    const address = await stack.start({ keepRunning: Boolean(process.env.GATEBOARD_KEEP_STACK) });
    await matchMigrations(stack);
    await stack.startServices(address);
    return { ...address, cli: stack.cli, restart: () => restart(stack) };
  })();
  return started;
}
