import { t } from 'i18next';
import { z } from 'zod';

import type { Address } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { createTextSchema, zipCodeSchema } from '@/utils/fieldSchemas';

export const addressSchema = z.object({
  name: createTextSchema(limits.Address.name),
  phone: z
    .string()
    .transform((text) => text.replace(/[\s().+-]/g, ''))
    .refine((digits) => /^1?[2-9]\d{9}$/.test(digits), { error: () => t('errors.invalid_phone') }),
  street: createTextSchema(limits.Address.street),
  city: createTextSchema(limits.Address.city),
  state: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.enum(limits.Address.state.enum, { error: () => t('validation.stateCode') })),
  zip: zipCodeSchema,
});

export type AddressValues = z.input<typeof addressSchema>;

export const EMPTY_ADDRESS: AddressValues = { name: '', phone: '', street: '', city: '', state: '', zip: '' };

type PostalAddress = Pick<Address, 'street' | 'city' | 'state' | 'zip'>;

export function formatAddress({ street, city, state, zip }: PostalAddress): string {
  return `${street}, ${city}, ${state} ${zip}`;
}

export function formatMultilineAddress({ street, city, state, zip }: PostalAddress): string {
  return `${street}\n${city}, ${state} ${zip}`;
}

export function formatPhoneNumber(digits: string): string {
  return digits.replace(/^1?(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function buildAddressValues(address: Address): AddressValues {
  return { ...address, phone: formatPhoneNumber(address.phone) };
}
