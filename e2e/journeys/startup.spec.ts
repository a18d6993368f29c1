import type { Response } from '@playwright/test';

import { expect, test } from '@/e2e/support/browserTest';

const MAX_FIRST_SCREEN_BYTES = 500_000;

test('the first Shop screen downloads one page and the small photos in view', async ({ page, testApi, openApp }) => {
  // Drawing a view is slow, so each vehicle's four uploads repeat the view that its card shows.
  await testApi.listDemoVehicles(8, Array(4).fill('side'));
  const responses: Response[] = [];
  page.on('response', (response) => response.url().startsWith(testApi.url) && responses.push(response));

  await openApp('shop');
  await expect(page.getByText('8 vehicles · free delivery')).toBeVisible();
  await page.waitForFunction(() => {
    const photos = [...document.images].filter((image) => image.src.includes('/media/'));
    return photos.length > 0 && photos.every((photo) => photo.naturalWidth > 0);
  });

  const urls = responses.map((response) => new URL(response.url()));
  const bodies = await Promise.all(responses.map((response) => response.body()));
  expect(urls.filter((url) => url.search !== '?size=small').map((url) => url.pathname)).toEqual(['/vehicles']);
  expect(Buffer.concat(bodies).length).toBeLessThan(MAX_FIRST_SCREEN_BYTES);
});
