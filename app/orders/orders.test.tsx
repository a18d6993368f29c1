import { act, screen } from '@testing-library/react-native';

import { DECLINED_CARD_NUMBER, setPaymentBehavior } from '@/e2e/factories/financing';
import { createPricedOffer } from '@/e2e/factories/offers';
import {
  createDeliveredOrder,
  createPaidOrder,
  createUnpaidOrder,
  payDeposit,
  postStaffAction,
} from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;

beforeEach(async () => {
  rider = await testApi.signIn();
  staff = await testApi.signInAsStaff();
});

afterEach(() => setPaymentBehavior(testApi, 'normal'));

function openOrder(order: { id: string }) {
  return renderApp({ path: `orders/${order.id}`, user: rider });
}

test('one list shows orders and offers with their states', async () => {
  await createPaidOrder(rider, staff);
  await createPricedOffer(rider, staff);
  await renderApp({ path: 'orders', user: rider });

  expect(await screen.findByRole('button', { name: /MT-09.*Deposit paid/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /MT-07.*Offer ready/ })).toBeOnTheScreen();
});

test('a paid deposit leads to the transfer instructions with the order’s reference', async () => {
  const order = await createPaidOrder(rider, staff);
  await openOrder(order);

  expect(await screen.findByText(/^Send \$8,000 by /)).toBeOnTheScreen();
  expect(screen.getByText(/Routing number 110000000/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Reference: ${order.number}`)).toBeOnTheScreen();
});

test('the buyer pays with another card after a decline', async () => {
  const order = await createUnpaidOrder(rider, staff);
  await expect(payDeposit(rider, order, DECLINED_CARD_NUMBER)).rejects.toThrow('card_declined');
  await openOrder(order);
  await screen.findByText(/^Your card was declined/);

  await press('Pay deposit by card');
  await fillField('Card number', '4242424242424242');
  await fillField('Expiry date', '1235');
  await fillField('Security code', '123');
  await press('Pay $500');
  await press('Charge my card');

  expect(await screen.findByText(/^Send \$8,000 by /)).toBeOnTheScreen();
});

test('a deposit of unknown outcome offers no second payment', async () => {
  await setPaymentBehavior(testApi, 'timeout_after_payment');
  await openOrder(await createPaidOrder(rider, staff));

  expect(await screen.findByText("We're confirming your payment")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
});

test('cancelling states the refund first, then shows it sent', async () => {
  await openOrder(await createPaidOrder(rider, staff));

  await press('Cancel order');
  expect(await screen.findByText(/We'll send back \$500/)).toBeOnTheScreen();
  await press('Yes, cancel it');

  expect(await screen.findByLabelText(/^Refund to card.*−\$500$/)).toBeOnTheScreen();
});

test('cancelling is disabled while offline', async () => {
  const device = await openOrder(await createPaidOrder(rider, staff));
  await screen.findByRole('button', { name: 'Cancel order' });

  await act(() => device.setOffline(true));

  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});

test('the bill of sale opens in the share sheet', async () => {
  const order = await createDeliveredOrder(rider, staff);
  const device = await openOrder(order);

  await press(/Documents/);
  await press('Open Bill of sale');

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${testApi.url}/orders/${order.id}/bill-of-sale`, mimeType: 'application/pdf' }),
  );
});

test('the guarantee shows the odometer reading at which it ends', async () => {
  await openOrder(await createDeliveredOrder(rider, staff));

  expect(await screen.findByText('8,460 mi')).toBeOnTheScreen();
});

test('a reading past the guarantee is refused beside its field', async () => {
  await renderApp({ path: `orders/${(await createDeliveredOrder(rider, staff)).id}/refund`, user: rider });

  await fillField('Odometer (miles)', '8,461 mi');

  expect(await screen.findByText(/^The guarantee covers up to 8,460 mi/)).toBeOnTheScreen();
});

test('the refund figures come before the request', async () => {
  await renderApp({ path: `orders/${(await createDeliveredOrder(rider, staff)).id}/refund`, user: rider });
  expect(await screen.findByLabelText('Back to card: $500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Back by bank transfer: $8,000')).toBeOnTheScreen();

  await fillField('Odometer (miles)', '8,300');
  await press('Request refund');
  await press('Yes, return it');

  expect(await screen.findByText("We're arranging your return")).toBeOnTheScreen();
});

test('the buyer confirms that the title arrived', async () => {
  const order = await createDeliveredOrder(rider, staff);
  await postStaffAction(staff, order, 'title-sent');
  await openOrder(order);

  await press('I have my title');
  await press('Yes, I have it');

  expect(await screen.findByLabelText(/^Title in your hands, done/)).toBeOnTheScreen();
});
