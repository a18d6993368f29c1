import { screen } from '@testing-library/react-native';

import { press, renderApp, testApi } from '@/e2e/support/renderApp';

test.each([
  ['messages', 'Sign in to see your messages'],
  ['orders', 'Sign in to track your orders'],
  ['staff', 'Sign in to continue'],
])('prompts a guest at %s with "%s"', async (path, expectedHeading) => {
  await renderApp({ path });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('"Go back" leaves the refusal of a staff screen', async () => {
  await renderApp({ path: 'staff', user: await testApi.signIn() });

  await press('Go back');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
