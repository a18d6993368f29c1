import { useTranslation } from 'react-i18next';

import { buildAuthorizationHeader } from '@/api/httpClient';
import { useDevice } from '@/device';
import { selectApiUrl } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';

import { useFeedback } from './useFeedback';

export function useSharing() {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { showToast } = useFeedback();
  const apiUrl = useAppSelector(selectApiUrl);
  const token = useAppSelector(selectToken);

  return {
    /** Shares the web address of the screen whose deep link path is `path`, such as `vehicles/123`. */
    async shareLink(title: string, path: string) {
      await sharing.shareText(`${title}\n${apiUrl}/share/${path}`);
    },
    /** Shares the file that the API serves at `path`, such as `/media/abc`. */
    async shareFile(path: string, fileName: string, mimeType: string) {
      const safeFileName = fileName.replace(/[^\w.-]+/g, '-');
      try {
        await sharing.shareFile({
          url: `${apiUrl}${path}`,
          headers: buildAuthorizationHeader(token),
          fileName: safeFileName,
          mimeType,
        });
      } catch {
        showToast(t('common.downloadFailed'));
      }
    },
  };
}
