import build from './build.js';
import lint from './lint.js';
import testDb from './testDb.js';
import testE2e from './testE2e.js';
import testUnit from './testUnit.js';

export default async function test() {
  for (const step of [lint, testUnit, testDb, testE2e, build]) {
    const began = Date.now();
    await step();
    console.log(`✔ ${step.name} took ${Math.round((Date.now() - began) / 1000)} s\n`);
  }
}
