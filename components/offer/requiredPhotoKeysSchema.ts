import { t } from 'i18next';

import { photoKeysSchema } from '@/components/photos/photoSchema';

export const requiredPhotoKeysSchema = photoKeysSchema.refine((keys) => keys.length > 0, {
  error: () => t('sell.photoRequired'),
});
