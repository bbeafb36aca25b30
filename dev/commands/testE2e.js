import { existsSync } from 'node:fs';
import { installChromium } from '../chromium.js';
import { serveApp } from '../expo.js';
import { inRoot, run } from '../shell.js';
import { startTestStack } from '../stack/testStack.js';

/** An area is a folder of __tests__/e2e. Anything else goes to Playwright as it is. */
const asFilter = (word) => (existsSync(inRoot('__tests__/e2e', word, '/')) ? `e2e/${word}/` : word);

export default async function testE2e(args = []) {
  await installChromium();
  const webUrl = await serveApp(await startTestStack());
  await run('playwright', ['test', ...args.map(asFilter)], { env: { GATEBOARD_WEB_URL: webUrl } });
}
