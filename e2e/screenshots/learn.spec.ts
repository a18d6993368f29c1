import type { Page } from '@playwright/test';

import type { PageContentSummary } from '@/api/generated/endpoints';
import { createDraftContent, signInFollowingTopics } from '@/e2e/factories/content';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import type { TestApi } from '@/e2e/support/testApi';

/** Publishes the demo content, and returns a function that finds an item's id by part of its title. */
async function publishDemoContent(testApi: TestApi) {
  await testApi.client.post('/dev/demo-content');
  const { items }: PageContentSummary = await testApi.client.get('/content');
  return (titlePart: string) => items.find((item) => item.title.includes(titlePart))?.id;
}

function scrollToTop(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('feed without items, loading and failing', async ({ page, testApi, openApp, capture }) => {
  await openApp('learn');
  await expect(page.getByText('Pick topics')).toBeVisible();
  await capture('learn-no-topics');

  const user = await signInFollowingTopics(testApi, ['diy']);
  await openApp('learn', { user });
  await expect(page.getByText('Nothing in your topics yet')).toBeVisible();
  await capture('learn-empty');

  await page.route(`${testApi.url}/content?*`, () => {});
  await openApp('learn', { user });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('learn-loading');

  await page.route(`${testApi.url}/content?*`, (route) => route.abort());
  await openApp('learn', { user });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('learn-error');
});

test('reading the demo content', async ({ page, testApi, openApp, capture }) => {
  const findId = await publishDemoContent(testApi);
  await openApp('learn', { user: await signInFollowingTopics(testApi, ['diy', 'touring', 'off_road']) });
  await expect(page.getByText('Clean and adjust your chain')).toBeVisible();
  await capture('learn');

  await press(page, /Read a mountain corner/);
  await expect(page.getByText('In this video')).toBeVisible();
  await capture('learn-video');
  await press(page, 'Play video');
  await capture('learn-video-playing');

  await openApp(`content/${findId('Pack for a week')}`);
  await expect(page.getByText('Find your limit')).toBeVisible();
  await capture('learn-article');
  await scrollToTop(page, 'Load low and central');
  await capture('learn-article-body');

  await openApp(`content/${findId('your chain')}`);
  await expect(page.getByText('45 minutes')).toBeVisible();
  await capture('learn-diy');
  await press(page, '3. Clean and dry', 'checkbox');
  await scrollToTop(page, '3. Clean and dry');
  await capture('learn-diy-steps');

  await openApp(`content/${findId('Five surfaces')}`);
  await press(page, 'Next slide');
  await capture('learn-slideshow');

  await openApp(`content/${findId('pre-ride check')}`);
  await expect(page.getByText('In words')).toBeVisible();
  await capture('learn-infographic');

  await openApp(`content/${findId('street situations')}`);
  await press(page, /Make eye contact/);
  await capture('learn-quiz');
  for (const answer of [/Both brakes/, /Just after/, /Leave more room/]) {
    await press(page, 'Next question');
    await expect(page.getByText(/^Question \d of 4$/)).toBeInViewport();
    await press(page, answer);
  }
  await press(page, 'See your score');
  await capture('learn-quiz-score');

  await page.goto(`${testApi.url}/share/content/${findId('helmet')}`);
  await capture('share-page');
  await page.goto(`${testApi.url}/share/content/unknown`);
  await capture('share-page-unavailable');
});

test('staff content', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  await publishDemoContent(testApi);
  await createDraftContent(staff, { title: 'Getting your bike ready for a winter in storage', cover_key: null });
  await openApp('staff/content', { user: staff });
  await expect(page.getByText('Clean and adjust your chain')).toBeVisible();
  await capture('staff-content');

  await press(page, /Clean and adjust your chain/);
  await expect(page.getByText('Cover picture')).toBeVisible();
  await capture('staff-content-edit');
  await scrollToTop(page, 'Step 4');
  await capture('staff-content-steps');
  await press(page, 'Preview', 'radio');
  await capture('staff-content-preview');
  await press(page, 'Back');

  await press(page, /bad used bike/);
  await scrollToTop(page, 'Questions');
  await capture('staff-content-quiz');
  await press(page, 'Back');

  await press(page, /buy a helmet/);
  await scrollToTop(page, '4. Heading');
  await capture('staff-content-article');
  await press(page, 'Unpublish');
  await capture('staff-content-unpublish');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await press(page, 'New item');
  await capture('staff-content-formats');
  await press(page, 'Video');
  await fillFields(page, { Title: 'Slow-speed turns' });
  await press(page, 'Publish');
  await expect(page.getByText('Check the fields marked in red.')).toBeVisible();
  await capture('staff-content-incomplete');
  await fillFields(page, { 'Video address': 'https://www.youtube.com/watch?v=abc123' });
  await press(page, 'Save draft');
  await page.getByText(/address of a web page/).scrollIntoViewIfNeeded();
  await capture('staff-content-video-error');
});
