import { z } from 'zod';

import type { VehicleDetail } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { buildFormPhotos, photoKeysSchema } from '@/components/photos/photoSchema';
import { vehicleDetailsSchema, vehicleIdentitySchema } from '@/components/vehicle/vehicleSchemas';
import { EMPTY_VEHICLE_VALUES } from '@/store/vehicleValues';
import { createCentsSchema, createTextSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

import { buildConditionReportValues, conditionReportSchema } from './conditionReportSchema';

export const TITLE_STATUSES = ['clean', 'rebuilt', 'salvage', 'bill_of_sale'] as const;

export const listingSchema = vehicleIdentitySchema.and(vehicleDetailsSchema).and(
  z.object({
    price_cents: createCentsSchema(limits.VehicleUpdate.price_cents),
    description: createTextSchema(limits.VehicleUpdate.description),
    photo_keys: photoKeysSchema,
    title_status: z.enum(TITLE_STATUSES).nullable(),
    condition_report: conditionReportSchema.nullable(),
  }),
);

export type ListingValues = z.input<typeof listingSchema>;

const EMPTY_LISTING_VALUES: ListingValues = {
  ...EMPTY_VEHICLE_VALUES,
  price_cents: '',
  description: '',
  photo_keys: [],
  title_status: null,
  condition_report: null,
};

export function buildListingValues(vehicle?: VehicleDetail): ListingValues {
  if (!vehicle) return EMPTY_LISTING_VALUES;
  const { type, vin, vin_format, make, model, condition, description, title_status } = vehicle;
  return {
    type,
    vin,
    vin_format,
    make,
    model,
    condition,
    description,
    title_status,
    year: String(vehicle.year),
    mileage: String(vehicle.mileage ?? ''),
    engine_hours: String(vehicle.engine_hours ?? ''),
    price_cents: formatCents(vehicle.price_cents),
    photo_keys: buildFormPhotos(vehicle.photo_keys),
    condition_report: vehicle.condition_report && buildConditionReportValues(vehicle.condition_report),
  };
}
