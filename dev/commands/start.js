import { existsSync } from 'node:fs';
import { loadDemoOnce } from '../demo/load.js';
import { TEST_LOGINS } from '../demo/people.js';
import { QUIET_EXPO, settingsFor } from '../expo.js';
import { ScriptError, findOnPath, inRoot, run } from '../shell.js';
import { localStack } from '../stack/localStack.js';
import { watchMail } from '../stack/mail.js';
import { waitFor } from '../stack/waitFor.js';

const TWO_WAYS = `Gateboard needs a Supabase to talk to. Either:
  1. set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY (see .env.example) to use your own project, or
  2. set neither, and put the Supabase CLI on your PATH (https://supabase.com/docs/guides/cli) to run a local one.`;

async function printCodesAsSent() {
  const mailed = await watchMail();
  let printed = 0;
  setInterval(async () => {
    const codes = await mailed();
    for (const { email, code } of codes.slice(printed)) console.log(`Sign-in code for ${email}: ${code}`);
    printed = codes.length;
  }, 500);
}

async function startLocalStack() {
  console.log('Starting a local Supabase…');
  const stack = await localStack('dev', Number(process.env.GATEBOARD_STACK_PORT ?? 54321));
  const address = await stack.start();
  await stack.migrate();
  await stack.startServices(address, { live: true });
  await loadDemoOnce();
  await printCodesAsSent();
  return address;
}

/** Asks for the page and its script, so that "ready" means that the app opens at once. */
async function warmUp(url) {
  const read = (address) => fetch(address).then((answer) => answer.ok && answer.text());
  const page = await waitFor(() => read(url).catch(() => false), 'Expo to start', 300_000);
  const script = new URL(/<script src="([^"]+)"/.exec(page)[1].replaceAll('&amp;', '&'), url);
  await waitFor(() => read(script).catch(() => false), 'the app to bundle', 600_000);
}

export default async function start(args) {
  for (const file of ['.env.local', '.env']) if (existsSync(inRoot(file))) process.loadEnvFile(inRoot(file));
  const given = [process.env.EXPO_PUBLIC_SUPABASE_URL, process.env.EXPO_PUBLIC_SUPABASE_KEY].filter(Boolean).length;
  const local = given === 0 && findOnPath('supabase');
  if (!local && given < 2) throw new ScriptError(TWO_WAYS);

  const env = local ? settingsFor(await startLocalStack()) : QUIET_EXPO;
  const port = process.env.PORT ?? '8081';
  const url = `http://localhost:${port}`;
  // Expo would take the Edge Functions' index.ts files for a TypeScript project.
  const expo = run('expo', ['start', '--port', port, ...args], {
    env: { ...env, BROWSER: 'none', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
  const announce = warmUp(url).then(() => {
    console.log(`\nGateboard is ready at ${url}\n`);
    if (local) {
      console.log('Test logins. Each code is printed here as it is sent.');
      for (const [role, email] of Object.entries(TEST_LOGINS)) console.log(`  ${role.padEnd(9)} ${email}`);
    }
    return expo;
  });
  await Promise.race([expo, announce]);
}
