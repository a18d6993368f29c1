import { screen, userEvent } from '@testing-library/react-native';

import { fillField, press, renderApp, signInThroughScreens, testApi } from '@/e2e/support/renderApp';
import type { TestDevice } from '@/e2e/support/testDevice';

const EMAIL = 'seller@example.com';
const VIN = 'JYARJ12E97A021125';
const LOCKED_MESSAGE = /You've been signed out/;

/** Signs in through the screens, which records the draft's owner, and opens the Sell tab. */
async function signInAsSeller() {
  const device = await renderApp({ path: 'account' });
  await press('Sign in');
  await signInThroughScreens(EMAIL);
  await screen.findByRole('button', { name: 'Sign out' });
  await userEvent.press(screen.getByLabelText('Sell/Trade'));
  return device;
}

async function startDraftThenRevokeSession() {
  const device = await signInAsSeller();
  await press(/Same-day deposit/);
  await fillField('VIN', VIN);
  await press('Continue');
  await screen.findByText('Tell us about it');
  await screen.unmount();
  await revokeSession(device);
  return device;
}

async function revokeSession(device: TestDevice) {
  const headers = { Authorization: `Bearer ${await device.tokenStorage.read()}` };
  await testApi.client.delete('/auth/session', { headers });
}

test('the Sell tab shows no detail of a locked draft', async () => {
  await renderApp({ path: 'sell', device: await startDraftThenRevokeSession() });

  expect(await screen.findByText(LOCKED_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(VIN))).toBeNull();
});

test('the wizard resumes when the draft’s owner signs in again', async () => {
  const device = await startDraftThenRevokeSession();
  await renderApp({ path: 'sell/new', device });
  await screen.findByText(LOCKED_MESSAGE);

  await press('Sign in');
  await signInThroughScreens(EMAIL);

  expect(await screen.findByLabelText('Make')).toHaveDisplayValue('Yamaha');
});

test('a guest can start a draft after a launch without the last user’s token', async () => {
  const device = await signInAsSeller();
  await screen.unmount();
  await device.tokenStorage.clear();

  await renderApp({ path: 'sell/new', device });

  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue('');
});
