// The door for every npm script: it installs the packages if they are missing, then runs dev/commands/<name>.js.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { ScriptError, cleanUp, fingerprint, inRoot, run } from './shell.js';

async function installPackages() {
  const locked = existsSync(inRoot('package-lock.json'));
  const stamp = inRoot('node_modules/.installed-from');
  const wanted = () => fingerprint(['package-lock.json']);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted()) return;
  await run('npm', [locked ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund']);
  writeFileSync(stamp, wanted());
}

async function finish(exitCode) {
  await cleanUp();
  // Piped output is written in the background, and would be cut short by an exit at once.
  process.stdout.write('', () => process.exit(exitCode));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => finish(130));

try {
  const [command, ...args] = process.argv.slice(2);
  await installPackages();
  mkdirSync(inRoot('.local'), { recursive: true });
  await (await import(`./commands/${command}.js`)).default(args);
  await finish(0);
} catch (error) {
  console.error(error instanceof ScriptError ? error.message : error);
  await finish(1);
}
