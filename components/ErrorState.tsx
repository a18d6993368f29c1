import { useTranslation } from 'react-i18next';

import { isApiError, isNotFound } from '@/api/errors';
import { getErrorMessage } from '@/hooks/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = {
  error: unknown;
  onRetry: () => void;
  /** Offered in place of a retry when the record does not exist. */
  onBack?: () => void;
};

export function ErrorState({ error, onRetry, onBack }: Props) {
  const { t } = useTranslation();
  if (isNotFound(error)) {
    return (
      <EmptyState icon="magnify-close" title={t('common.notFound')} message={getErrorMessage(error)}>
        {onBack && <Button variant="outline" label={t('common.goBack')} onPress={onBack} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={isApiError(error) && error.status === null ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
