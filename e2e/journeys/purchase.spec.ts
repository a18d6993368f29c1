import { ADDRESS_ANSWERS, CARD_ANSWERS } from '@/e2e/factories/financing';
import { generateVin } from '@/e2e/factories/vehicles';
import {
  choosePhotos,
  expect,
  expectNoAccessibilityViolations,
  fillFields,
  press,
  signInThroughScreens,
  test,
} from '@/e2e/support/browserTest';

test('staff list a motorcycle, and a new rider finds it and pays the deposit', async ({ page, testApi, openApp }) => {
  const staff = await testApi.signInAsStaff();

  await test.step('staff sign in by code', async () => {
    await openApp('account');
    await press(page, 'Sign in');
    await expect(page.getByText("What's your email?")).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await signInThroughScreens(page, testApi, staff.email);
    await press(page, /^Staff console/);
  });

  await test.step('staff list the motorcycle with a photo', async () => {
    await press(page, /Inventory/);
    await page.getByRole('button', { name: 'Add a vehicle' }).first().click();
    await press(page, 'Add photos');
    await choosePhotos(page);
    await expect(page.getByRole('button', { name: 'Remove Photo 1' })).toBeVisible();
    await fillFields(page, {
      Price: '$8,500',
      VIN: generateVin(),
      Year: '2019',
      Make: 'Yamaha',
      Model: 'MT-09',
      Mileage: '12,345 mi',
    });
    await press(page, /Very good/, 'radio');
    await expect(page.getByLabel('Uploading Photo 1')).toBeHidden();
    await expectNoAccessibilityViolations(page);
    await press(page, 'List for sale');
    await expect(page.getByText('Listed in the Shop')).toBeVisible();
  });

  await test.step('a guest finds it', async () => {
    await openApp('shop');
    await page.getByRole('searchbox').fill('yamaha');
    await expect(page.getByRole('button', { name: /^2019 Yamaha MT-09.*\$8,500/ })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await press(page, /^2019 Yamaha MT-09/);
    await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
    await expect(page.getByText(/^VIN/)).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });

  await test.step('Buy continues to checkout after sign-in by code', async () => {
    await press(page, 'Buy');
    await fillFields(page, { Email: 'rider@example.com' });
    await press(page, 'Email me a code');
    await expect(page.getByText('Check your email')).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await fillFields(page, { 'Six-digit code': await testApi.readSignInCode('rider@example.com') });
    await expect(page.getByText('Where should we bring it?')).toBeVisible();
  });

  await test.step('the rider pays the deposit and sees the order', async () => {
    await fillFields(page, ADDRESS_ANSWERS);
    await press(page, 'Continue');
    await expect(page.getByText('Trading something in?')).toBeVisible();
    await press(page, 'Continue');
    await fillFields(page, CARD_ANSWERS);
    await press(page, 'Continue');
    await press(page, 'Confirm and pay $500');
    await press(page, 'Place order');
    await expect(page.getByRole('heading', { name: /^Send \$8,000 by/ })).toBeVisible();
    await expect(page.getByText('$8,500 · Deposit paid')).toBeVisible();
  });
});
