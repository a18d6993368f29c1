import { useTranslation } from 'react-i18next';

import { isApiError, isNotFound } from '@/api/errors';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useHideOfflineBanner } from './OfflineBanner';

type Props = {
  error: unknown;
  onRetry: () => void;
  /** Offered in place of a retry when the record does not exist. */
  onBack?: () => void;
  /** Replaces the error's own message when the record does not exist. */
  notFoundMessage?: string;
};

export function ErrorState({ error, onRetry, onBack, notFoundMessage }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isNetworkError = isApiError(error) && error.status === null;

  if (isOffline && isNetworkError) return <OfflineState onRetry={onRetry} />;
  if (isNotFound(error)) {
    return (
      <EmptyState icon="magnify-close" title={t('common.notFound')} message={notFoundMessage ?? getErrorMessage(error)}>
        {onBack && <Button variant="outline" label={t('common.goBack')} onPress={onBack} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={isNetworkError ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function OfflineState({ onRetry }: Pick<Props, 'onRetry'>) {
  const { t } = useTranslation();
  useHideOfflineBanner();
  return (
    <EmptyState icon="cloud-off-outline" title={t('common.offline.title')} message={t('common.offline.message')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
