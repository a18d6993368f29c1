import { screen, userEvent } from '@testing-library/react-native';

import { createPublishedContent, DIY_BODY, signInFollowingTopics } from '@/e2e/factories/content';
import { renderApp, testApi } from '@/e2e/support/renderApp';

test('check 10: a user who follows only DIY sees only DIY-tagged items', async () => {
  const staff = await testApi.signInAsStaff();
  await createPublishedContent(staff, { title: 'Chain care', topics: [], body: DIY_BODY });
  await createPublishedContent(staff, { title: 'Tools worth buying', topics: ['gear', 'diy'] });
  await createPublishedContent(staff, { title: 'Packing for a week', topics: ['touring'] });
  await renderApp({ user: await signInFollowingTopics(testApi, ['diy']) });

  await userEvent.press(await screen.findByLabelText('Learn'));

  expect(await screen.findByText('Chain care')).toBeOnTheScreen();
  expect(screen.getByText('Tools worth buying')).toBeOnTheScreen();
  expect(screen.queryByText('Packing for a week')).toBeNull();
});
