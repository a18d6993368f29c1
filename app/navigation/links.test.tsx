import { setTimeout as sleep } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createListedVehicle } from '@/e2e/factories/vehicles';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';

const VEHICLE_DESCRIPTION = 'New tires last spring';

let sharedUrl: string;

beforeEach(async () => {
  const vehicle = await createListedVehicle(await testApi.signInAsStaff(), { description: VEHICLE_DESCRIPTION });
  sharedUrl = `${testApi.url}/share/vehicles/${vehicle.id}`;
});

test('a launch opens a link that the system is slow to report', async () => {
  // React Navigation's own limit is 150 ms.
  jest.mocked(Linking.getInitialURL).mockImplementationOnce(() => sleep(300, sharedUrl));

  await renderApp();

  expect(await screen.findByText(VEHICLE_DESCRIPTION)).toBeOnTheScreen();
});

test('Back from the screen that a launch opened goes to the Shop', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(sharedUrl);
  await renderApp();
  await screen.findByText(VEHICLE_DESCRIPTION);

  await press('Back');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('a running app opens a link', async () => {
  await renderApp();
  await screen.findByRole('searchbox');
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  await act(() => listener({ url: sharedUrl }));

  expect(await screen.findByText(VEHICLE_DESCRIPTION)).toBeOnTheScreen();
});
