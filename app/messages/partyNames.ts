import { t } from 'i18next';

import type { Party, ThreadDetail } from '@/api/generated/endpoints';

export function getPartyName(thread: ThreadDetail, party: Party): string {
  return party === 'staff' ? t('messages.support') : (thread.customer_label ?? t('messages.deletedCustomer'));
}
