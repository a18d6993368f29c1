import { useGetVehicleQuery, type VehicleSummary } from '@/api/generated/endpoints';
import { useListedSummary } from '@/hooks/useListedSummary';

export function useCachedVehicle(vehicleId: string): VehicleSummary | undefined {
  const summary = useListedSummary(vehicleId);
  return useGetVehicleQuery({ vehicleId }).currentData ?? summary;
}
