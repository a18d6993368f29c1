import { t } from 'i18next';
import { z } from 'zod';

import { formatCents, parseCents } from './money';
import { formatNumber, parseWholeNumber } from './numbers';
import { parseZipCode } from './zipCodes';

// Each schema takes the text as typed. Pass it the field's entry in `api/generated/limits`.

type NumberLimits = { minimum: number; maximum: number };

function createNumberSchema(
  parse: (text: string) => number | null,
  format: (value: number) => string,
  { minimum, maximum }: NumberLimits,
  getFormatMessage: () => string,
) {
  const rangeError = { error: () => t('validation.range', { minimum: format(minimum), maximum: format(maximum) }) };
  return z
    .string()
    .trim()
    .min(1, { error: () => t('validation.required') })
    .transform(parse)
    .pipe(z.number({ error: getFormatMessage }).min(minimum, rangeError).max(maximum, rangeError));
}

export function createWholeNumberSchema(limits: NumberLimits, format = formatNumber) {
  return createNumberSchema(parseWholeNumber, format, limits, () => t('validation.wholeNumber'));
}

/** Converts typed dollars to cents. */
export function createCentsSchema(limits: NumberLimits) {
  return createNumberSchema(parseCents, formatCents, limits, () => t('validation.amount'));
}

export function createTextSchema({ minLength = 0, maxLength }: { minLength?: number; maxLength: number }) {
  return z
    .string()
    .trim()
    .min(minLength, { error: () => t('validation.required') })
    .max(maxLength, { error: () => t('validation.tooLong', { maximum: formatNumber(maxLength) }) });
}

/** Converts an empty field to null, and checks any other text with `schema`. */
export function createOptionalSchema<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export const zipCodeSchema = z
  .string()
  .transform(parseZipCode)
  .pipe(z.string({ error: () => t('errors.invalid_zip') }));
