import { t } from 'i18next';
import { z } from 'zod';

import type { LocalFile } from '@/device/files';

/** A photo in a form: `file` is set when it was picked on this device, and `key` once it has uploaded. */
export type FormPhoto = { id: string; file?: LocalFile; key?: string };

/** Converts a list of `FormPhoto` to media keys, and refuses it while one has not uploaded. */
export const photoKeysSchema = z
  .array(z.custom<FormPhoto>())
  .refine((photos) => photos.every((photo) => photo.key), { error: () => t('photos.waitForUploads') })
  .transform((photos) => photos.flatMap((photo) => photo.key ?? []));

export function buildFormPhotos(keys: string[]): FormPhoto[] {
  return keys.map((key) => ({ id: key, key }));
}
