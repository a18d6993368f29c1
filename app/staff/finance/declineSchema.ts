import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { createTextSchema } from '@/utils/fieldSchemas';

export const COMMON_REASONS = [
  'income',
  'obligations',
  'history',
  'delinquency',
  'employment',
  'verification',
  'collateral',
] as const;

const { minItems, maxItems, items } = limits.LoanDecline.reasons;

export const declineSchema = z
  .object({ reasons: z.array(z.string()), otherReason: createTextSchema({ maxLength: items.maxLength }) })
  .transform(({ reasons, otherReason }) => (otherReason ? [...reasons, otherReason] : reasons))
  .refine(({ length }) => length >= minItems && length <= maxItems, {
    path: ['reasons'],
    error: () => t('financing.staff.decline.reasonCount', { minimum: minItems, maximum: maxItems }),
  });
