import { createAcceptedOffer } from '@/e2e/factories/offers';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { expect, press, test } from '@/e2e/support/browserTest';

test('a lowered price, a trade-in and the condition report', async ({ page, testApi, openApp, capture }) => {
  const [user, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const [, vehicle] = await testApi.listDemoVehicles(2);
  await setVehiclePrice(staff, vehicle, vehicle.price_cents - 60_000);
  await createAcceptedOffer(user, staff, { kind: 'trade', offer_cents: 300_000 });

  await openApp('shop', { user });
  await page.getByLabel('Search make or model').fill('harly');
  await expect(page.getByText(/Showing results for/)).toBeVisible();
  await capture('shop-trade');

  await page.getByText('$600 off').click();
  await capture('vehicle-trade');
  await page.getByText(/offer of credit/).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('vehicle-trade-estimate');
  await page.getByText('Check for recalls').scrollIntoViewIfNeeded();
  await capture('vehicle-report');

  await openApp(`staff/vehicles/${vehicle.id}`, { user: staff });
  await page.getByRole('radiogroup', { name: 'Title' }).evaluate((element) => element.scrollIntoView());
  await capture('staff-vehicle-report');
  await page.getByRole('group', { name: 'Chassis and body' }).evaluate((element) => element.scrollIntoView());
  await capture('staff-vehicle-flaws');
});

test('saved searches and their alerts', async ({ page, testApi, openApp, capture }) => {
  const user = await testApi.signIn();
  await openApp('searches', { user });
  await expect(page.getByText('No saved searches')).toBeVisible();
  await capture('saved-searches-empty');

  await user.client.post('/saved-searches', { type: ['atv', 'utv'], year_min: 2024, price_max_cents: 900_000 });
  await user.client.post('/saved-searches', { type: ['motorcycle'] });
  await testApi.listDemoVehicles(2);
  await testApi.runJob('send_vehicle_alerts');
  await openApp('searches', { user });
  await page.getByRole('switch', { name: /Alert for ATVs/ }).click();
  await capture('saved-searches');

  await openApp('notifications', { user });
  await capture('alert-inbox');
  await press(page, /2 new matches/);
  await expect(page.getByText('2 vehicles', { exact: true }).filter({ visible: true })).toBeVisible();
  await capture('saved-search');

  await openApp('shop', { user });
  await press(page, 'Motorcycles', 'radio');
  await capture('shop-alert-on');
  await press(page, 'ATVs', 'radio');
  await capture('shop-alert-offer');
});
