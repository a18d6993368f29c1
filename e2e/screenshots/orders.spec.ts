import type { Page } from '@playwright/test';
import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { DECLINED_CARD_NUMBER, setPaymentBehavior } from '@/e2e/factories/financing';
import { completePaperwork, createAcceptedOffer, createPricedOffer } from '@/e2e/factories/offers';
import {
  createDeliveredOrder,
  createPaidOrder,
  createUnpaidOrder,
  deliverOrder,
  payDeposit,
  postBuyerAction,
  postStaffAction,
  scheduleOrder,
} from '@/e2e/factories/orders';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import { type TestApi, uploadTestPhoto } from '@/e2e/support/testApi';

async function arrangeStore(testApi: TestApi, vehicleCount: number) {
  const vehicles: { id: string }[] = await testApi.listDemoVehicles(vehicleCount);
  const vehicleIds = vehicles.map((vehicle) => vehicle.id);
  return { rider: await testApi.signIn(), staff: await testApi.signInAsStaff(), vehicleIds };
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('an order from payment to title', async ({ page, testApi, openApp, capture }) => {
  const { rider, staff, vehicleIds } = await arrangeStore(testApi, 1);
  const trade = await createAcceptedOffer(rider, staff, { kind: 'trade', offer_cents: 300_000 });
  const order = await createUnpaidOrder(rider, staff, { vehicleId: vehicleIds[0], tradeOfferId: trade.id });
  async function captureOrder(name: string) {
    await openApp(`orders/${order.id}`, { user: rider });
    await expect(page.getByText(`Order ${order.number}`)).toBeVisible();
    await capture(name);
  }

  await expect(payDeposit(rider, order, DECLINED_CARD_NUMBER)).rejects.toThrow('card_declined');
  await captureOrder('order-card-declined');

  const paidOrder = await payDeposit(rider, order);
  await captureOrder('order-balance-due');
  await press(page, /Documents/);
  await capture('order-documents-empty');

  await completePaperwork(rider, trade);
  await scheduleOrder(staff, paidOrder);
  const key = await uploadTestPhoto(staff, 'document');
  await postStaffAction(staff, order, 'documents', { key, title: 'Temporary tag' });
  await captureOrder('order-scheduled');
  await scrollToText(page, 'Cancel order');
  await capture('order-payments');
  await press(page, 'Cancel order');
  await capture('order-cancel-dialog');
  await openApp(`orders/${order.id}/documents`, { user: rider });
  await expect(page.getByText('Temporary tag')).toBeVisible();
  await capture('order-documents');

  await deliverOrder(staff, order);
  await captureOrder('order-delivered');
  await press(page, 'Request refund');
  await fillFields(page, { 'Odometer (miles)': '8,294' });
  await capture('order-refund-form');

  await postStaffAction(staff, order, 'title-sent', { note: 'USPS 9400 1000 0000 0000' });
  await testApi.backdateRow('orders', order.id, 8 * secondsInDay);
  await captureOrder('order-title-sent');
});

test('orders that end early, and the list', async ({ page, testApi, openApp, capture }) => {
  const { rider, staff, vehicleIds } = await arrangeStore(testApi, 4);
  await openApp('orders', { user: rider });
  await expect(page.getByText('No orders or offers yet')).toBeVisible();
  await capture('orders-empty');
  await createPricedOffer(rider, staff);

  const expired = await createUnpaidOrder(rider, staff, { vehicleId: vehicleIds[0] });
  await testApi.backdateRow('orders', expired.id, secondsInHour);
  const cancelled = await scheduleOrder(staff, await createPaidOrder(rider, staff, { vehicleId: vehicleIds[1] }));
  await postStaffAction(staff, cancelled, 'cancel', { note: 'It was damaged on the way to our warehouse.' });
  const returned = await createDeliveredOrder(rider, staff, { vehicleId: vehicleIds[2] });
  await postBuyerAction(rider, returned, 'request-refund', { reading: 8_294 });
  await setPaymentBehavior(testApi, 'timeout_after_payment');
  const confirming = await createPaidOrder(rider, staff, { vehicleId: vehicleIds[3] });
  await setPaymentBehavior(testApi, 'normal');

  for (const [name, order] of Object.entries({ expired, cancelled, returned, confirming })) {
    await openApp(`orders/${order.id}`, { user: rider });
    await expect(page.getByText(`Order ${order.number}`)).toBeVisible();
    await capture(`order-${name}`);
  }
  await openApp('orders', { user: rider });
  await expect(page.getByText('Payment pending')).toBeVisible();
  await capture('orders');
});

test('staff orders', async ({ page, testApi, openApp, capture }) => {
  const { rider, staff, vehicleIds } = await arrangeStore(testApi, 3);
  const overdue = await createPaidOrder(rider, staff, { vehicleId: vehicleIds[0] });
  await testApi.backdateRow('orders', overdue.id, 8 * secondsInDay);
  const trade = await createAcceptedOffer(rider, staff, { kind: 'trade', lien_payoff_cents: 450_000 });
  await completePaperwork(rider, trade);
  const options = { vehicleId: vehicleIds[1], tradeOfferId: trade.id };
  const scheduled = await scheduleOrder(staff, await createPaidOrder(rider, staff, options));
  const returned = await createDeliveredOrder(rider, staff, { vehicleId: vehicleIds[2] });
  await postBuyerAction(rider, returned, 'request-refund', { reading: 8_294, note: 'The seat is too tall for me.' });
  async function captureOrder(order: { id: string }, name: string) {
    await openApp(`staff/orders/${order.id}`, { user: staff });
    await expect(page.getByText('History')).toBeAttached();
    await capture(name);
  }

  await openApp('staff/orders', { user: staff });
  await expect(page.getByText('Balance overdue')).toBeVisible();
  await capture('staff-orders');

  await captureOrder(overdue, 'staff-order-overdue');
  await press(page, 'Record balance received');
  await capture('staff-order-payment');

  await captureOrder(scheduled, 'staff-order-scheduled');
  await scrollToText(page, 'Documents');
  await capture('staff-order-history');
  await press(page, 'Record delivery');
  await capture('staff-order-delivery');

  await captureOrder(returned, 'staff-order-refund');
  await press(page, 'Complete refund');
  await capture('staff-order-complete-refund');
  await press(page, 'Back');
  await press(page, 'Reject refund');
  await capture('staff-order-reject-refund');
  await press(page, 'Back');
  await press(page, 'Attach a document');
  await capture('staff-order-attach');
});
