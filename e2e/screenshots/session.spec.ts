import { expect, fillFields, press, signInThroughScreens, test } from '@/e2e/support/browserTest';

test('a sell draft after the session has ended', async ({ page, testApi, openApp, capture }) => {
  await openApp('account');
  await press(page, 'Sign in');
  await signInThroughScreens(page, testApi, 'rider@example.com');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await page.getByLabel('Sell/Trade').click();
  await press(page, /Same-day deposit/);
  await fillFields(page, { VIN: 'JYARJ12E97A021125' });
  await press(page, 'Continue');
  await press(page, 'Save and close');

  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await testApi.client.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
  await page.reload();
  await expect(page.getByText(/You've been signed out/)).toBeVisible();
  await capture('session-draft-card');

  await press(page, 'Finish your request');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('session-draft-wizard');
});
