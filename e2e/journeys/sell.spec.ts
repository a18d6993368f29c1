import type { PageOfferSummary } from '@/api/generated/endpoints';
import { runStaffAction } from '@/e2e/factories/offers';
import {
  choosePhotos,
  expect,
  expectNoAccessibilityViolations,
  fillFields,
  press,
  test,
} from '@/e2e/support/browserTest';
import { TEST_PHOTO_PATH } from '@/e2e/support/testApi';

test('a rider sells a motorcycle, and the open offer follows what staff do', async ({ page, testApi, openApp }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  await openApp('sell', { user: rider });
  await expect(page.getByText('How it works')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await press(page, /Same-day deposit/);
  await fillFields(page, { VIN: 'jyarj12e97a021125' });
  await expectNoAccessibilityViolations(page);
  await press(page, 'Continue');
  await fillFields(page, { Model: 'YZF-R6', Mileage: '12,345' });
  await press(page, /Very good/, 'radio');
  await press(page, 'Continue');
  await press(page, "No, it's paid off", 'radio');
  await fillFields(page, { "ZIP code where it's kept": '78701' });
  await expectNoAccessibilityViolations(page);
  await press(page, 'Continue');
  await press(page, 'Right side');
  await choosePhotos(page, Array(4).fill(TEST_PHOTO_PATH));
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: '2007 Yamaha YZF-R6' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Get my offer');
  await expect(page.getByText("We're working on your offer")).toBeVisible();

  const offers: PageOfferSummary = await rider.client.get('/offers');
  const offer = offers.items[0]!;
  await runStaffAction(staff, offer, 'price', { offer_cents: 400_000 });
  await expect(page.getByText('Guaranteed for 6 days 23 hours')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Accept $4,000');
  await press(page, 'Accept offer');

  await fillFields(page, {
    'Name on the account': 'Demo Rider',
    'Routing number': '021000021',
    'Account number': '123456789',
    'Account number again': '123456789',
  });
  await press(page, 'Save payout details');
  await fillFields(page, {
    'Your name, as on the title': 'Demo Rider',
    'Street address': '100 Main St',
    City: 'Austin',
    State: 'tx',
    Phone: '(512) 555-0142',
  });
  await press(page, 'Save pickup address');
  for (const position of ['first', 'last'] as const) {
    await page.getByRole('button', { name: 'Add a photo' })[position]().click();
    await choosePhotos(page);
  }
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(2);
  await expect(page.getByText('Uploading…')).toHaveCount(0);
  await press(page, 'Send documents');
  await expect(page.getByText('Account ending in 6789')).toBeVisible();

  await runStaffAction(staff, offer, 'start-pickup');
  await runStaffAction(staff, offer, 'pass-inspection');
  await expect(page.getByText('$4,000 deposit')).toBeVisible();
});
