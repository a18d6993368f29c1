import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import { getErrorMessage } from '@/hooks/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const status = isApiError(error) ? error.status : undefined;
  if (status === 404) {
    return <EmptyState icon="magnify-close" title={t('common.notFound')} message={getErrorMessage(error)} />;
  }
  return (
    <EmptyState
      icon={status === null ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
