import type { Page } from '@playwright/test';

import type { PageLedgerReportLine } from '@/api/generated/endpoints';
import { ADDRESS_ANSWERS, INCOME_ANSWERS } from '@/e2e/factories/financing';
import { completePaperwork, createAcceptedOffer } from '@/e2e/factories/offers';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, expectNoAccessibilityViolations, fillFields, press, test } from '@/e2e/support/browserTest';

function expectHeading(page: Page, name: string | RegExp) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Opens a staff action's form, which repeats the action's label as its heading and on its submit button. */
async function openActionForm(page: Page, label: string) {
  await press(page, label);
  await expectHeading(page, label);
}

async function submitAndConfirm(page: Page, label: string) {
  await press(page, label);
  await press(page, 'Confirm');
}

async function checkOutWithTradeAndLoan(page: Page) {
  await fillFields(page, ADDRESS_ANSWERS);
  await press(page, 'Continue');
  await press(page, /Yamaha MT-07/, 'radio');
  await press(page, 'Continue');
  await press(page, /Financing/, 'radio');
  await press(page, 'See loan offers');
  await fillFields(page, { 'Date of birth': '04121988' });
  await press(page, 'Continue');
  await press(page, 'Employed', 'radio');
  await fillFields(page, INCOME_ANSWERS);
  await press(page, 'Continue');
  await page.getByLabel('Social Security number').fill('123-45-6789');
  await press(page, /credit check/, 'checkbox');
  await press(page, 'See my offers');
  await expectHeading(page, '3 offers for $11,500');
  await press(page, /^Continue with/);
  await press(page, 'Confirm order');
  await press(page, 'Place order');
}

test('a purchase with a trade-in, a lien and a loan is delivered and refunded', async ({ page, testApi, openApp }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  await createListedVehicle(staff, { price_cents: 1_000_000 });
  const amounts = { offer_cents: 300_000, lien_payoff_cents: 450_000 };
  await completePaperwork(rider, await createAcceptedOffer(rider, staff, { kind: 'trade', ...amounts }));

  await test.step('the buyer orders from the Shop', async () => {
    await openApp('shop', { user: rider });
    await press(page, /^2019 Yamaha MT-09/);
    await press(page, 'Buy');
    await checkOutWithTradeAndLoan(page);
    await expectHeading(page, /is reviewing your loan/);
    await expectNoAccessibilityViolations(page);
  });
  const [order] = (await rider.client.get('/orders')).items;

  await test.step('staff record the loan and its funding', async () => {
    await openApp('staff/orders', { user: staff });
    await press(page, /Financing selected/);
    await press(page, /a month for/);
    await press(page, 'Record approval');
    await press(page, "Yes, it's approved");
    await expect(page.getByText('Approval recorded')).toBeVisible();
    await openApp(`staff/orders/${order.id}`, { user: staff });
    await openActionForm(page, 'Record loan funding');
    await submitAndConfirm(page, 'Record loan funding');
  });

  await test.step('staff deliver, collect the trade-in and pay off its lien', async () => {
    await expectHeading(page, 'Start the paperwork');
    await submitAndConfirm(page, 'Start paperwork');
    await openActionForm(page, 'Set delivery date');
    await press(page, 'Set delivery date');
    await openActionForm(page, 'Record delivery');
    await fillFields(page, { 'Odometer (miles)': '8,210' });
    await press(page, /passed inspection/, 'checkbox');
    await expectNoAccessibilityViolations(page);
    await submitAndConfirm(page, 'Record delivery');
    await expectHeading(page, 'Send the title');
    await press(page, /Trade-in/);
    await press(page, 'Record loan payoff');
    await fillFields(page, { 'Wire or check number': 'Check 1042' });
    await press(page, 'Record $4,500 as sent');
    await press(page, 'Record it');
    await expect(page.getByRole('textbox')).toBeHidden();
  });

  await test.step('the buyer asks for a refund', async () => {
    await openApp(`orders/${order.id}`, { user: rider });
    await press(page, 'Request refund');
    await fillFields(page, { 'Odometer (miles)': '8,460' });
    await expect(page.getByRole('group', { name: 'Back to the lender: $11,500' })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await press(page, 'Request refund');
    await press(page, 'Yes, return it');
    await expectHeading(page, /^Send \$1,500 by/);
  });

  await test.step('staff take the negative equity and repay the lender', async () => {
    await openApp(`staff/orders/${order.id}`, { user: staff });
    await openActionForm(page, 'Record negative equity received');
    await submitAndConfirm(page, 'Record negative equity received');
    await openActionForm(page, 'Complete refund');
    await fillFields(page, { 'Odometer (miles)': '8,460' });
    await submitAndConfirm(page, 'Complete refund');
    await submitAndConfirm(page, 'Record refund to lender');
    await expectHeading(page, 'Refunded');
    await expectNoAccessibilityViolations(page);
  });

  const ledger: PageLedgerReportLine = await staff.client.get('/staff/ledger');
  expect(ledger.items.map((entry) => [entry.kind, entry.signed_amount_cents]).reverse()).toEqual([
    ['lender_funding', 1_150_000],
    ['lien_payoff', -450_000],
    ['shortfall', 150_000],
    ['lender_refund', -1_150_000],
  ]);
  // The operator has paid the trade-in's value and nothing else.
  expect(await staff.client.get('/staff/ledger/totals')).toMatchObject({ net_cents: -amounts.offer_cents });
});
