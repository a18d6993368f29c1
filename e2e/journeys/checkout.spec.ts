import { ADDRESS_ANSWERS, INCOME_ANSWERS } from '@/e2e/factories/financing';
import { createAcceptedOffer } from '@/e2e/factories/offers';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, expectNoAccessibilityViolations, fillFields, press, test } from '@/e2e/support/browserTest';

test('a rider buys with a trade-in and a loan, which staff approve', async ({ page, testApi, openApp }) => {
  const [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  const vehicle = await createListedVehicle(staff, { price_cents: 1_200_000 });
  await createAcceptedOffer(rider, staff, { kind: 'trade', offer_cents: 300_000 });

  async function checkAndPress(name: string | RegExp) {
    await expect(page.getByRole('button', { name, exact: true })).toBeEnabled();
    await expectNoAccessibilityViolations(page);
    await press(page, name);
  }

  await openApp(`vehicles/${vehicle.id}`, { user: rider });
  await press(page, /^Buy/);
  await fillFields(page, ADDRESS_ANSWERS);
  await checkAndPress('Continue');
  await press(page, /MT-07/, 'radio');
  await checkAndPress('Continue');
  await expectNoAccessibilityViolations(page);
  await press(page, /^Financing/, 'radio');
  await press(page, 'See loan offers');

  await fillFields(page, { 'Date of birth': '04121988' });
  await checkAndPress('Continue');
  await press(page, 'Employed', 'radio');
  await fillFields(page, INCOME_ANSWERS);
  await checkAndPress('Continue');
  await page.getByLabel('Social Security number').fill('123-45-6789');
  await press(page, /credit check/, 'checkbox');
  await checkAndPress('See my offers');
  await expect(page.getByText('3 offers for $9,000')).toBeVisible();
  await checkAndPress('Continue with Switchback Credit');
  await checkAndPress('Confirm order');
  await press(page, 'Place order');
  await expect(page.getByText(/^Order KS-/)).toBeVisible();

  await openApp('staff/loans', { user: staff });
  await checkAndPress(/Demo Rider · \$9,000/);
  await checkAndPress('Record approval');
  await press(page, "Yes, it's approved");
  await press(page, 'Record funding');
  await expect(page.getByRole('textbox')).toHaveValue(/9,?000/);
});
