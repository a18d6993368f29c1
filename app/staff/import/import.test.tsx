import { screen } from '@testing-library/react-native';

import { INVENTORY_HEADER, writeInventoryFile } from '@/e2e/factories/inventoryFiles';
import { createListedVehicle, generateVin } from '@/e2e/factories/vehicles';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let staff: TestUser;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
});

async function chooseFile(lines: string[]) {
  const device = await renderApp({ path: 'staff/import', user: staff });
  device.files.pick.mockResolvedValue(writeInventoryFile(lines));
  await press('Choose a CSV file');
}

test('confirming the preview adds the drafts to the inventory', async () => {
  await chooseFile([INVENTORY_HEADER, `${generateVin()},2022,Honda,Grom,"$3,199 "`]);

  await press('Import 1 vehicle');
  await press('Review drafts');

  expect(await screen.findByText('2022 Honda Grom')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Draft' })).toBeChecked();
});

test('an error names its row and column', async () => {
  await chooseFile([INVENTORY_HEADER, `${generateVin()},2022,Honda,Grom,cheap`]);

  expect(await screen.findByText('Row 2 · Price')).toBeOnTheScreen();
  expect(screen.getByText('Write it as a number, such as 8500 or 8,500.')).toBeOnTheScreen();
});

test('a new vehicle marked "Call for price" asks for a price in dollars', async () => {
  await chooseFile([INVENTORY_HEADER, `${generateVin()},2022,Honda,Grom,Call for price`]);

  expect(await screen.findByText('A new vehicle needs a price in dollars, such as 8,500.')).toBeOnTheScreen();
});

test('an update shows the price that it replaces', async () => {
  const vehicle = await createListedVehicle(staff, { price_cents: 850_000 });

  await chooseFile(['VIN,Price', `${vehicle.vin},7900`]);

  expect(await screen.findByText(/\$7,900, was \$8,500/)).toBeOnTheScreen();
});

test('a file without a VIN column is explained', async () => {
  await chooseFile(['Make,Price', 'Honda,3199']);

  expect(await screen.findByText(/We couldn't find a VIN column/)).toBeOnTheScreen();
});
