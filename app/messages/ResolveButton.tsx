import { useTranslation } from 'react-i18next';

import { useResolveThreadMutation } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';

export function ResolveButton({ threadRef }: { threadRef: string }) {
  const { t } = useTranslation();
  const [resolveThread, { isLoading, error }] = useResolveThreadMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="text"
        icon="check"
        label={t('messages.resolve')}
        onPress={() => resolveThread({ threadRef })}
        isLoading={isLoading}
        requiresNetwork
      />
    </>
  );
}
