import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:http';
import serveFiles from 'serve-handler';
import { fingerprint, inRoot, onExit, run } from './shell.js';

const APP_SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'features', 'gateways', 'public', 'store', 'utils'],
  ...['supabase/functions/_shared', 'dev/stand-ins', 'global.css', 'package-lock.json', 'app.config.js'],
  ...['babel.config.js', 'metro.config.cjs', 'tailwind.config.cjs'],
];

/** Keeps Expo from asking the internet for anything, so that it also starts with none. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** The settings that point the app at a local stack, whatever .env says. */
export const settingsFor = (stack) => ({
  ...QUIET_EXPO,
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: stack.url,
  EXPO_PUBLIC_SUPABASE_KEY: stack.key,
  GATEBOARD_STAND_INS: '1',
});

/** Serves a web export on loopback, and gives its address. */
async function serveExport(folder, port) {
  const options = { public: inRoot(folder), rewrites: [{ source: '**', destination: '/index.html' }], etag: true };
  const server = createServer((call, answer) => serveFiles(call, answer, options)).listen(port, '127.0.0.1');
  await once(server, 'listening');
  onExit(() => server.close());
  return `http://127.0.0.1:${port}`;
}

/** Serves an optimised web build of the app for this stack. It is built again only after a change. */
export async function serveApp(stack) {
  const folder = '.local/web';
  const stamp = inRoot(folder, '.built-from');
  const source = fingerprint(APP_SOURCES, stack.url + stack.key);
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== source) {
    console.log('Building the web app…');
    await run('expo', ['export', '--platform', 'web', '--output-dir', folder], {
      env: settingsFor(stack),
      quiet: true,
    });
    writeFileSync(stamp, source);
  }
  return serveExport(folder, stack.port + 10);
}
