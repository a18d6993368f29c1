import type { Page } from '@playwright/test';

import type { InventoryVehicle } from '@/api/generated/endpoints';
import {
  ADDRESS_ANSWERS,
  CARD_ANSWERS,
  createFinanceApplication,
  createLoan,
  DECLINED_CARD_NUMBER,
  declineLoan,
  INCOME_ANSWERS,
  setLenderMode,
} from '@/e2e/factories/financing';
import { createAcceptedOffer } from '@/e2e/factories/offers';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import type { TestApi } from '@/e2e/support/testApi';

async function arrangeShop(testApi: TestApi, vehicleCount = 1) {
  await testApi.listDemoVehicles(vehicleCount);
  const staff = await testApi.signInAsStaff();
  const { items } = await staff.client.get('/vehicles');
  const vehicle: InventoryVehicle = await staff.client.get(`/staff/vehicles/${items[0].id}`);
  return { staff, rider: await testApi.signIn(), vehicle, vehicles: items as InventoryVehicle[] };
}

async function openPaymentStep(page: Page) {
  await fillFields(page, ADDRESS_ANSWERS);
  await press(page, 'Continue');
  await expect(page.getByText('Trading something in?')).toBeVisible();
  await press(page, 'Continue');
}

async function placeOrder(page: Page) {
  await press(page, /^Confirm/);
  await press(page, 'Place order');
}

test('paying by card with a trade-in', async ({ page, testApi, openApp, capture }) => {
  const { staff, rider, vehicle } = await arrangeShop(testApi);
  const trade = { kind: 'trade', year: 2016, make: 'Yamaha' } as const;
  await createAcceptedOffer(rider, staff, { ...trade, model: 'R3', offer_cents: 300_000 });
  await createAcceptedOffer(rider, staff, { ...trade, model: 'FJR1300', offer_cents: 4_000_000 });
  await createAcceptedOffer(rider, staff, {
    ...trade,
    model: 'Bolt',
    offer_cents: 300_000,
    has_lien: true,
    lienholder_name: 'Example Bank',
    lien_payoff_cents: 450_000,
  });
  await openApp(`vehicles/${vehicle.id}/checkout`, { user: rider });
  await press(page, 'Continue');
  await capture('checkout-address-errors');
  await fillFields(page, ADDRESS_ANSWERS);
  await page.getByText('Where should we bring it?').scrollIntoViewIfNeeded();
  await capture('checkout-address');
  await press(page, 'Continue');
  await press(page, /Bolt/, 'radio');
  await capture('checkout-trade-negative-equity');
  await press(page, /FJR1300/, 'radio');
  await capture('checkout-trade-excess');
  await press(page, 'Continue');
  await capture('checkout-review-covered');
  await press(page, 'Edit trade-in');
  await press(page, /R3/, 'radio');
  await press(page, 'Continue');
  await fillFields(page, { ...CARD_ANSWERS, 'Card number': DECLINED_CARD_NUMBER });
  await capture('checkout-payment');
  await press(page, 'Continue');
  await capture('checkout-review');
  await press(page, /^Confirm/);
  await capture('checkout-confirm');
  await press(page, 'Place order');
  await expect(page.getByText(/Your card was declined/)).toBeVisible();
  await capture('checkout-card-declined');
});

test('interrupted checkouts', async ({ page, context, testApi, openApp, capture }) => {
  const { staff, rider, vehicle } = await arrangeShop(testApi);
  await openApp(`vehicles/${vehicle.id}`, { user: rider });
  await expect(page.getByText(/^VIN/)).toBeVisible();
  await context.setOffline(true);
  await press(page, /^Buy/);
  await capture('checkout-offline');
  await context.setOffline(false);

  await fillFields(page, ADDRESS_ANSWERS);
  await press(page, 'Continue');
  await capture('checkout-trade-empty');
  await press(page, 'Continue');
  await fillFields(page, CARD_ANSWERS);
  await press(page, 'Continue');
  await setVehiclePrice(staff, vehicle, vehicle.price_cents + 25_000);
  await placeOrder(page);
  await expect(page.getByText(/The amount due changed/)).toBeVisible();
  await capture('checkout-price-changed');

  await page.route(`${testApi.url}/orders`, (route) => route.abort());
  await placeOrder(page);
  await capture('checkout-unconfirmed');
  await page.unrouteAll();

  await createUnpaidOrder(await testApi.signIn('other@example.com'), staff, { vehicleId: vehicle.id });
  await press(page, 'Check again');
  await expect(page.getByText('Just reserved by another buyer')).toBeVisible();
  await capture('checkout-reserved');
});

test('applying for financing', async ({ page, testApi, openApp, capture }) => {
  const { rider, vehicle } = await arrangeShop(testApi);
  await openApp(`vehicles/${vehicle.id}/checkout`, { user: rider });
  await openPaymentStep(page);
  await press(page, /Financing/, 'radio');
  await capture('checkout-payment-financing');
  await press(page, 'See loan offers');
  await fillFields(page, { 'Date of birth': '04121988' });
  await capture('financing-identity');
  await press(page, 'Continue');
  await press(page, 'Employed', 'radio');
  await fillFields(page, INCOME_ANSWERS);
  await capture('financing-income');
  await press(page, 'Continue');
  await press(page, /credit check/, 'checkbox');

  async function submitApplication(mode: Parameters<typeof setLenderMode>[1]) {
    await setLenderMode(testApi, mode);
    await page.getByLabel('Social Security number').fill('123-45-6789');
    await capture('financing-consent');
    await press(page, 'See my offers');
  }
  for (const mode of ['unreachable', 'refusing', 'no_quotes'] as const) {
    await submitApplication(mode);
    await expect(page.getByRole('button', { name: 'Pay by card instead' })).toBeVisible();
    await capture(`financing-${mode.replace('_', '-')}`);
    await press(page, 'Back');
  }
  await submitApplication('slow');
  await expect(page.getByText(/slower than usual/)).toBeVisible({ timeout: 10_000 });
  await capture('financing-slow');
  await setLenderMode(testApi, 'normal');
  await expect(page.getByText(/3 offers for/)).toBeVisible({ timeout: 10_000 });
  await capture('financing-quotes');
  await press(page, /^Continue with/);
  await capture('checkout-review-financing');
  await press(page, 'Edit payment');
  await capture('checkout-payment-quote');
});

test('quotes that no longer apply', async ({ page, testApi, openApp, capture }) => {
  const { staff, rider, vehicle } = await arrangeShop(testApi);
  await createFinanceApplication(rider, vehicle.id);
  await openApp(`vehicles/${vehicle.id}/checkout`, { user: rider });
  await openPaymentStep(page);
  await press(page, /Financing/, 'radio');
  await press(page, 'See loan offers');
  await press(page, /^Continue with/);
  await setVehiclePrice(staff, vehicle, vehicle.price_cents - 25_000);
  await placeOrder(page);
  await expect(page.getByText(/Your loan offer was for/)).toBeVisible();
  await capture('checkout-quote-amount-changed');
  await press(page, 'Get new loan offers');
  await capture('financing-amount-changed');
});

test('staff decide on loans', async ({ page, testApi, openApp, capture }) => {
  const { staff, rider, vehicles } = await arrangeShop(testApi, 2);
  await openApp('staff/loans', { user: staff });
  await expect(page.getByText('No loans here')).toBeVisible();
  await capture('staff-finance-empty');

  await createLoan(await testApi.signIn('other@example.com'), staff, vehicles[0].id);
  const { order, quote } = await createLoan(rider, staff, vehicles[1].id);
  await openApp('staff/loans', { user: staff });
  await expect(page.getByText(/Switchback/).first()).toBeVisible();
  await capture('staff-finance');
  await page
    .getByText(/Switchback/)
    .first()
    .click();
  await capture('staff-loan');
  await press(page, 'Record a decline');
  await press(page, 'Limited credit history', 'checkbox');
  await capture('staff-loan-decline');
  await press(page, 'Back');
  await press(page, 'Discard');
  await press(page, 'Record approval');
  await press(page, "Yes, it's approved");
  await capture('staff-loan-approved');

  await declineLoan(staff, quote);
  await openApp(`orders/${order.id}/financing`, { user: rider });
  await expect(page.getByText(/2 offers for/)).toBeVisible();
  await capture('financing-after-decline');
});
