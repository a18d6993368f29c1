import { fireEvent, screen } from '@testing-library/react-native';

import { createListedVehicle, generateVin } from '@/e2e/factories/vehicles';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';

test('check 1: a fresh database shows the empty Shop and no demo vehicles', async () => {
  await renderApp();

  expect(await screen.findByText('No vehicles for sale yet')).toBeOnTheScreen();
  expect(screen.queryByText(/\$\d/)).toBeNull();
});

test('check 2: a vehicle that staff list at $8,500 appears in a user’s Shop at $8,500', async () => {
  await renderApp({ path: 'staff/vehicles', user: await testApi.signInAsStaff() });
  await press('Add a vehicle');
  await fillField('Price', '$8,500');
  await fillField('VIN', generateVin());
  await fillField('Year', '2019');
  await fillField('Make', 'Yamaha');
  await fillField('Model', 'MT-09');
  await fillField('Mileage', '12,345 mi');
  await press(/Very good/, 'radio');
  await press('List for sale');
  await screen.findByText('Listed in the Shop');
  await screen.unmount();

  await renderApp({ user: await testApi.signIn() });

  expect(await screen.findByText('2019 Yamaha MT-09')).toBeOnTheScreen();
  expect(screen.getByText('$8,500')).toBeOnTheScreen();
});

test('check 7: $12,000 at 6% APR over 60 months is estimated at $231.99 a month', async () => {
  const vehicle = await createListedVehicle(await testApi.signInAsStaff(), { price_cents: 1_200_000 });
  await renderApp({ path: `vehicles/${vehicle.id}` });

  await fireEvent(await screen.findByLabelText('APR'), 'valueChange', 600);
  await fireEvent(screen.getByLabelText('Term'), 'valueChange', 60);

  expect(screen.getByText('$231.99')).toBeOnTheScreen();
  expect(screen.getByText(/60 payments at 6.00% APR with \$0 down/)).toBeOnTheScreen();
});
