import { secondsInHour } from 'date-fns/constants';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/endpoints';
import { Countdown } from '@/components/Countdown';
import { HighlightPanel } from '@/components/HighlightPanel';
import { formatDate, formatDateTime, formatMinutesAndSeconds } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { findLastEvent } from './timelineSteps';

type Props = { order: OrderDetail; onReservationEnd: () => unknown };

/** Says who acts next and by when, or how the order ended. */
export function NextStepPanel({ order, onReservationEnd }: Props) {
  const { t } = useTranslation();
  if (!order.next_step) return <OutcomePanel order={order} />;

  const { kind, actor, due_at: dueAt } = order.next_step;
  // A delivery is due on the operator's calendar day, in every time zone.
  const dueDate = kind === 'deliver' ? order.delivery_date : dueAt;
  const values = {
    date: dueDate && formatDate(dueDate),
    deposit: formatCents(order.deposit_cents),
    balance: formatCents(order.balance_cents),
    shortfall: formatCents(order.refund.shortfall_cents),
    refund: formatCents(order.outstanding_refunds.reduce((total, refund) => total + refund.amount_cents, 0)),
    lender: order.finance_quote?.lender_label,
  };
  const isLate = kind !== 'pay_deposit' && dueAt !== null && isPast(dueAt);
  const messageKey = kind === 'deliver' && order.trade ? 'deliver.messageWithTrade' : (`${kind}.message` as const);

  function formatReservationTime(secondsLeft: number) {
    return secondsLeft < secondsInHour
      ? t('orders.nextStep.countdown', { time: formatMinutesAndSeconds(secondsLeft) })
      : t('orders.nextStep.deadline', { time: formatDateTime(order.payment_due_at) });
  }

  return (
    <HighlightPanel
      overline={t(`orders.nextStep.overline.${actor}`)}
      title={t(`orders.nextStep.${kind}.title`, values)}
      titleVariant="price"
      message={t(isLate ? 'orders.nextStep.late' : `orders.nextStep.${messageKey}`, values)}
    >
      {kind === 'pay_deposit' && (
        <Countdown deadline={order.payment_due_at} formatLabel={formatReservationTime} onDeadline={onReservationEnd} />
      )}
    </HighlightPanel>
  );
}

function OutcomePanel({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const outcome = findLastEvent(order, 'delivered', 'expired', 'refunded')?.kind ?? 'cancelled';

  return (
    <HighlightPanel
      overline={t(`orders.outcome.${outcome}.overline`)}
      title={t(`orders.outcome.${outcome}.title`)}
      titleVariant="price"
      message={t(`orders.outcome.${outcome}.message`)}
    />
  );
}
