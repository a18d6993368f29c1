import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinates } from '@/utils/geo';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 8_000;

/** After `denied` the app may ask again; after `blocked` only the system settings can grant it. */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'undetermined';

export type LocationAdapter = {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Resolves to null when location services are off or no fix arrives in time. */
  getPosition: () => Promise<Coordinates | null>;
};

function convertPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function waitForCurrentPosition(): Promise<LocationObject | null> {
  return Promise.race([
    // Android's settings dialog would reopen each time the app returns to the foreground.
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }),
    new Promise<null>((resolve) => setTimeout(resolve, POSITION_TIMEOUT_MS, null)),
  ]);
}

export const location: LocationAdapter = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  async getPosition() {
    try {
      const position =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ?? (await waitForCurrentPosition());
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    } catch {
      return null;
    }
  },
};
