import { act, screen } from '@testing-library/react-native';

import { createAcceptedOffer } from '@/e2e/factories/offers';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { enterCard, openTradeStep, placeOrder } from '@/e2e/support/checkoutSteps';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';

test('check 6: a $3,000 trade on a $10,000 vehicle leaves $7,000 due, with no fees or delivery charge', async () => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  await createAcceptedOffer(rider, staff, { kind: 'trade', offer_cents: 300_000 });
  await openTradeStep(rider, await createListedVehicle(staff, { price_cents: 1_000_000 }));

  await press(/2019 Yamaha MT-07/, 'radio');
  await enterCard();

  expect(screen.getByLabelText('Fees: $0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery: $0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount due: $7,000')).toBeOnTheScreen();
});

test('check 8: of two buyers who confirm, one gets the order and the other is told it was just reserved', async () => {
  const staff = await testApi.signInAsStaff();
  const [firstBuyer, secondBuyer] = [await testApi.signIn('first@example.com'), await testApi.signIn()];
  const vehicle = await createListedVehicle(staff);
  await openTradeStep(secondBuyer, vehicle);
  await enterCard();

  const order = await createUnpaidOrder(firstBuyer, staff, { vehicleId: vehicle.id });
  await placeOrder();

  expect(await screen.findByText('Just reserved by another buyer')).toBeOnTheScreen();
  expect((await staff.client.get('/staff/orders')).items).toEqual([expect.objectContaining({ id: order.id })]);
});

test('check 12: offline, checkout shows the cached vehicle and a disabled Confirm with a notice', async () => {
  const vehicle = await createListedVehicle(await testApi.signInAsStaff());
  const device = await renderApp({ path: `vehicles/${vehicle.id}`, user: await testApi.signIn() });
  await screen.findByText('2019 Yamaha MT-09');
  await act(() => device.setOffline(true));

  await press(/^Buy/);

  expect(await screen.findByRole('button', { name: 'Confirm order' })).toBeDisabled();
  expect(screen.getByText('2019 Yamaha MT-09')).toBeOnTheScreen();
  expect(screen.getByText('$8,500 · 8,200 mi')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
