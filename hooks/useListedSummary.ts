import type { VehicleSummary } from '@/api/generated/endpoints';
import { flattenPages } from '@/api/pagination';
import { vehiclesApi } from '@/api/vehicles';
import { useAppSelector } from '@/store/hooks';

/** Finds a vehicle in the cached lists, so that its screen opens before its details arrive, and offline. */
export function useListedSummary(vehicleId: string): VehicleSummary | undefined {
  return useAppSelector((state) => {
    const { vehiclePages, savedVehiclePages } = vehiclesApi.endpoints;
    const searches = vehiclesApi.util.selectCachedArgsForQuery(state, 'vehiclePages');
    const lists = [...searches.map((args) => vehiclePages.select(args)(state)), savedVehiclePages.select()(state)];
    return lists.flatMap(({ data }) => flattenPages(data)).find(({ id }) => id === vehicleId);
  });
}
