import { t } from 'i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { createTextSchema } from '@/utils/fieldSchemas';

const digitsSchema = z.string().overwrite((text) => text.replace(/[\s-]/g, ''));

/** The server checks the routing number's checksum. Nothing can check an account number, so it is typed twice. */
export const bankAccountSchema = z
  .object({
    account_holder: createTextSchema(limits.BankAccountInput.account_holder),
    routing_number: digitsSchema.regex(/^\d{9}$/, { error: () => t('sell.errors.routing_number_length') }),
    account_number: digitsSchema.regex(/^\d{5,17}$/, { error: () => t('sell.errors.account_number_length') }),
    repeated_account_number: digitsSchema,
  })
  .refine((values) => values.account_number === values.repeated_account_number, {
    path: ['repeated_account_number'],
    error: () => t('sell.paperwork.bank_account.mismatch'),
  })
  .transform(({ account_holder, routing_number, account_number }) => ({
    account_holder,
    routing_number,
    account_number,
  }));
