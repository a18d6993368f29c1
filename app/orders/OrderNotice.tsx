import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/endpoints';
import { Notice } from '@/components/Notice';

import { findLastEvent } from './timelineSteps';

/** Explains the latest setback, while it still decides the order's status. */
export function OrderNotice({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();

  if (order.allowed_actions.includes('pay_deposit')) {
    if (order.was_deposit_declined) return <Notice tone="error" message={t('orders.notice.cardDeclined')} />;
    return (
      findLastEvent(order, 'financing_declined') && <Notice tone="error" message={t('orders.notice.loanDeclined')} />
    );
  }

  const event = findLastEvent(order, 'cancelled', 'trade_failed_inspection', 'refund_requested', 'refund_rejected');
  if (!event?.note || event.kind === 'refund_requested') return null;
  return <Notice tone="primary" message={t(`orders.notice.${event.kind}`, { note: event.note })} />;
}
