import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { InventoryVehicle } from '@/api/generated/endpoints';
import { ASHEVILLE, createEvent } from '@/e2e/factories/rideGuides';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';
import { createTestDevice, type TestDevice } from '@/e2e/support/testDevice';

const CACHE_KEY = 'offline-cache';
const VEHICLE_TITLE = '2019 Yamaha MT-09';
const VEHICLE_DESCRIPTION = 'New tires last spring';

let staff: TestUser;
let vehicle: InventoryVehicle;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
  vehicle = await createListedVehicle(staff, { description: VEHICLE_DESCRIPTION });
});

const readCache = () => AsyncStorage.getItem(CACHE_KEY);

/** Opens the app online, and closes it once `text` is in the stored cache. The device is then offline. */
async function visitThenDisconnect(text: string, options: Parameters<typeof renderApp>[0] = {}): Promise<TestDevice> {
  const device = await renderApp(options);
  await waitFor(async () => expect(await readCache()).toContain(text));
  await screen.unmount();
  device.setOffline(true);
  return device;
}

async function signInWithSavedVehicle() {
  const user = await testApi.signIn();
  await user.client.put(`/saved-vehicles/${vehicle.id}`);
  return user;
}

describe('after a restart offline', () => {
  test('the inventory is shown and marked offline', async () => {
    await renderApp({ device: await visitThenDisconnect(vehicle.id) });

    expect(await screen.findByText(VEHICLE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('an opened vehicle is shown in full', async () => {
    const path = `vehicles/${vehicle.id}`;

    await renderApp({ path, device: await visitThenDisconnect(VEHICLE_DESCRIPTION, { path }) });

    expect(await screen.findByText(VEHICLE_DESCRIPTION)).toBeOnTheScreen();
  });

  test('the saved vehicles are shown', async () => {
    const user = await signInWithSavedVehicle();

    await renderApp({ path: 'saved', device: await visitThenDisconnect('savedVehiclePages', { path: 'saved', user }) });

    expect(await screen.findByText(VEHICLE_TITLE)).toBeOnTheScreen();
  });

  test('the last Ride results are shown, although the phone has no position', async () => {
    await createEvent(staff, { title: 'Spring Rally' });
    const device = createTestDevice();
    device.location.grantAt(ASHEVILLE);
    await device.location.requestPermission();
    await visitThenDisconnect('Spring Rally', { path: 'ride', device });
    device.location.grantAt(null);

    await renderApp({ path: 'ride', device });

    expect(await screen.findByText('Spring Rally')).toBeOnTheScreen();
  });

  test('reconnecting refreshes the screen', async () => {
    const device = await renderApp({ device: await visitThenDisconnect(vehicle.id) });
    await screen.findByText('$8,500');
    await setVehiclePrice(staff, vehicle, 990_000);

    await act(() => device.setOffline(false));

    expect(await screen.findByText('$9,900')).toBeOnTheScreen();
  });

  test('a cache of another version is discarded', async () => {
    const device = await visitThenDisconnect(vehicle.id);
    await AsyncStorage.mergeItem(CACHE_KEY, JSON.stringify({ version: 0 }));

    await renderApp({ device });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText(VEHICLE_TITLE)).toBeNull();
  });
});

describe('the next user', () => {
  test('finds nothing in storage of a user whose session ended', async () => {
    const user = await testApi.signIn();
    const device = await visitThenDisconnect(user.email, { path: 'account', user });
    await user.client.delete('/auth/session');
    device.setOffline(false);

    await renderApp({ device });

    await waitFor(async () => expect(String(await readCache())).not.toContain(user.email));
  });

  test('finds nothing in storage of a user whose token was lost', async () => {
    const user = await testApi.signIn();
    const device = await visitThenDisconnect(user.email, { path: 'account', user });
    await device.tokenStorage.clear();

    await renderApp({ device });

    await waitFor(async () => expect(String(await readCache())).not.toContain(user.email));
  });
});
