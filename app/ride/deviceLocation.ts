import { api } from '@/api/generated/endpoints';
import type { DeviceAdapters } from '@/device';
import type { Coordinates } from '@/utils/geo';

// As a query, one position serves every Ride screen and is read again when the app returns from the system settings.
export const { useDevicePositionQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    devicePosition: builder.query<Coordinates | null, void>({
      async queryFn(_args, { extra }) {
        const { location } = (extra as { device: DeviceAdapters }).device;
        return { data: (await location.getPermission()) === 'granted' ? await location.getPosition() : null };
      },
    }),
  }),
});
