import { t } from 'i18next';
import { z } from 'zod';

import type { VehicleType, VinFormat } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { createOptionalSchema, createTextSchema, createWholeNumberSchema } from '@/utils/fieldSchemas';
import { findVinError, FIRST_STANDARD_VIN_YEAR, type IdentifierKind, normalizeVin } from '@/utils/vin';

import { VEHICLE_TYPES } from './vehicleTypes';

const vehicleLimits = limits.VehicleUpdate;

export function getIdentifierKind(type: VehicleType, vinFormat: VinFormat): IdentifierKind {
  if (vinFormat !== 'standard') return 'serial_number';
  return type === 'watercraft' ? 'hull_number' : 'vin';
}

/** The values of `VehicleIdentityFields`. */
export const vehicleIdentitySchema = z
  .object({
    type: z.enum(VEHICLE_TYPES),
    vin_format: z.enum(['standard', 'older', 'off_road_or_imported']),
    vin: z.string().transform(normalizeVin),
  })
  .superRefine(({ type, vin_format, vin }, context) => {
    const errorCode = findVinError(vin, getIdentifierKind(type, vin_format));
    if (errorCode) context.addIssue({ code: 'custom', path: ['vin'], message: t(`errors.${errorCode}`) });
  });

/** The values of `VehicleDetailsFields`. */
export const vehicleDetailsSchema = z
  .object({
    vin_format: z.enum(['standard', 'older', 'off_road_or_imported']),
    year: createWholeNumberSchema({ ...vehicleLimits.year, maximum: new Date().getFullYear() + 1 }, String),
    make: createTextSchema(vehicleLimits.make),
    model: createTextSchema(vehicleLimits.model),
    mileage: createOptionalSchema(createWholeNumberSchema(vehicleLimits.mileage)),
    engine_hours: createOptionalSchema(createWholeNumberSchema(vehicleLimits.engine_hours)),
    condition: z
      .number()
      .nullable()
      .pipe(z.number({ error: () => t('validation.pickOne') })),
  })
  .refine(({ vin_format, year }) => vin_format !== 'older' || year < FIRST_STANDARD_VIN_YEAR, {
    path: ['year'],
    error: () => t('errors.older_vehicle_year'),
  });

export type VehicleIdentityValues = z.input<typeof vehicleIdentitySchema>;
export type VehicleDetailsValues = z.input<typeof vehicleDetailsSchema>;
