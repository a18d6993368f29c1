import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import type { LocalFile } from '@/device/files';

import { useFeedback } from './useFeedback';

/** Returns a function that asks for the camera or the library, and resolves to at most `limit` JPEG files. */
export function usePhotoPicker(): (limit: number) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { choose, confirm, showToast } = useFeedback();

  async function takePhoto() {
    const result = await photos.takePhoto();
    if (result !== 'permission_denied') return result;
    const shouldOpenSettings = await confirm({
      title: t('photos.cameraDenied.title'),
      message: t('photos.cameraDenied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await openSettings();
    return [];
  }

  return async (limit) => {
    const pickFiles = await choose({
      title: t('photos.add', { count: limit }),
      choices: [
        { label: t('photos.takePhoto'), icon: 'camera-outline', value: takePhoto },
        {
          label: t('photos.chooseFromLibrary'),
          icon: 'image-multiple-outline',
          value: () => photos.pickFromLibrary(limit),
        },
      ],
    });
    try {
      return ((await pickFiles?.()) ?? []).slice(0, limit);
    } catch {
      showToast(t('errors.damaged_image'));
      return [];
    }
  };
}
