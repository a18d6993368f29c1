import { act, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { secondsInDay } from 'date-fns/constants';

import type { InventoryVehicle, OrderDetail } from '@/api/generated/endpoints';
import { CARD_ANSWERS, DECLINED_CARD_NUMBER, setPaymentBehavior } from '@/e2e/factories/financing';
import { createAcceptedOffer, createPricedOffer } from '@/e2e/factories/offers';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { createListedVehicle, generateVin } from '@/e2e/factories/vehicles';
import { enterCard, openTradeStep, placeOrder } from '@/e2e/support/checkoutSteps';
import { fillField, press, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;
let vehicle: InventoryVehicle;

beforeEach(async () => {
  [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  vehicle = await createListedVehicle(staff, { price_cents: 1_000_000 });
  await setPaymentBehavior(testApi, 'normal');
});

/** Waits for the order screen, and returns the rider's only order. */
async function findOpenedOrder(): Promise<OrderDetail> {
  await screen.findByText(/^Order KS-/);
  const { items } = await rider.client.get('/orders');
  expect(items).toHaveLength(1);
  return rider.client.get(`/orders/${items[0].id}`);
}

/** Lets the first POST to a matching URL reach the server, then fails it as a dropped connection would. */
function dropFirstReply(urlPattern: RegExp) {
  const getAdapter = axios.getAdapter;
  const spy = jest.spyOn(axios, 'getAdapter').mockImplementation((name) => async (request) => {
    const response = await getAdapter(name)(request);
    if (request.method !== 'post' || !urlPattern.test(request.url ?? '')) return response;
    spy.mockRestore();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  });
}

test('confirming charges the deposit and opens the order', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();

  await placeOrder();

  expect(await findOpenedOrder()).toMatchObject({ status: 'paid', balance_cents: 950_000, address: { state: 'NC' } });
});

test('confirming says that the order is placed', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();

  await placeOrder();

  expect(await screen.findByText("Order placed. It's reserved for you.")).toBeOnTheScreen();
});

test('going back keeps what was typed', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();

  await press('Back');
  expect(await screen.findByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
  await press('Back');
  await press('Back');
  expect(await screen.findByLabelText('City')).toHaveDisplayValue('Asheville');
});

test('closing a trade-in request returns to checkout with the address kept', async () => {
  await openTradeStep(rider, vehicle);
  await press(/Get a trade-in value/);
  await fillField('VIN', generateVin());
  await press('Continue');

  await press('Save and close');

  await screen.findByText('Trading something in?');
  await press('Back');
  expect(await screen.findByLabelText('City')).toHaveDisplayValue('Asheville');
});

test('another card pays for the order after a decline', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard({ 'Card number': DECLINED_CARD_NUMBER });
  await placeOrder();
  await screen.findByText(/Your card was declined/);

  await fillField('Card number', CARD_ANSWERS['Card number']);
  await press('Pay $500');
  await press('Charge my card');

  expect(await findOpenedOrder()).toMatchObject({ status: 'paid' });
});

test('a retry after a lost order reply continues with the same order', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();
  dropFirstReply(/^\/orders$/);
  await placeOrder();

  await press('Check again');

  expect(await findOpenedOrder()).toMatchObject({ status: 'paid' });
});

test('a retry after a lost deposit reply does not charge again', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();
  dropFirstReply(/deposit$/);
  await placeOrder();
  await screen.findByText(/you won't be charged twice/);

  await press('Pay $500');
  await press('Charge my card');

  expect((await findOpenedOrder()).payments).toEqual([expect.objectContaining({ amount_cents: 50_000 })]);
});

test('a payment of unknown outcome opens the order as being confirmed', async () => {
  await setPaymentBehavior(testApi, 'timeout_after_payment');
  await openTradeStep(rider, vehicle);
  await enterCard();

  await placeOrder();

  expect(await screen.findByText(/confirming your payment/i)).toBeOnTheScreen();
});

test('a changed price is shown before anything is ordered', async () => {
  await openTradeStep(rider, vehicle);
  await enterCard();
  await setVehiclePrice(staff, vehicle, 1_050_000);

  await placeOrder();

  expect(await screen.findByText(/changed from \$10,000 to \$10,500/)).toBeOnTheScreen();
  expect((await rider.client.get('/orders')).items).toEqual([]);
});

test('another unpaid order is linked from the review', async () => {
  const unpaidOrder = await createUnpaidOrder(rider, staff);
  await openTradeStep(rider, vehicle);
  await enterCard();
  await placeOrder();

  await press('View it');

  expect(await screen.findByText(`Order ${unpaidOrder.number}`)).toBeOnTheScreen();
});

test('losing the connection on the review disables Confirm', async () => {
  const device = await openTradeStep(rider, vehicle);
  await enterCard();

  await act(() => device.setOffline(true));

  expect(screen.getByRole('button', { name: 'Confirm and pay $500' })).toBeDisabled();
});

test('a trade-in worth more than the price needs no card', async () => {
  await createAcceptedOffer(rider, staff, { kind: 'trade', offer_cents: 1_200_000 });
  await openTradeStep(rider, vehicle);
  await press(/MT-07/, 'radio');
  await screen.findByText(/We pay you the other \$2,000 at delivery/);

  await press('Continue');
  await placeOrder();

  expect(await findOpenedOrder()).toMatchObject({ status: 'paid', trade_credit_cents: 1_000_000, payments: [] });
});

test('a trade-in offer that awaits an answer opens from the trade-in step', async () => {
  await createPricedOffer(rider, staff, { kind: 'trade' });
  await openTradeStep(rider, vehicle);

  await press(/MT-07.*Offer ready/);

  expect(await screen.findByRole('button', { name: 'Accept $4,000' })).toBeOnTheScreen();
});

test('the review leads back to the trade-in', async () => {
  await createAcceptedOffer(rider, staff, { kind: 'trade' });
  await openTradeStep(rider, vehicle);
  await press(/MT-07/, 'radio');
  await enterCard();

  await press('Edit trade-in');

  expect(await screen.findByText('Trading something in?')).toBeOnTheScreen();
});

test('negative equity is added to the amount due', async () => {
  await createAcceptedOffer(rider, staff, { kind: 'trade', offer_cents: 300_000, lien_payoff_cents: 450_000 });
  await openTradeStep(rider, vehicle);

  await press(/MT-07/, 'radio');

  expect(await screen.findByLabelText('Amount due: $11,500')).toBeOnTheScreen();
  expect(screen.getByText(/You owe \$1,500 more than your trade-in is worth/)).toBeOnTheScreen();
});

test('a trade-in that lapses before Confirm returns the buyer to the trade-in step', async () => {
  const trade = await createAcceptedOffer(rider, staff, { kind: 'trade' });
  await openTradeStep(rider, vehicle);
  await press(/MT-07/, 'radio');
  await enterCard();
  await testApi.backdateRow('offer_requests', trade.id, 15 * secondsInDay);

  await placeOrder();

  expect(await screen.findByText('Trading something in?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
