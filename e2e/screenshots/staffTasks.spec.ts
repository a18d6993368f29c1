import type { Page, Route } from '@playwright/test';

import { createLoan } from '@/e2e/factories/financing';
import { createInspectingOffer, createSubmittedOffer, runStaffAction } from '@/e2e/factories/offers';
import { createPaidOrder, postStaffAction } from '@/e2e/factories/orders';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import { PORTRAIT_PHOTO_PATH, type TestUser, uploadTestPhoto } from '@/e2e/support/testApi';

const LONG_NAME = { make: 'Harley-Davidson', model: 'CVO Road Glide Limited Anniversary Edition', mileage: 128_450 };
const LONG_EMAIL = 'maximiliana.featherstonehaugh@mountain-laurel-riders.example.com';
const LIEN = { lien_payoff_cents: 10_125_050, lienholder_name: 'Pennsylvania State Employees Credit Union' };

function uploadPortraitPhotos(user: TestUser, purpose: string, photoCount: number) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadTestPhoto(user, purpose, PORTRAIT_PHOTO_PATH)));
}

async function createExpensiveVehicle(staff: TestUser) {
  const photoKeys = await uploadPortraitPhotos(staff, 'vehicle_photo', 1);
  return createListedVehicle(staff, { ...LONG_NAME, price_cents: 12_500_000, photo_keys: photoKeys });
}

/** Waits for the toast, which would otherwise cover the next capture. */
async function waitForToastToClose(page: Page, message: string) {
  await expect(page.getByText(message, { exact: true })).toBeVisible();
  await expect(page.getByText(message, { exact: true })).toBeHidden();
}

test('pricing, inspecting and paying for an expensive vehicle', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(LONG_EMAIL), testApi.signInAsStaff()]);
  const details = { ...LONG_NAME, ...LIEN, photo_keys: await uploadPortraitPhotos(rider, 'offer_photo', 4) };
  await createInspectingOffer(rider, staff, { ...details, offer_cents: 12_500_000 });
  await createSubmittedOffer(rider, {
    ...details,
    vin: 'HD1CVO12345',
    vin_format: 'off_road_or_imported',
    photo_keys: await uploadPortraitPhotos(rider, 'offer_photo', 4),
  });

  await openApp('staff', { user: staff });
  await expect(page.getByText('Price an offer')).toBeVisible();
  await capture('task-queue');
  await press(page, /Price an offer/);
  await fillFields(page, { 'Offer amount': '$125,000' });
  await capture('task-price');
  await page.getByText('Known damage').scrollIntoViewIfNeeded();
  await capture('task-price-facts');
  await fillFields(page, { 'Offer amount': '' });
  await press(page, /^2019 Harley-Davidson/);
  await capture('task-offer');
  await press(page, 'Make no offer');
  await capture('task-refuse');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, /Inspect, pay/);
  await page.getByText('Message the seller').scrollIntoViewIfNeeded();
  await capture('task-offer-seller');
  await press(page, 'Pass inspection');
  await press(page, 'Pass and pay');
  await expect(page.getByText('Ready to list')).toBeAttached();
  await press(page, 'Back');
  await press(page, /Pay off/);
  await capture('task-lien-payoff');

  await openApp('staff/offers?queue=all', { user: staff });
  await expect(page.getByText('Check VIN')).toBeVisible();
  await capture('task-offers');
});

test('taking an expensive order from its balance to its title', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(LONG_EMAIL), testApi.signInAsStaff()]);
  const vehicle = await createExpensiveVehicle(staff);
  const order = await createPaidOrder(rider, staff, { vehicleId: vehicle.id });

  await openApp(`staff/orders/${order.id}`, { user: staff });
  await expect(page.getByText('Message the buyer')).toBeAttached();
  await capture('task-order');
  await page.getByText('Message the buyer').evaluate((element) => element.scrollIntoView());
  await capture('task-order-buyer');
  await press(page, 'Extend balance deadline');
  await capture('task-extend-balance');
  await press(page, 'Back');
  await press(page, 'Cancel order');
  await capture('task-cancel');

  await postStaffAction(staff, order, 'payments', { kind: 'bank_transfer', amount_cents: order.balance_cents });
  await postStaffAction(staff, order, 'start-paperwork');
  await openApp('staff', { user: staff });
  await press(page, /Schedule delivery/);
  await capture('task-schedule');
  await press(page, 'Set delivery date');
  await waitForToastToClose(page, 'Delivery scheduled');
  await press(page, /Deliver a vehicle/);
  await fillFields(page, { 'Odometer (miles)': '128,460' });
  await capture('task-deliver');
  await press(page, 'Record delivery');
  await press(page, 'Confirm');
  await waitForToastToClose(page, 'Delivery recorded');
  await press(page, /Send the title/);
  await capture('task-send-title');

  await openApp('staff/ledger', { user: staff });
  await expect(page.getByText('+$124,500.00')).toBeVisible();
  await capture('task-ledger');
  await openApp(`staff/vehicles/${vehicle.id}`, { user: staff });
  await expect(page.getByText('Sold')).toBeVisible();
  await capture('task-sold-vehicle');
});

test('deciding an expensive loan', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(LONG_EMAIL), testApi.signInAsStaff()]);
  const { order } = await createLoan(rider, staff, (await createExpensiveVehicle(staff)).id);

  await openApp(`staff/orders/${order.id}`, { user: staff });
  await expect(page.getByText('Waiting on the lender')).toBeVisible();
  await capture('task-order-loan');
  await press(page, 'Record loan decision');
  await capture('task-loan');
});

test('a task that is loading, failing or already done', async ({ page, context, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const offer = await createSubmittedOffer(rider);
  const offerUrl = `${testApi.url}/staff/offers/${offer.id}`;
  await openApp('staff', { user: staff });

  const requestedRoute = new Promise<Route>((resolve) => void page.route(offerUrl, resolve));
  await press(page, /Price an offer/);
  await capture('task-loading');
  await page.route(offerUrl, (route) => route.abort());
  await (await requestedRoute).abort();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('task-error');

  await runStaffAction(staff, offer, 'price', { offer_cents: 400_000 });
  await page.unrouteAll();
  // Coming back online refetches the offer.
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(page.getByText('This task is no longer open')).toBeVisible();
  await capture('task-unavailable');
});

test('a deposit that the bank refused', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const offer = await runStaffAction(staff, await createInspectingOffer(rider, staff), 'pass-inspection');
  // The server sends a deposit only on a business day, so the reply is edited.
  const payouts = offer.payouts.map((payout) => ({ ...payout, status: 'failed' }));
  await page.route(`${testApi.url}/staff/offers/${offer.id}`, (route) =>
    route.fulfill({ json: { ...offer, payouts } }),
  );

  await openApp(`staff/offers/${offer.id}`, { user: staff });

  await expect(page.getByText(/We asked the seller for another account/)).toBeVisible();
  await capture('task-deposit-failed');
});
