// Uses nothing but Node, because it runs before the packages are installed.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** A failure whose message says it all, so that no stack trace is printed. */
export class ScriptError extends Error {}

export const inRoot = (...parts) => path.join(import.meta.dirname, '..', ...parts);

const cleanUps = [];
let cleaning;

/** Runs when the command ends, however it ends. The last one added runs first. */
export const onExit = (step) => cleanUps.push(step);

export function cleanUp() {
  cleaning ??= (async () => {
    while (cleanUps.length) await Promise.resolve().then(cleanUps.pop()).catch(console.error);
  })();
  return cleaning;
}

export function findOnPath(...names) {
  const endings = process.platform === 'win32' ? ['.exe', '.cmd'] : [''];
  return process.env.PATH.split(path.delimiter)
    .flatMap((folder) => names.flatMap((name) => endings.map((ending) => path.join(folder, name + ending))))
    .find(existsSync);
}

/** Runs a program to its end. With `quiet` it gives what the program printed, and shows that only on failure. */
export function run(program, args, { env, quiet = false } = {}) {
  const child = spawn(program, args, {
    cwd: inRoot(),
    env: { ...process.env, PATH: inRoot('node_modules/.bin') + path.delimiter + process.env.PATH, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell: process.platform === 'win32',
  });
  onExit(() => child.kill());

  let printed = '';
  let complaints = '';
  child.stdout?.on('data', (text) => (printed += text));
  child.stderr?.on('data', (text) => (complaints += text));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) => {
      if (code === 0) resolve(printed);
      else reject(new ScriptError(`${printed}${complaints}\n"${program} ${args.join(' ')}" failed.`));
    });
  });
}

/** Every file at or below these paths, relative to the project's root. */
export function filesIn(paths) {
  return paths
    .filter((start) => existsSync(inRoot(start)))
    .flatMap((start) =>
      statSync(inRoot(start)).isFile()
        ? [start]
        : readdirSync(inRoot(start), { recursive: true }).map((file) => path.join(start, file)),
    )
    .filter((file) => statSync(inRoot(file)).isFile())
    .sort();
}

/** Changes whenever a file at or below these paths does, tests aside. */
export function fingerprint(paths, extra = '') {
  const hash = createHash('sha256').update(extra);
  for (const file of filesIn(paths)) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(inRoot(file)));
  }
  return hash.digest('hex');
}

/** Imports each script of a folder, in order of name. */
export function importFolder(folder) {
  const files = filesIn([folder]).filter(
    (file) => path.dirname(file) === path.normalize(folder) && file.endsWith('.js'),
  );
  return Promise.all(
    files.map(async (file) => ({ name: path.basename(file, '.js'), ...(await import(pathToFileURL(inRoot(file)))) })),
  );
}
