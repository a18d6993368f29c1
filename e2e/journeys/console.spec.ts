import { INVENTORY_HEADER, writeInventoryFile } from '@/e2e/factories/inventoryFiles';
import { createSubmittedOffer } from '@/e2e/factories/offers';
import { createPaidOrder } from '@/e2e/factories/orders';
import { generateVin } from '@/e2e/factories/vehicles';
import { expect, expectNoAccessibilityViolations, press, test } from '@/e2e/support/browserTest';

test('a new request reaches the open console without a refresh', async ({ page, testApi, openApp }) => {
  await openApp('staff', { user: await testApi.signInAsStaff() });
  await expect(page.getByText('All caught up')).toBeVisible();

  await createSubmittedOffer(await testApi.signIn());

  await expect(page.getByText('Price an offer')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('staff find a customer, read the ledger and import stock', async ({ page, testApi, openApp }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const order = await createPaidOrder(rider, staff);
  await openApp('staff', { user: staff });

  await press(page, 'Search');
  await page.getByRole('searchbox').fill(rider.email);
  await expect(page.getByText(order.number)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Back');

  await press(page, 'Ledger');
  await expect(page.getByText('+$500.00')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Back');

  await press(page, 'Import CSV');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a CSV file');
  await (
    await fileChooser
  ).setFiles(writeInventoryFile([INVENTORY_HEADER, `${generateVin()},2022,Honda,Grom,3199`]).uri);
  await expect(page.getByText('2022 Honda Grom')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Import 1 vehicle');
  await expect(page.getByText('1 new draft is ready to review.')).toBeVisible();
});
