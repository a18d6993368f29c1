import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { BrowserOptions } from './e2e/support/browserTest';

const chromiumPath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig<BrowserOptions>({
  globalSetup: './e2e/support/servePreview.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'America/Chicago',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { deviceScaleFactor: 1 } },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'screenshots-narrow', testDir: 'e2e/screenshots', use: { viewport: { width: 320, height: 568 } } },
    { name: 'screenshots-large-text', testDir: 'e2e/screenshots', use: { fontScale: 2 } },
  ],
});
