import { screen } from '@testing-library/react-native';

import { sendMessage } from '@/e2e/factories/messages';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';

test('shows no bell to a guest', async () => {
  await renderApp();

  await screen.findByText('No vehicles for sale yet');

  expect(screen.queryByRole('button', { name: /^Notifications/ })).toBeNull();
});

test('marking all as read clears the count on the bell', async () => {
  const rider = await testApi.signIn();
  const staff = await testApi.signInAsStaff();
  await sendMessage(staff, (await createUnpaidOrder(rider, staff)).id, 'We can deliver on Friday.');
  await renderApp({ user: rider });
  await press(/^Notifications, \d unread$/);

  await press('Mark all as read');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
