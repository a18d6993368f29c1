import type { LocationAdapter, LocationPermission } from '@/device/location';
import type { Coordinates } from '@/utils/geo';

const POSITION_TIMEOUT_MS = 8_000;
const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'undetermined',
};

async function getPermission(): Promise<LocationPermission> {
  return PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

function getPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );
}

export const location: LocationAdapter = {
  getPermission,
  getPosition,
  // A browser asks for permission when the position is first read.
  requestPermission: () => getPosition().then(getPermission),
};
