import type { VehicleType, VinFormat } from '@/api/generated/endpoints';

/** The fields that describe a vehicle, as typed in the sell wizard and the inventory editor. */
export type VehicleValues = {
  type: VehicleType;
  vin_format: VinFormat;
  vin: string;
  year: string;
  make: string;
  model: string;
  mileage: string;
  engine_hours: string;
  condition: number | null;
};

export const EMPTY_VEHICLE_VALUES: VehicleValues = {
  type: 'motorcycle',
  vin_format: 'standard',
  vin: '',
  year: '',
  make: '',
  model: '',
  mileage: '',
  engine_hours: '',
  condition: null,
};
