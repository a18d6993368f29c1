import { createConditionReport } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, expectNoAccessibilityViolations, press, test } from '@/e2e/support/browserTest';

test('a rider saves a search, follows its alert to the report, then turns it off', async ({
  page,
  testApi,
  openApp,
}) => {
  const [user, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  await openApp('shop', { user });
  await page.getByLabel('Search make or model').fill('mt09');
  await expect(page.getByText('No vehicles match')).toBeVisible();
  await press(page, 'Alert me');
  await expect(page.getByRole('button', { name: 'Alert is on' })).toBeVisible();

  await createListedVehicle(staff, { condition_report: await createConditionReport(staff), title_status: 'clean' });
  await testApi.runJob('send_vehicle_alerts');
  await press(page, /^Notifications/);
  await press(page, /New match: 2019 Yamaha MT-09/);
  await expect(page.getByText('Scratch on the tank')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await openApp('searches', { user });
  await page.getByRole('switch', { name: 'Alert for “mt09”' }).click();
  await expect(page.getByText('Alert is off')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
