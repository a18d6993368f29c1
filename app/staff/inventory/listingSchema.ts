import { z } from 'zod';

import type { VehicleDetail } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { buildFormPhotos, photoKeysSchema } from '@/components/photos/photoSchema';
import { EMPTY_VEHICLE_VALUES, vehicleDetailsSchema, vehicleIdentitySchema } from '@/components/vehicle/vehicleSchemas';
import { createCentsSchema, createTextSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

export const listingSchema = vehicleIdentitySchema.and(vehicleDetailsSchema).and(
  z.object({
    price_cents: createCentsSchema(limits.VehicleUpdate.price_cents),
    description: createTextSchema(limits.VehicleUpdate.description),
    photo_keys: photoKeysSchema,
  }),
);

export type ListingValues = z.input<typeof listingSchema>;

export function buildListingValues(vehicle?: VehicleDetail): ListingValues {
  if (!vehicle) return { ...EMPTY_VEHICLE_VALUES, price_cents: '', description: '', photo_keys: [] };
  const { type, vin, vin_format, make, model, condition, description } = vehicle;
  return {
    type,
    vin,
    vin_format,
    make,
    model,
    condition,
    description,
    year: String(vehicle.year),
    mileage: String(vehicle.mileage ?? ''),
    engine_hours: String(vehicle.engine_hours ?? ''),
    price_cents: formatCents(vehicle.price_cents),
    photo_keys: buildFormPhotos(vehicle.photo_keys),
  };
}
