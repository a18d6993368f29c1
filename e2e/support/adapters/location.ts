import type { LocationPermission } from '@/device/location';
import type { Coordinates } from '@/utils/geo';

/** A rider who has not been asked yet, and who refuses unless `grantAt` was called. */
export function createLocation() {
  let permission: LocationPermission = 'undetermined';
  let answer: LocationPermission = 'denied';
  let position: Coordinates | null = null;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<LocationPermission> => (permission = answer)),
    getPosition: jest.fn(async () => (permission === 'granted' ? position : null)),
    /** Grants the next request. A null position is a phone with no fix. */
    grantAt(coordinates: Coordinates | null) {
      answer = 'granted';
      position = coordinates;
    },
  };
}
