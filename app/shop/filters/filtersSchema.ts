import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { VEHICLE_TYPES } from '@/components/vehicle/vehicleTypes';
import type { VehicleFilters } from '@/store/shopSlice';
import { createCentsSchema, createOptionalSchema, createWholeNumberSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

const priceSchema = createOptionalSchema(createCentsSchema({ ...limits.VehicleUpdate.price_cents, minimum: 0 }));
const yearSchema = createOptionalSchema(createWholeNumberSchema(limits.VehicleUpdate.year, String));

function isOrderedRange(minimum: number | null, maximum: number | null): boolean {
  return minimum === null || maximum === null || minimum <= maximum;
}

export const filtersSchema = z
  .object({
    type: z.array(z.enum(VEHICLE_TYPES)),
    make: z.array(z.string()),
    priceMinCents: priceSchema,
    priceMaxCents: priceSchema,
    yearMin: yearSchema,
    yearMax: yearSchema,
    mileageMax: createOptionalSchema(createWholeNumberSchema(limits.VehicleUpdate.mileage)),
  })
  .refine((filters) => isOrderedRange(filters.priceMinCents, filters.priceMaxCents), {
    path: ['priceMaxCents'],
    error: () => t('shop.filters.priceOrder'),
  })
  .refine((filters) => isOrderedRange(filters.yearMin, filters.yearMax), {
    path: ['yearMax'],
    error: () => t('shop.filters.yearOrder'),
  });

export function buildFilterValues(filters: VehicleFilters): z.input<typeof filtersSchema> {
  return {
    type: filters.type ?? [],
    make: filters.make ?? [],
    priceMinCents: filters.priceMinCents ? formatCents(filters.priceMinCents) : '',
    priceMaxCents: filters.priceMaxCents ? formatCents(filters.priceMaxCents) : '',
    yearMin: String(filters.yearMin ?? ''),
    yearMax: String(filters.yearMax ?? ''),
    mileageMax: String(filters.mileageMax ?? ''),
  };
}
