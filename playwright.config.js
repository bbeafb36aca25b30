import { defineConfig } from '@playwright/test';
import { DESKTOP, PHONE, launchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: '.local/e2e-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.GATEBOARD_WEB_URL,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // Every test runs at phone size. The tag @desktop also runs it wide, and @desktop-only runs it only wide.
  projects: [
    { name: 'phone', use: PHONE, grepInvert: /@desktop-only/ },
    { name: 'desktop', use: DESKTOP, grep: /@desktop/ },
  ],
});
