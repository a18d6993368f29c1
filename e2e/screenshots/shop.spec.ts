import { createListedVehicle } from '@/e2e/factories/vehicles';
import { choosePhotos, expect, fillFields, press, test } from '@/e2e/support/browserTest';

test('shop without stock, loading and failing', async ({ page, testApi, openApp, capture }) => {
  await openApp('shop');
  await expect(page.getByText('No vehicles for sale yet')).toBeVisible();
  await capture('shop-empty');

  await page.route(`${testApi.url}/vehicles?*`, () => {});
  await openApp('shop');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('shop-loading');

  await page.route(`${testApi.url}/vehicles?*`, (route) => route.abort());
  await openApp('shop');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('shop-error');
});

test('browsing the demo inventory', async ({ page, context, testApi, openApp, capture }) => {
  await testApi.listDemoVehicles(6);
  await openApp('shop', { user: await testApi.signIn() });
  await page
    .getByRole('button', { name: /^Save 20/ })
    .first()
    .click();
  await capture('shop');

  await press(page, 'Newest');
  await capture('shop-sort');
  await press(page, 'Cancel');

  await page.getByText('No fees').first().click();
  await expect(page.getByText(/^VIN/)).toBeVisible();
  await capture('vehicle');
  await press(page, /Open photo 1/);
  await capture('vehicle-photos');
  await press(page, 'Close');
  await page.getByText(/offer of credit/).scrollIntoViewIfNeeded();
  await capture('vehicle-estimate');
  await press(page, 'Back');

  await press(page, 'Saved vehicles');
  await capture('saved-vehicles');
  await press(page, 'Back');

  await context.setOffline(true);
  await capture('shop-offline');
  await context.setOffline(false);

  await press(page, 'Filters');
  await fillFields(page, { 'Highest price': '2000', 'From year': '2024' });
  await capture('shop-filters');
  await press(page, /^Show/);
  await expect(page.getByText('No vehicles match')).toBeVisible();
  await capture('shop-no-match');
});

test('signing in', async ({ page, openApp, capture }) => {
  await openApp('saved');
  await expect(page.getByText('Sign in to save vehicles')).toBeVisible();
  await capture('signed-out');
  await press(page, 'Sign in');
  await fillFields(page, { Email: 'rider@example.com' });
  await capture('sign-in-email');
  await press(page, 'Email me a code');
  await fillFields(page, { 'Six-digit code': '4817' });
  await capture('sign-in-code');
});

test('staff inventory', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  await createListedVehicle(staff, {
    status: 'draft',
    make: 'Harley-Davidson',
    model: 'CVO Road Glide Limited Anniversary Edition',
    price_cents: 12_500_000,
  });
  await testApi.listDemoVehicles(3);
  await openApp('staff', { user: staff });
  await expect(page.getByText('Inventory')).toBeVisible();
  await capture('staff-console');
  await press(page, /Inventory/);
  await capture('staff-inventory');
  await page
    .getByRole('button', { name: /Listed/ })
    .first()
    .click();
  await capture('staff-vehicle-edit');
  await press(page, 'Archive vehicle');
  await capture('staff-vehicle-archive');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await press(page, 'Add a vehicle');
  await press(page, 'Add photos');
  await choosePhotos(page);
  await fillFields(page, { VIN: 'JS1DM11B0J2100418' });
  await press(page, 'List for sale');
  await capture('staff-vehicle-errors');
});
