import { act, screen, waitFor } from '@testing-library/react-native';

import { createListedVehicle } from '@/e2e/factories/vehicles';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';

const YAMAHA = '2019 Yamaha MT-09';
const POLARIS = '2022 Polaris Sportsman';

beforeEach(async () => {
  const staff = await testApi.signInAsStaff();
  await createListedVehicle(staff, { price_cents: 500_000 });
  await createListedVehicle(staff, {
    type: 'atv',
    year: 2022,
    make: 'Polaris',
    model: 'Sportsman',
    price_cents: 900_000,
    mileage: null,
  });
});

function expectTitles(expectedTitles: string[]) {
  return waitFor(() =>
    expect(screen.getAllByText(/^20\d\d [A-Z]/).map((title) => title.props.children)).toEqual(expectedTitles),
  );
}

test('counts the results', async () => {
  await renderApp();

  expect(await screen.findByText('2 vehicles · free delivery')).toBeOnTheScreen();
});

test('shows no reading for a vehicle that has none', async () => {
  await renderApp();

  expect(await screen.findByText('Very good condition')).toBeOnTheScreen();
});

test('searches by text', async () => {
  await renderApp();

  await fillField('Search make or model', 'mt09');

  await expectTitles([YAMAHA]);
});

test('filters by type', async () => {
  await renderApp();

  await press('ATVs', 'radio');

  await expectTitles([POLARIS]);
});

test('filters by a price as typed', async () => {
  await renderApp();
  await press('Filters');

  await fillField('Highest price', '$6,000');
  await press('Show 1 vehicle');

  await expectTitles([YAMAHA]);
});

test('refuses a reversed price range', async () => {
  await renderApp();
  await press('Filters');

  await fillField('Lowest price', '9000');
  await fillField('Highest price', '6000');

  expect(await screen.findByText('This is below the lowest price.')).toBeOnTheScreen();
});

test('sorts by price', async () => {
  await renderApp();

  await press('Newest');
  await press('Lowest price');

  await expectTitles([YAMAHA, POLARIS]);
});

test('clears a search that matches nothing', async () => {
  await renderApp();
  await fillField('Search make or model', 'ducati');
  await screen.findByText('No vehicles match');

  await press('Clear filters');

  await expectTitles([POLARIS, YAMAHA]);
});

test('restores the heart and says why when saving fails', async () => {
  const device = await renderApp({ user: await testApi.signIn() });
  await screen.findByText(YAMAHA);
  await act(() => device.setOffline(true));

  await press(`Save ${YAMAHA}`);

  expect(await screen.findByText(/We can't reach Kickstand/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Save ${YAMAHA}` })).toBeOnTheScreen();
});
