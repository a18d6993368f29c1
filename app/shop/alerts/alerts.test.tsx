import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createListedVehicle } from '@/e2e/factories/vehicles';
import { fillField, press, renderApp, signInThroughScreens, testApi } from '@/e2e/support/renderApp';

async function openSavedSearches() {
  const user = await testApi.signIn();
  await user.client.post('/saved-searches', { make: ['Yamaha'] });
  await renderApp({ user, path: 'searches' });
  return user;
}

async function openAlert(title: RegExp, newVehicleCount: number) {
  const [user, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  await user.client.post('/saved-searches', { make: ['Yamaha'] });
  await Promise.all(Array.from({ length: newVehicleCount }, () => createListedVehicle(staff)));
  await testApi.runJob('send_vehicle_alerts');
  await renderApp({ user, path: 'notifications' });
  await press(title);
}

test('Alert me on the results saves the corrected search', async () => {
  const user = await testApi.signIn();
  await createListedVehicle(await testApi.signInAsStaff());
  await renderApp({ user });
  await fillField('Search make or model', 'yamha');
  await screen.findByText('Showing results for “yamaha”');

  await press('Alert me');

  expect(await screen.findByText("We'll tell you about new matches.")).toBeOnTheScreen();
  expect(await user.client.get('/saved-searches')).toMatchObject([{ search_query: 'yamaha' }]);
});

test('Alert me on the empty state saves the search once a guest has signed in', async () => {
  await renderApp();
  await press('ATVs', 'radio');
  await screen.findByText('No vehicles match');

  await press('Alert me');
  await signInThroughScreens('rider@example.com');

  expect(await screen.findByRole('button', { name: 'Alert is on' })).toBeOnTheScreen();
  expect(await (await testApi.signIn()).client.get('/saved-searches')).toMatchObject([{ title: 'ATVs' }]);
});

test('a switch turns off the alert of a search', async () => {
  const user = await openSavedSearches();

  await fireEvent(await screen.findByLabelText('Alert for Yamaha'), 'valueChange', false);

  expect(await screen.findByText('Alert is off')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await user.client.get('/saved-searches')).toMatchObject([{ is_alert_enabled: false }]),
  );
});

test('a switch turns off price drop alerts', async () => {
  const user = await openSavedSearches();

  await fireEvent(await screen.findByLabelText('Price drops'), 'valueChange', false);

  await waitFor(async () =>
    expect(await user.client.get('/saved-vehicle-alerts')).toMatchObject({ price_drop: false }),
  );
});

test('deleting the last search shows the empty state', async () => {
  await openSavedSearches();

  await press('Delete Yamaha');
  await press('Delete search');

  expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
});

test('a saved search opens its results', async () => {
  const staff = await testApi.signInAsStaff();
  await createListedVehicle(staff);
  await createListedVehicle(staff, { make: 'Honda' });
  await openSavedSearches();

  await press(/^\W*Yamaha/);

  expect(await screen.findByText('1 vehicle')).toBeOnTheScreen();
});

test('an alert about one vehicle opens that vehicle', async () => {
  await openAlert(/New match: 2019 Yamaha MT-09/, 1);

  expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('an alert about several vehicles opens the search', async () => {
  await openAlert(/2 new matches/, 2);

  expect(await screen.findByText('2 vehicles')).toBeOnTheScreen();
});
