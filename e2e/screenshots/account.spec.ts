import { createPaidOrder } from '@/e2e/factories/orders';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';

test('onboarding and the guest account', async ({ page, openApp, capture }) => {
  await openApp('', { isOnboarded: false });
  await press(page, 'DIY', 'checkbox');
  await press(page, 'Touring', 'checkbox');
  await capture('onboarding-topics');
  await press(page, 'Continue');
  await capture('onboarding-location');
  await press(page, 'Enter a ZIP code instead');
  await fillFields(page, { 'ZIP code': '00000' });
  await press(page, 'Continue');
  await capture('onboarding-zip');
  await press(page, 'Skip');

  await page.getByLabel('Account', { exact: true }).click();
  await capture('account-guest');
});

test('the account and its deletion', async ({ page, testApi, openApp, capture }) => {
  const rider = await testApi.signIn();
  await rider.client.patch('/profile', {
    name: 'Demo Rider',
    home_zip: '28801',
    topics: ['diy', 'touring', 'new_riders'],
  });
  await createPaidOrder(rider, await testApi.signInAsStaff());
  await openApp('account', { user: rider });
  await expect(page.getByText('Demo Rider')).toBeVisible();
  await capture('account');

  await press(page, 'Edit profile');
  await capture('account-profile');
  await press(page, 'Back');
  await press(page, /Your topics/);
  await capture('account-topics');
  await press(page, 'Back');

  await press(page, 'Delete account');
  await expect(page.getByText('What we keep')).toBeVisible();
  await capture('account-delete');
  await press(page, 'Delete my account');
  await capture('account-delete-dialog');
  await press(page, 'Delete for good');
  await expect(page.getByText('Deletion requested')).toBeVisible();
  await capture('account-delete-pending');
  await press(page, 'Back');
  await page.getByText(/will be deleted/).scrollIntoViewIfNeeded();
  await capture('account-pending-deletion');
});

test('signing in with mistakes, to an account with a long name', async ({ page, testApi, openApp, capture }) => {
  const email = 'maximiliana.featherstonehaugh@mountain-laurel-riders.example.com';
  const rider = await testApi.signIn(email);
  await rider.client.patch('/profile', { name: 'Maximiliana Featherstonehaugh-Wojciechowski' });
  await openApp('account');
  await press(page, 'Sign in');
  await fillFields(page, { Email: 'maximiliana@' });
  await page.getByRole('textbox', { name: 'Email' }).blur();
  await capture('account-sign-in-invalid-email');

  await fillFields(page, { Email: email });
  await press(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  const code = await testApi.readSignInCode(email);
  await fillFields(page, { 'Six-digit code': code === '000000' ? '111111' : '000000' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-sign-in-wrong-code');

  await fillFields(page, { 'Six-digit code': code });
  await expect(page.getByText(/^Maximiliana Feather/)).toBeVisible();
  await capture('account-long-name');
  await press(page, 'Sign out');
  await capture('account-sign-out');
});

test('signing in offline', async ({ page, context, openApp, capture }) => {
  await openApp('account');
  await press(page, 'Sign in');
  await fillFields(page, { Email: 'rider@example.com' });
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  await capture('sign-in-offline');
});

test('the account of a staff member', async ({ page, testApi, openApp, capture }) => {
  await openApp('account', { user: await testApi.signInAsStaff() });
  await expect(page.getByText('Staff console')).toBeVisible();
  await capture('account-staff');
});
