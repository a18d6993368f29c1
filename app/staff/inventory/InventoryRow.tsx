import { useNavigation } from '@react-navigation/native';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { InventoryStatusChip } from './InventoryStatusChip';

export function InventoryRow({ vehicle }: { vehicle: VehicleSummary }) {
  const navigation = useNavigation();
  return (
    <ThumbnailRow
      photoKey={vehicle.photo_keys[0]}
      fallbackIcon={VEHICLE_TYPE_ICONS[vehicle.type]}
      title={formatVehicleTitle(vehicle)}
      description={joinDetails(formatCents(vehicle.price_cents), formatVehicleUsage(vehicle))}
      status={<InventoryStatusChip status={vehicle.status} />}
      onPress={() => navigation.navigate('StaffVehicle', { vehicleId: vehicle.id })}
    />
  );
}
