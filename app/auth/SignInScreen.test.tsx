import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createListedVehicle } from '@/e2e/factories/vehicles';
import { fillField, press, renderApp, signInThroughScreens, testApi } from '@/e2e/support/renderApp';

const EMAIL = 'rider@example.com';

async function openSignIn() {
  const device = await renderApp({ path: 'saved' });
  await press('Sign in');
  return device;
}

async function requestCode() {
  await fillField('Email', EMAIL);
  await press('Email me a code');
  await screen.findByText('Check your email');
  return testApi.readSignInCode(EMAIL);
}

test('completes the save that asked for sign-in', async () => {
  const vehicle = await createListedVehicle(await testApi.signInAsStaff());
  await renderApp();
  await press('Save 2019 Yamaha MT-09');

  await signInThroughScreens(EMAIL);

  const rider = await testApi.signIn(EMAIL);
  await waitFor(async () => expect(await rider.client.get('/saved-vehicles/ids')).toEqual([vehicle.id]));
  expect(await screen.findByRole('button', { name: 'Remove 2019 Yamaha MT-09 from saved' })).toBeOnTheScreen();
});

test('shows an error beside a malformed email', async () => {
  await openSignIn();

  await fillField('Email', 'rider@');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

test('clears an incorrect code and says why', async () => {
  await openSignIn();
  const code = await requestCode();

  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('retries a code that did not reach the server', async () => {
  const device = await openSignIn();
  const code = await requestCode();
  await act(() => device.setOffline(true));
  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await screen.findByText(/We can't reach Kickstand/);

  await act(() => device.setOffline(false));
  await press('Try again');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('returns to the code already sent when the same email is entered again', async () => {
  await openSignIn();
  await requestCode();
  await press('Use a different email');

  await press('Email me a code');

  expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
});

test('goes back from the code to the email that was entered', async () => {
  await openSignIn();
  await requestCode();

  await press('Back');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('signs the user out when the server has revoked the session', async () => {
  const rider = await testApi.signIn();
  await rider.client.delete('/auth/session');

  const device = await renderApp({ path: 'saved', user: rider });

  expect(await screen.findByText('Sign in to save vehicles')).toBeOnTheScreen();
  expect(await device.tokenStorage.read()).toBeNull();
});
