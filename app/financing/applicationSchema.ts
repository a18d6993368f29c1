import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { t } from 'i18next';
import { z } from 'zod';

import type { Employment } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { addressSchema } from '@/components/form/addressSchema';
import { createCentsSchema } from '@/utils/fieldSchemas';

/** Identifies the text of `financing.consent.label`. A change to that text needs a new version on the server. */
export const CONSENT_VERSION = 'credit-check-1';
export const EMPLOYMENT_TYPES = [
  'employed',
  'self_employed',
  'military',
  'retired',
  'student',
  'other',
] as const satisfies Employment[];

const MIN_AGE = 18;
const MAX_AGE = 120;

/** Reads "04/12/1988", "4-12-1988" or "04121988". */
function parseBirthDate(text: string): Date | null {
  const match = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/.exec(text) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(text);
  if (!match) return null;
  const [month = 0, day = 0, year = 0] = match.slice(1).map(Number);
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}

function hasEligibleAge(birthDate: Date): boolean {
  const age = differenceInYears(new Date(), birthDate);
  return age >= MIN_AGE && age <= MAX_AGE;
}

export const applicationSchema = z.object({
  address: addressSchema,
  date_of_birth: z
    .string()
    .trim()
    .transform(parseBirthDate)
    .pipe(
      z
        .date({ error: () => t('financing.identity.invalidDate') })
        .refine(hasEligibleAge, { error: () => t('financing.errors.invalid_age') })
        .transform((date) => format(date, 'yyyy-MM-dd')),
    ),
  employment: z.string().pipe(z.enum(EMPLOYMENT_TYPES, { error: () => t('validation.pickOne') })),
  income_cents: createCentsSchema(limits.FinanceApplicationCreate.income_cents),
  housing_cents: createCentsSchema(limits.FinanceApplicationCreate.housing_cents),
  ssn: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .refine((digits) => /^\d{9}$/.test(digits), { error: () => t('financing.errors.invalid_ssn') }),
  hasConsented: z.boolean().refine(Boolean, { error: () => t('financing.consent.required') }),
});

export type ApplicationValues = z.input<typeof applicationSchema>;
export type ApplicationInput = z.output<typeof applicationSchema>;

export const APPLICATION_STEPS = [
  { name: 'identity', fields: ['address', 'date_of_birth'] },
  { name: 'income', fields: ['employment', 'income_cents', 'housing_cents'] },
  { name: 'consent', fields: ['ssn', 'hasConsented'] },
] as const satisfies { name: string; fields: (keyof ApplicationValues)[] }[];
