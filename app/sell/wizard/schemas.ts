import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { DAMAGE_TYPES } from '@/components/offer/damageTypes';
import { vehicleDetailsSchema, vehicleIdentitySchema } from '@/components/vehicle/vehicleSchemas';
import { createCentsSchema, createTextSchema, zipCodeSchema } from '@/utils/fieldSchemas';

const offerLimits = limits.OfferCreate;

const lienSchema = z.discriminatedUnion(
  'has_lien',
  [
    z
      .object({ has_lien: z.literal(false) })
      .transform((values) => ({ ...values, lienholder_name: null, lien_payoff_cents: 0 })),
    z.object({
      has_lien: z.literal(true),
      lienholder_name: createTextSchema(offerLimits.lienholder_name),
      lien_payoff_cents: createCentsSchema({ ...offerLimits.lien_payoff_cents, minimum: 1 }),
    }),
  ],
  { error: () => t('validation.pickOne') },
);

export const historySchema = z
  .object({
    known_damage: z.array(z.enum(DAMAGE_TYPES)),
    damage_notes: createTextSchema(offerLimits.damage_notes),
    zip: zipCodeSchema,
  })
  .and(lienSchema);

/** Converts a finished draft to the body of an offer request, without its photos. */
export const requestSchema = z
  .object({ kind: z.enum(['sell', 'trade']) })
  .and(vehicleIdentitySchema)
  .and(vehicleDetailsSchema)
  .and(historySchema);

export type OfferRequestFields = z.output<typeof requestSchema>;
