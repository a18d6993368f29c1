import { useMemo } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { usePreferences } from '@/hooks/usePreferences';
import { useAppSelector } from '@/store/hooks';
import { selectRideSettings } from '@/store/rideSlice';
import type { Coordinates } from '@/utils/geo';
import { findZipCentroid } from '@/utils/zipCodes';

import { useDevicePositionQuery } from './deviceLocation';

/** The point that distances are measured from. `zip` is null when it is the device's position. */
export type Origin = { coordinates: Coordinates; zip: string | null };

function findZipOrigin(zip: string | null): Origin | null {
  const coordinates = zip && findZipCentroid(zip);
  return coordinates ? { coordinates, zip } : null;
}

/** Returns the device's position, else the entered ZIP, else the home ZIP. */
export function useOrigin(): { origin: Origin | null; isLoading: boolean } {
  const isOffline = useIsOffline();
  // Offline, the stored position is kept, because the stored results are the ones for that position.
  const { data: position, isLoading } = useDevicePositionQuery(
    undefined,
    isOffline ? { refetchOnMountOrArgChange: false, refetchOnFocus: false } : undefined,
  );
  const { enteredZip, isZipPreferred } = useAppSelector(selectRideSettings);
  const { homeZip, isLoading: isHomeZipLoading } = usePreferences();

  return useMemo(() => {
    if (!isZipPreferred && isLoading) return { origin: null, isLoading };
    if (!isZipPreferred && position) return { origin: { coordinates: position, zip: null }, isLoading: false };
    return { origin: findZipOrigin(enteredZip ?? homeZip), isLoading: !enteredZip && isHomeZipLoading };
  }, [position, isLoading, enteredZip, isZipPreferred, homeZip, isHomeZipLoading]);
}
