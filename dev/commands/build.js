import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { QUIET_EXPO } from '../expo.js';
import { ScriptError, filesIn, inRoot, run } from '../shell.js';

const PLATFORMS = ['web', 'ios', 'android'];
const UNSHIPPED = /^\/?(dev|bench|__tests__)\//;

/** The source maps name every file that went into a bundle. They are read, and then left out of the release. */
function checkSources() {
  const maps = filesIn(['dist']).filter((file) => file.endsWith('.map'));
  for (const platform of PLATFORMS) {
    const sources = maps
      .filter((file) => file.split(path.sep).includes(platform))
      .flatMap((file) => JSON.parse(readFileSync(inRoot(file), 'utf8')).sources)
      .map((source) => source.replace(inRoot(), ''));
    if (!sources.some((source) => /^\/?app\/_layout\.jsx$/.test(source))) {
      throw new ScriptError(`The ${platform} bundle does not hold the app.`);
    }
    const strays = sources.filter((source) => UNSHIPPED.test(source));
    if (strays.length) throw new ScriptError(`The ${platform} bundle holds what must not ship: ${strays.join(', ')}`);
  }
  for (const file of maps) rmSync(inRoot(file));
}

export default async function build() {
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await run('expo', ['export', '--platform', 'all', '--source-maps', '--output-dir', 'dist', ...bytecode], {
    env: { ...QUIET_EXPO, GATEBOARD_STAND_INS: '' },
    quiet: true,
  });
  checkSources();
  console.log('Built web, iOS and Android into dist/.');
}
