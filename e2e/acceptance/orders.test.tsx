import { screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { createDeliveredOrder } from '@/e2e/factories/orders';
import { renderApp, testApi } from '@/e2e/support/renderApp';

async function openOrderDeliveredDaysAgo(dayCount: number) {
  const rider = await testApi.signIn();
  const order = await createDeliveredOrder(rider, await testApi.signInAsStaff());
  await testApi.backdateRow('orders', order.id, dayCount * secondsInDay);
  await renderApp({ path: `orders/${order.id}`, user: rider });
  await screen.findByText('Money-back guarantee');
}

test('check 9: an order delivered 8 days ago has no refund button', async () => {
  await openOrderDeliveredDaysAgo(8);

  expect(screen.getByText(/^Ended /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /refund/i })).toBeNull();
});

test('an order delivered 6 days ago has the refund button', async () => {
  await openOrderDeliveredDaysAgo(6);

  expect(screen.getByText('Last day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request refund' })).toBeEnabled();
});
