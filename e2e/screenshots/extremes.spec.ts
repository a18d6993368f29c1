import { ADDRESS_ANSWERS, createFinanceApplication } from '@/e2e/factories/financing';
import { createPricedOffer } from '@/e2e/factories/offers';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import { PORTRAIT_PHOTO_PATH, uploadTestPhoto } from '@/e2e/support/testApi';

const LONG_NAME = { make: 'Harley-Davidson', model: 'CVO Road Glide Limited Anniversary Edition', mileage: 128_450 };

test('long names, six-figure prices and portrait photos', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  const vehicle = await createListedVehicle(staff, {
    ...LONG_NAME,
    price_cents: 13_750_000,
    photo_keys: [await uploadTestPhoto(staff, 'vehicle_photo', PORTRAIT_PHOTO_PATH)],
  });
  await setVehiclePrice(staff, vehicle, 12_500_000);
  const offer = await createPricedOffer(rider, staff, {
    ...LONG_NAME,
    kind: 'trade',
    offer_cents: 11_250_000,
    lien_payoff_cents: 10_125_050,
    lienholder_name: 'Pennsylvania State Employees Credit Union',
    known_damage: ['scratches', 'dents_or_cracks', 'worn_tires', 'electrical'],
    photo_keys: await Promise.all(
      Array.from({ length: 4 }, () => uploadTestPhoto(rider, 'offer_photo', PORTRAIT_PHOTO_PATH)),
    ),
  });
  await createFinanceApplication(rider, vehicle.id);

  await openApp(`offers/${offer.id}`, { user: rider });
  await expect(page.getByText('What you told us')).toBeAttached();
  await capture('extreme-offer');
  await page.getByText('Known damage').scrollIntoViewIfNeeded();
  await capture('extreme-offer-description');
  await press(page, 'Accept $112,500');
  await press(page, 'Accept offer');
  await press(page, 'Shop with your trade-in');
  await expect(page.getByText(/after your trade/)).toBeAttached();
  await capture('extreme-shop');
  await press(page, /^2019 Harley-Davidson/);
  await capture('extreme-vehicle');
  await press(page, /Open photo 1/);
  await capture('extreme-vehicle-photo');
  await press(page, 'Close');

  await press(page, 'Buy');
  await fillFields(page, {
    ...ADDRESS_ANSWERS,
    'Full name': 'Maximiliana Featherstonehaugh-Wojciechowski',
    'Street address': '12845 North Mountain Laurel Parkway, Apartment 1204',
  });
  await press(page, 'Continue');
  await capture('extreme-trade');
  await press(page, 'No trade-in', 'radio');
  await expect(page.getByLabel('Amount due: $125,000')).toBeAttached();
  await press(page, 'Continue');
  await press(page, /Financing/, 'radio');
  await press(page, 'See loan offers');
  await expect(page.getByText(/offers for \$125,000/)).toBeVisible();
  await capture('extreme-quotes');
  await press(page, /^Continue with/);
  await capture('extreme-review');
  await page
    .getByText(/money-back guarantee$/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('extreme-review-details');
  await press(page, 'Confirm order');
  await capture('extreme-confirm');
  await press(page, 'Place order');
  await expect(page.getByText(/is reviewing your loan/)).toBeVisible();
  await capture('extreme-order');
  await openApp('orders', { user: rider });
  await expect(page.getByText('Financing selected')).toBeVisible();
  await capture('extreme-orders');
});
