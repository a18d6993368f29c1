import { secondsInDay } from 'date-fns/constants';

import type { OfferDetail, PayoutStatus } from '@/api/generated/endpoints';
import { writePdfFile } from '@/e2e/factories/files';
import {
  completePaperwork,
  createAcceptedOffer,
  createInspectingOffer,
  createPricedOffer,
  createSubmittedOffer,
  reviseOffer,
  runStaffAction,
} from '@/e2e/factories/offers';
import { choosePhotos, expect, fillFields, press, test } from '@/e2e/support/browserTest';
import { TEST_PHOTO_PATH } from '@/e2e/support/testApi';

const AMOUNTS_WITH_EQUITY = { offer_cents: 940_000, lien_payoff_cents: 215_000 };
const AMOUNTS_WITH_SHORTFALL = { offer_cents: 400_000, lien_payoff_cents: 520_000 };

test('requesting an offer', async ({ page, context, testApi, openApp, capture }) => {
  await openApp('sell');
  await expect(page.getByText('How it works')).toBeVisible();
  await capture('sell-guest');

  const rider = await testApi.signIn();
  const openOffer = await createPricedOffer(rider, await testApi.signInAsStaff(), AMOUNTS_WITH_EQUITY);
  await openApp('sell', { user: rider });
  await expect(page.getByText('Offer ready')).toBeVisible();
  await capture('sell');

  await press(page, /Same-day deposit/);
  await press(page, 'Scan the barcode');
  await capture('sell-vin-scanner');
  await fillFields(page, { Barcode: 'IJS1DM11B0J2100418' });
  await page.keyboard.press('Enter');
  await expect(page.getByText(/doesn't check out/)).toBeVisible();
  await capture('sell-vin-error');
  await fillFields(page, { VIN: openOffer.vin });
  await expect(page.getByText('View it')).toBeVisible();
  await capture('sell-vin-open-request');
  await fillFields(page, { VIN: 'JYARJ12E97A021125' });
  await press(page, 'Continue');

  await fillFields(page, { Model: 'YZF-R6', Mileage: '12,345' });
  await press(page, /Very good/, 'radio');
  await capture('sell-details');
  await press(page, 'Continue');

  await press(page, 'Yes, I have a loan', 'radio');
  await press(page, 'Scratches', 'checkbox');
  await fillFields(page, {
    Lender: 'Demo Credit Union',
    'Payoff amount': '2,150',
    "ZIP code where it's kept": '78701',
  });
  await capture('sell-history');
  await press(page, 'Continue');

  await press(page, 'Right side');
  await choosePhotos(page, [TEST_PHOTO_PATH, TEST_PHOTO_PATH]);
  await expect(page.getByText('Added')).toHaveCount(2);
  await capture('sell-photos');
  await context.setOffline(true);
  await press(page, 'Left side');
  await choosePhotos(page, [TEST_PHOTO_PATH, TEST_PHOTO_PATH]);
  await press(page, 'Continue');
  await capture('sell-review-offline');
  await context.setOffline(false);
  await capture('sell-review');
  await press(page, 'Save and close');
  await capture('sell-draft');
});

test('an offer in each state', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  async function captureOffer(name: string, offer: { id: string }) {
    await openApp(`offers/${offer.id}`, { user: rider });
    await expect(page.getByText('What you told us')).toBeAttached();
    await capture(name);
  }

  await captureOffer('offer-pending', await createSubmittedOffer(rider));
  await captureOffer(
    'offer-refused',
    await runStaffAction(staff, await createSubmittedOffer(rider), 'refuse', {
      note: "We can't resell a vehicle with a salvage title.",
    }),
  );
  await captureOffer('offer-shortfall', await createAcceptedOffer(rider, staff, AMOUNTS_WITH_SHORTFALL));
  await page.getByText(/^Include the reference/).scrollIntoViewIfNeeded();
  await capture('offer-shortfall-transfer');
  await captureOffer('offer-trade-credit', await createAcceptedOffer(rider, staff, { kind: 'trade' }));
  await captureOffer('offer-revised', await reviseOffer(staff, await createInspectingOffer(rider, staff)));

  const expiredOffer = await createPricedOffer(rider, staff);
  await testApi.backdateRow('offer_requests', expiredOffer.id, 8 * secondsInDay);
  await captureOffer('offer-expired', expiredOffer);

  const inspectingOffer = await createInspectingOffer(rider, staff, AMOUNTS_WITH_EQUITY);
  await captureOffer('offer-inspecting', inspectingOffer);
  await captureOffer('offer-collected', await runStaffAction(staff, inspectingOffer, 'pass-inspection'));
  await page.getByText('Known damage').scrollIntoViewIfNeeded();
  await capture('offer-description');

  // The server sends a deposit only on a business day, so these two replies are edited to run on any day.
  const collectedOffer: OfferDetail = await rider.client.get(`/offers/${inspectingOffer.id}`);
  const setPayoutStatus = (status: PayoutStatus) =>
    collectedOffer.payouts.slice(0, 1).map((payout) => ({ ...payout, status }));
  const editedReplies: Record<string, Partial<OfferDetail>> = {
    'offer-deposit-failed': { payouts: setPayoutStatus('failed'), missing_requirements: ['bank_account'] },
    'offer-paid': { payouts: setPayoutStatus('sent'), status: 'paid', allowed_actions: ['get_bill_of_sale'] },
  };
  for (const [name, changes] of Object.entries(editedReplies)) {
    await page.route(`${testApi.url}/offers/${collectedOffer.id}`, (route) =>
      route.fulfill({ json: { ...collectedOffer, ...changes } }),
    );
    await captureOffer(name, collectedOffer);
  }

  await captureOffer('offer-ready', await createPricedOffer(rider, staff, AMOUNTS_WITH_EQUITY));
  await press(page, 'Accept $9,400');
  await capture('offer-accept');
  await press(page, 'Accept offer');
  await fillFields(page, {
    'Name on the account': 'Demo Rider',
    'Routing number': '021000022',
    'Account number': '123456789',
    'Account number again': '123456789',
  });
  await press(page, 'Save payout details');
  await expect(page.getByText(/doesn't check out/)).toBeVisible();
  await capture('offer-bank-account');
  await fillFields(page, { 'Routing number': '021000021' });
  await press(page, 'Save payout details');
  await expect(page.getByText('Where should we pick it up?')).toBeVisible();
  await capture('offer-pickup-address');
  await press(page, 'Back');
  await capture('offer-accepted');
  await press(page, /^Documents/);
  await capture('offer-documents');
  await press(page, 'Send documents');
  await capture('offer-documents-errors');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a PDF' }).first().click();
  await (await fileChooser).setFiles(writePdfFile('Payoff statement.pdf').uri);
  await page.getByRole('button', { name: 'Add a photo' }).last().click();
  await choosePhotos(page);
  await expect(page.getByText('Photo', { exact: true })).toBeVisible();
  await capture('offer-documents-added');
});

test('staff price and inspect offers', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  await openApp('staff/offers', { user: staff });
  await expect(page.getByText('Nothing to price')).toBeVisible();
  await capture('staff-offers-empty');

  const lateOffer = await createSubmittedOffer(rider, {
    lien_payoff_cents: 215_000,
    known_damage: ['scratches', 'worn_tires'],
  });
  await testApi.backdateRow('offer_requests', lateOffer.id, secondsInDay);
  await createSubmittedOffer(rider, {
    kind: 'trade',
    type: 'utv',
    make: 'John Deere',
    model: 'Gator XUV825M S4',
    vin_format: 'off_road_or_imported',
    mileage: null,
    engine_hours: 310,
  });
  await openApp('staff/offers', { user: staff });
  await expect(page.getByText('Check VIN')).toBeVisible();
  await capture('staff-offers');
  await press(page, /Yamaha/);
  await capture('staff-offer');
  await press(page, 'Make an offer');
  await fillFields(page, { 'Offer amount': '9,400' });
  await capture('staff-offer-price');
  await press(page, 'Review offer');
  await capture('staff-offer-price-confirm');

  const shortfallOffer = await completePaperwork(
    rider,
    await createAcceptedOffer(rider, staff, AMOUNTS_WITH_SHORTFALL),
  );
  await openApp(`staff/offers/${shortfallOffer.id}`, { user: staff });
  await press(page, 'Record shortfall');
  await capture('staff-offer-shortfall');

  const inspectingOffer = await createInspectingOffer(rider, staff, {
    ...AMOUNTS_WITH_EQUITY,
    known_damage: ['scratches'],
  });
  await openApp(`staff/offers/${inspectingOffer.id}`, { user: staff });
  await page.getByText('Photo ID').scrollIntoViewIfNeeded();
  await capture('staff-offer-inspecting');
  await press(page, 'Revise');
  await capture('staff-offer-revision');
  await press(page, 'Back');
  await press(page, 'Pass inspection');
  await capture('staff-offer-pass-confirm');
  await press(page, 'Pass and pay');
  await page.getByText('Payments').scrollIntoViewIfNeeded();
  await capture('staff-offer-payouts');
  await press(page, 'Record loan payoff');
  await capture('staff-offer-lien-payoff');
});
