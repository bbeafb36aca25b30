import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findOnPath, onExit, run } from './shell.js';

const PLACE = { locale: 'en-US', timezoneId: 'America/New_York' };
export const PHONE = { ...PLACE, viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { ...PLACE, viewport: { width: 1440, height: 900 } };

const installedChromium = () => process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser');

const UNUSED_FEATURES = [
  // The address bar's own pages, which each new context would otherwise load.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
  // This list takes the place of Playwright's, so it also has what Playwright needs off.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];

export const launchOptions = () => ({
  executablePath: installedChromium(),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNUSED_FEATURES}`],
});

export async function installChromium() {
  if (installedChromium() || existsSync(chromium.executablePath())) return;
  if (process.getuid?.() === 0 && findOnPath('apt-get')) {
    await run('apt-get', ['update', '-qq']);
    await run('apt-get', ['install', '-y', '-qq', 'chromium'], { env: { DEBIAN_FRONTEND: 'noninteractive' } });
  } else {
    await run('playwright', ['install', 'chromium']);
  }
}

export async function launchChromium() {
  await installChromium();
  const browser = await chromium.launch(launchOptions());
  onExit(() => browser.close());
  return browser;
}
