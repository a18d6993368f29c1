import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, press, renderApp, signInThroughScreens, testApi } from '@/e2e/support/renderApp';

const EMPTY_SHOP_TEXT = 'No vehicles for sale yet';

beforeEach(() => AsyncStorage.clear());

test('is shown only once', async () => {
  await renderApp();
  await press('Skip');
  await screen.findByText(EMPTY_SHOP_TEXT);
  await screen.unmount();

  await renderApp();

  expect(await screen.findByText(EMPTY_SHOP_TEXT)).toBeOnTheScreen();
});

test('opens the Shop once location is allowed', async () => {
  const device = await renderApp();
  device.location.grantAt({ lat: 35.6, lng: -82.56 });
  await press('Continue');

  await press('Use my location');

  expect(await screen.findByText(EMPTY_SHOP_TEXT)).toBeOnTheScreen();
});

test('offers a ZIP when location is denied', async () => {
  await renderApp();
  await press('Continue');

  await press('Use my location');

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
});

test('explains an unknown ZIP', async () => {
  await renderApp();
  await press('Continue');
  await press('Enter a ZIP code instead');

  await fillField('ZIP code', '00000');
  await press('Continue');

  expect(await screen.findByText(/We don't know that ZIP code/)).toBeOnTheScreen();
});

test('keeps the topics on going back', async () => {
  await renderApp();
  await press('Touring', 'checkbox');
  await press('Continue');

  await press('Back');

  expect(screen.getByRole('checkbox', { name: 'Touring' })).toBeChecked();
});

test('keeps the topics that a guest followed from a link', async () => {
  await renderApp({ path: 'account/topics' });
  await press('Touring', 'checkbox');

  await press('Save topics');

  await screen.findByRole('button', { name: 'Skip' });
  expect(screen.getByRole('checkbox', { name: 'Touring' })).toBeChecked();
});

test('merges the topics and ZIP into the profile at sign-in', async () => {
  const rider = await testApi.signIn();
  await rider.client.patch('/profile', { topics: ['gear'] });
  await renderApp({ path: 'account' });
  await press('DIY', 'checkbox');
  await press('Continue');
  await press('Enter a ZIP code instead');
  await fillField('ZIP code', '28801-1234');
  await press('Continue');

  await press('Sign in');
  await signInThroughScreens(rider.email);

  await waitFor(async () =>
    expect(await rider.client.get('/profile')).toMatchObject({ topics: ['diy', 'gear'], home_zip: '28801' }),
  );
});
