import { t } from 'i18next';
import { z } from 'zod';

import type { FormPhoto } from '@/components/photos/photoSchema';

export type FormDocument = FormPhoto & { isPdf: boolean };

const documentKeysSchema = z
  .array(z.custom<FormDocument>())
  .min(1, { error: () => t('sell.paperwork.documents.required') })
  .refine((documents) => documents.every(({ key }) => key), {
    error: () => t('sell.paperwork.documents.waitForUploads'),
  })
  .transform((documents) => documents.flatMap(({ key }) => key ?? []));

export const documentsSchema = z.object({ doc_keys: documentKeysSchema, identity_doc_keys: documentKeysSchema });

export function buildFormDocuments(keys: string[], pdfKeys: string[]): FormDocument[] {
  return keys.map((key) => ({ id: key, key, isPdf: pdfKeys.includes(key) }));
}
