import { test as baseTest, expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { startApiProcess } from './apiProcess';
import { buildOnboardedStorage } from './onboardedStorage';
import { connectToTestApi, TEST_PHOTO_PATH, type TestApi, type TestUser } from './testApi';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const SETTLE_DELAY_MS = 600;
const STABLE_DOCUMENT_INTERVAL_MS = 100;
const AXE_OPTIONS: axe.RunOptions = {
  runOnly: { type: 'tag', values: ['wcag2a', 'wcag2aa'] },
  // Keyboard scrolling belongs to the browser preview, not to a phone.
  rules: { 'scrollable-region-focusable': { enabled: false } },
  resultTypes: ['violations'],
};

type OpenOptions = { user?: TestUser; isOnboarded?: boolean };

export type BrowserOptions = {
  /** The emulated text size setting of the phone; 2 is 200%. */
  fontScale: number;
};

type Fixtures = {
  /** The real API, emptied before each test. */
  testApi: TestApi;
  /** Launches the preview at a deep link path, on a device with empty storage. */
  openApp: (path: string, options?: OpenOptions) => Promise<void>;
  /** Writes `screenshots/<width>/<name>.png`, or `screenshots/large-text/<name>.png` when `fontScale` exceeds 1. */
  capture: (name: string) => Promise<void>;
};

export const test = baseTest.extend<BrowserOptions & Fixtures, { workerApi: TestApi }>({
  fontScale: [1, { option: true }],
  workerApi: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const apiProcess = await startApiProcess();
      await provide(connectToTestApi(apiProcess.url));
      await apiProcess.stop();
    },
    { scope: 'worker' },
  ],
  async testApi({ workerApi }, provide) {
    await workerApi.reset();
    await provide(workerApi);
  },
  async openApp({ page, testApi, fontScale }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(async (path, { user, isOnboarded = true } = {}) => {
      const storageEntries = [['api-url', testApi.url]];
      if (fontScale !== 1) storageEntries.push(['font-scale', String(fontScale)]);
      if (user) storageEntries.push(['session-token', user.token]);
      if (isOnboarded) storageEntries.push(buildOnboardedStorage());
      // Storage is written from a page of the same origin that does not start the app.
      await page.goto(`${process.env.PREVIEW_URL}/metadata.json`);
      await page.evaluate((entries) => {
        localStorage.clear();
        for (const [key, value] of entries) localStorage.setItem(key, value);
      }, storageEntries);
      await page.goto(`${process.env.PREVIEW_URL}/${path}`);
    });
    expect(uncaughtErrors).toEqual([]);
  },
  async capture({ page, fontScale }, provide) {
    const outputDirectory = `screenshots/${fontScale > 1 ? 'large-text' : page.viewportSize()?.width}`;
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility() || image.loading === 'lazy'),
      );
      await page.screenshot({ path: `${outputDirectory}/${name}.png`, animations: 'disabled' });
    });
  },
});

export { expect };

export function press(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

/** Answers the photo source dialog with files from the library. */
export async function choosePhotos(page: Page, paths = [TEST_PHOTO_PATH]) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await fileChooser).setFiles(paths);
}

export async function signInThroughScreens(page: Page, testApi: TestApi, email: string) {
  await fillFields(page, { Email: email });
  await press(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillFields(page, { 'Six-digit code': await testApi.readSignInCode(email) });
}

/** Waits until the document stops changing. Text that is fading in or out has too little contrast. */
async function waitForStableDocument(page: Page) {
  await page.evaluate(async (intervalMs) => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
    }
  }, STABLE_DOCUMENT_INTERVAL_MS);
}

export async function expectNoAccessibilityViolations(page: Page) {
  // The app has no frames, so axe runs in the page. `@axe-core/playwright` would open a new tab for each check.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  await waitForStableDocument(page);
  const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
  expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }))).toEqual([]);
}
