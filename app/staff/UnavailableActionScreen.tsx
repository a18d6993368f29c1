import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

type Props = { title: string; recordType: 'offer' | 'order'; onOpenRecord: () => void };

/** Replaces a form whose action the record no longer allows, as when the queue was out of date. */
export function UnavailableActionScreen({ title, recordType, onOpenRecord }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="update" title={t('staff.unavailable.title')} message={t('staff.unavailable.message')}>
        <Button label={t(`staff.unavailable.open.${recordType}`)} onPress={onOpenRecord} />
      </EmptyState>
    </Screen>
  );
}
