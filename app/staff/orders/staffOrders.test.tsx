import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Linking } from 'react-native';

import { createLoan } from '@/e2e/factories/financing';
import { completePaperwork, createAcceptedOffer } from '@/e2e/factories/offers';
import {
  createDeliveredOrder,
  createPaidOrder,
  postBuyerAction,
  postStaffAction,
  scheduleOrder,
} from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';
import { TEST_PHOTO } from '@/e2e/support/testDevice';
import { formatDate } from '@/utils/dates';

let rider: TestUser;
let staff: TestUser;

beforeEach(async () => {
  rider = await testApi.signIn();
  staff = await testApi.signInAsStaff();
});

function renderStaffOrder(order: { id: string }) {
  return renderApp({ path: `staff/orders/${order.id}`, user: staff });
}

test('staff find a closed order by its number', async () => {
  const order = await postBuyerAction(rider, await createPaidOrder(rider, staff), 'cancel');
  await renderApp({ path: 'staff/orders', user: staff });
  await screen.findByText('No open orders');

  await fillField('Search by order number', order.number.toLowerCase());

  expect(await screen.findByText(`${order.number} · Demo Rider`)).toBeOnTheScreen();
});

test('staff call the buyer from the order', async () => {
  await renderStaffOrder(await createPaidOrder(rider, staff));

  await press('Call Demo Rider');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:8285550142');
});

test('an order that waits for a loan decision leads to the loan', async () => {
  await renderStaffOrder((await createLoan(rider, staff)).order);

  await press('Record loan decision');

  expect(await screen.findByRole('button', { name: 'Record approval' })).toBeOnTheScreen();
});

test('the next step states the balance that is due', async () => {
  await renderStaffOrder(await createPaidOrder(rider, staff));

  expect(await screen.findByRole('heading', { name: '$8,000 by bank transfer' })).toBeOnTheScreen();
});

test('a partial transfer lowers the balance', async () => {
  await renderStaffOrder(await createPaidOrder(rider, staff));

  await press('Record balance received');
  await fillField('Amount received', '$3,000');
  await press('Record balance received');
  await press('Confirm');

  expect(await screen.findByLabelText('Balance: $5,000')).toBeOnTheScreen();
});

test('a transfer that a colleague recorded first is refused', async () => {
  const order = await createPaidOrder(rider, staff);
  await renderStaffOrder(order);
  await press('Record balance received');
  await fillField('Amount received', '3000');
  await postStaffAction(staff, order, 'payments', { kind: 'bank_transfer', amount_cents: 300_000 });

  await press('Record balance received');
  await press('Confirm');

  expect(await screen.findByText(/^Someone changed this order/)).toBeOnTheScreen();
});

test('staff change the delivery date', async () => {
  const deliveryDate = addDays(new Date(), 10);
  await renderStaffOrder(await scheduleOrder(staff, await createPaidOrder(rider, staff)));

  await press('Change delivery date');
  await fireEvent(await screen.findByLabelText('Delivery date'), 'change', deliveryDate);
  await press('Change delivery date');

  expect(await screen.findByText(`Arrives ${formatDate(deliveryDate)}`)).toBeOnTheScreen();
});

test('the extension form states the current deadline', async () => {
  await renderStaffOrder(await createPaidOrder(rider, staff));

  await press('Extend balance deadline');

  expect(await screen.findByText(/^The current deadline for \$8,000 is/)).toBeOnTheScreen();
});

test('the cancellation form states the refund', async () => {
  await renderStaffOrder(await createPaidOrder(rider, staff));

  await press('Cancel order');

  expect(await screen.findByLabelText('Total to send back: $500')).toBeOnTheScreen();
});

test('the delivery form leads to a failed trade-in inspection', async () => {
  const trade = await completePaperwork(rider, await createAcceptedOffer(rider, staff, { kind: 'trade' }));
  await renderStaffOrder(await scheduleOrder(staff, await createPaidOrder(rider, staff, { tradeOfferId: trade.id })));
  await press('Record delivery');
  await screen.findByLabelText('Odometer (miles)');

  await press('Report failed inspection');

  expect(await screen.findByLabelText('Reason for the buyer')).toBeOnTheScreen();
});

test('a refund is not rejected without a reason', async () => {
  const order = await createDeliveredOrder(rider, staff);
  await renderStaffOrder(await postBuyerAction(rider, order, 'request-refund', { reading: 8_300 }));

  await press('Reject refund');
  await screen.findByLabelText('Reason for the buyer');
  await press('Reject refund');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('staff attach a document', async () => {
  const device = await renderStaffOrder(await createPaidOrder(rider, staff));
  device.files.pick.mockResolvedValue(TEST_PHOTO);

  await press('Attach a document');
  await fillField('Document name', 'Temporary tag');
  await press('Choose a file');
  await screen.findByText(TEST_PHOTO.name);
  await press('Attach a document');

  expect(await screen.findByRole('button', { name: 'Remove Temporary tag' })).toBeOnTheScreen();
});
