import type { OrderVehicle } from '@/api/generated/endpoints';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

type Props = { vehicle: Omit<OrderVehicle, 'vin'>; priceCents?: number };

export function VehicleRow({ vehicle, priceCents }: Props) {
  return (
    <ThumbnailRow
      photoKey={vehicle.photo_keys[0]}
      fallbackIcon={VEHICLE_TYPE_ICONS[vehicle.type]}
      title={formatVehicleTitle(vehicle)}
      description={joinDetails(priceCents !== undefined && formatCents(priceCents), formatVehicleUsage(vehicle))}
    />
  );
}
