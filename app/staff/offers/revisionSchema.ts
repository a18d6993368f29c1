import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { DAMAGE_TYPES } from '@/components/offer/damageTypes';
import { photoKeysSchema } from '@/components/photos/photoSchema';
import { createCentsSchema, createTextSchema } from '@/utils/fieldSchemas';

const deductionSchema = z.object({
  damage_type: z
    .string()
    .pipe(z.enum([...DAMAGE_TYPES, 'other'], { error: () => t('validation.pickOne') }))
    .transform((damageType) => (damageType === 'other' ? null : damageType)),
  description: createTextSchema(limits.DeductionInput.description),
  amount_cents: createCentsSchema(limits.DeductionInput.amount_cents),
  photo_keys: photoKeysSchema.refine((keys) => keys.length > 0, { error: () => t('sell.photoRequired') }),
});

export const EMPTY_DEDUCTION: z.input<typeof deductionSchema> = {
  damage_type: '',
  description: '',
  amount_cents: '',
  photo_keys: [],
};

export function sumDeductions(deductions: { amount_cents: number }[]): number {
  return deductions.reduce((total, deduction) => total + deduction.amount_cents, 0);
}

export function createRevisionSchema(offerCents: number) {
  return z.object({ deductions: z.array(deductionSchema) }).superRefine(({ deductions }, context) => {
    if (sumDeductions(deductions) >= offerCents) {
      const path = ['deductions', deductions.length - 1, 'amount_cents'];
      context.addIssue({ code: 'custom', path, message: t('sell.errors.deductions_exceed_offer') });
    }
  });
}
