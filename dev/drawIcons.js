// Draws the app's icons and splash from the mark. Run `node dev/drawIcons.js` after changing it.
import { launchChromium } from './chromium.js';
import { cleanUp, inRoot } from './shell.js';

const BARS = `<g fill="#0A0A0F"><rect x="10" y="10" width="8" height="19" rx="2.5"/>
  <rect x="20" y="19" width="8" height="19" rx="2.5"/><rect x="30" y="13" width="8" height="11" rx="2.5"/></g>`;
const tile = (radius) => `<rect width="48" height="48" rx="${radius}" fill="#F67011"/>`;

const PICTURES = {
  icon: { size: 1024, box: '0 0 48 48', shapes: tile(0) + BARS },
  // Android may crop all but the middle two thirds.
  'adaptive-icon': { size: 1024, box: '-12 -12 72 72', shapes: BARS },
  splash: { size: 512, box: '0 0 48 48', shapes: tile(12) + BARS },
  favicon: { size: 96, box: '0 0 48 48', shapes: tile(12) + BARS },
};

const page = await (await launchChromium()).newPage();
for (const [name, { size, box, shapes }] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0"><svg viewBox="${box}" style="display:block">${shapes}</svg>`);
  await page.screenshot({ path: inRoot('assets', `${name}.png`), omitBackground: name !== 'icon' });
}
await cleanUp();
