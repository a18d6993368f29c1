import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { Address } from '@/api/generated/endpoints';
import { IconButton } from '@/components/IconButton';
import { useFeedback } from '@/hooks/useFeedback';

export function CallButton({ contact: { name, phone } }: { contact: Pick<Address, 'name' | 'phone'> }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (
    <IconButton
      icon="phone-outline"
      label={t('staff.call.label', { name })}
      onPress={() => openURL(`tel:${phone}`).catch(() => showToast(t('staff.call.failed')))}
    />
  );
}
