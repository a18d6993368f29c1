import { createPublishedContent, DIY_BODY, QUIZ_BODY } from '@/e2e/factories/content';
import {
  choosePhotos,
  expect,
  expectNoAccessibilityViolations,
  fillFields,
  press,
  test,
} from '@/e2e/support/browserTest';

test('staff write and publish an article, and a guest reads it', async ({ page, testApi, openApp }) => {
  await openApp('staff/content', { user: await testApi.signInAsStaff() });
  await press(page, 'New item');
  await press(page, 'Article');
  await fillFields(page, { Title: 'Riding in the rain' });
  await press(page, 'Safety', 'checkbox');
  await press(page, 'Add a photo');
  const upload = page.waitForResponse((response) => response.status() === 201);
  await choosePhotos(page);
  await upload;
  await press(page, 'Add a section');
  await press(page, 'List');
  await fillFields(page, { 'List items': 'Slow down\nStay off painted lines' });
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeHidden();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Publish');
  await expect(page.getByText('Published for riders')).toBeVisible();

  await openApp('learn');
  await press(page, 'Browse all');
  await expect(page.getByText('Riding in the rain')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, /Riding in the rain/);

  await expect(page.getByText('Stay off painted lines')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a video plays after Play is pressed', async ({ page, testApi, openApp }) => {
  const item = await createPublishedContent(await testApi.signInAsStaff(), {
    body: { format: 'video', video_id: '/dev/videos/read_a_corner.mp4', transcript: '' },
  });
  await openApp(`content/${item.id}`);

  await press(page, 'Play video');

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

for (const body of [QUIZ_BODY, DIY_BODY]) {
  test(`a ${body.format} item has no accessibility violations`, async ({ page, testApi, openApp }) => {
    const item = await createPublishedContent(await testApi.signInAsStaff(), { body });

    await openApp(`content/${item.id}`);

    await expect(page.getByText(item.title)).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
}
