import { buildGpxTrack, writeGpxFile } from '@/e2e/factories/rideGuides';
import { expect, expectNoAccessibilityViolations, fillFields, press, test } from '@/e2e/support/browserTest';
import type { RoutePoints } from '@/utils/geo';

const RIDGE_ROAD: RoutePoints = [
  [
    [35.7, -82.6],
    [35.7, -82.3],
  ],
];

test('staff import a route, and a guest finds it by ZIP and exports it', async ({ page, testApi, openApp }) => {
  await openApp('staff/ride', { user: await testApi.signInAsStaff() });
  await press(page, 'Routes', 'tab');
  await press(page, 'Add a route');
  await fillFields(page, { Title: 'Ridge Road' });
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Import GPX');
  await (await fileChooser).setFiles(writeGpxFile(buildGpxTrack(RIDGE_ROAD)));
  await expect(page.getByText('17 mi long')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Publish');
  await expect(page.getByRole('button', { name: /Ridge Road.*Published/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await openApp('ride');
  await fillFields(page, { 'Or enter a ZIP code': '28801' });
  await expectNoAccessibilityViolations(page);
  await press(page, 'Search this ZIP');
  await press(page, 'Routes', 'tab');
  await press(page, 'Show map');
  await expect(page.getByText('7 mi away · 17 mi long')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Details');
  await expect(page.getByText('7 mi from 28801')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  const download = page.waitForEvent('download');
  await press(page, 'Export GPX');
  expect((await download).suggestedFilename()).toBe('Ridge-Road.gpx');
});
