import { t } from 'i18next';

import type { OrderDetail, OrderEventKind } from '@/api/generated/endpoints';
import type { TimelineStep } from '@/components/Timeline';
import { formatDate, formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const FIRST_PAYMENT_KINDS = ['deposit_paid', 'financing_selected', 'covered_by_trade'] as const;

type Milestone = Omit<TimelineStep, 'state'> & { isReached: boolean };

export function findLastEvent<Kind extends OrderEventKind>(order: OrderDetail, ...kinds: Kind[]) {
  return order.events.findLast((event): event is OrderDetail['events'][number] & { kind: Kind } =>
    kinds.includes(event.kind as Kind),
  );
}

function buildPurchaseMilestones(order: OrderDetail): Milestone[] {
  // A lender's decline undoes the steps before it.
  const declineIndex = order.events.findLastIndex((event) => event.kind === 'financing_declined');
  const currentAttempt = { ...order, events: order.events.slice(declineIndex + 1) };
  const payment = findLastEvent(currentAttempt, ...FIRST_PAYMENT_KINDS);
  const paperwork = findLastEvent(currentAttempt, 'paperwork_started');
  const loanApproval = findLastEvent(currentAttempt, 'financing_approved');
  const loanStatus =
    payment?.kind === 'financing_selected' &&
    order.status !== 'cancelled' &&
    t(`orders.timeline.${loanApproval ? 'loanApproved' : 'loanPending'}`);
  const scheduledHintKey = order.payment_state === 'paid_in_full' ? 'scheduledPaidHint' : 'scheduledHint';
  const paymentHintKey = order.next_step?.kind === 'confirm_payment' ? 'confirmingHint' : 'paymentHint';

  return [
    {
      key: 'payment',
      icon: 'credit-card-outline',
      isReached: Boolean(payment),
      title: t(`orders.timeline.${payment?.kind ?? 'payment'}`),
      description: payment
        ? joinDetails(formatDateTime(payment.created_at), loanStatus)
        : t(`orders.timeline.${paymentHintKey}`),
    },
    {
      key: 'paperwork',
      icon: 'file-document-outline',
      isReached: Boolean(paperwork),
      title: t('orders.timeline.paperwork'),
      description: paperwork
        ? joinDetails(formatDate(paperwork.created_at), order.has_bill_of_sale && t('orders.timeline.billOfSaleReady'))
        : t('orders.timeline.paperworkHint'),
    },
    {
      key: 'scheduled',
      icon: 'truck-outline',
      // It stays the current step until the vehicle arrives.
      isReached: order.delivered_at !== null,
      title: t('orders.timeline.scheduled'),
      description: order.delivery_date ? formatDate(order.delivery_date) : t(`orders.timeline.${scheduledHintKey}`),
    },
    {
      key: 'delivered',
      icon: 'home-outline',
      isReached: order.delivered_at !== null,
      title: t('orders.timeline.delivered'),
      description: order.delivered_at
        ? formatDateTime(order.delivered_at)
        : t('orders.timeline.deliveredHint', { days: order.guarantee_days }),
    },
  ];
}

function buildTitleMilestone(order: OrderDetail): Milestone {
  const sent = findLastEvent(order, 'title_sent');
  const received = findLastEvent(order, 'title_received');
  const progress = sent
    ? joinDetails(t('orders.timeline.titleSent', { date: formatDate(sent.created_at) }), sent.note)
    : t('orders.timeline.titleHint');

  return {
    key: 'title',
    icon: 'certificate-outline',
    isReached: Boolean(received),
    title: t('orders.timeline.title'),
    description: received ? formatDate(received.created_at) : progress,
  };
}

function buildRefundMilestones(order: OrderDetail): Milestone[] {
  const requested = findLastEvent(order, 'refund_requested');
  const refunded = findLastEvent(order, 'refunded');

  return [
    {
      key: 'refundRequested',
      icon: 'undo-variant',
      isReached: true,
      title: t('orders.timeline.refundRequested'),
      description: requested && formatDateTime(requested.created_at),
    },
    {
      key: 'refunded',
      icon: 'cash-refund',
      isReached: Boolean(refunded),
      title: t('orders.timeline.refunded'),
      description: refunded ? formatDateTime(refunded.created_at) : t('orders.timeline.refundedHint'),
    },
  ];
}

function buildCancelledSteps(order: OrderDetail): TimelineStep[] {
  const ending = findLastEvent(order, 'cancelled', 'expired', 'trade_failed_inspection');
  const placed = { key: 'placed', title: t('orders.timeline.placed'), description: formatDateTime(order.created_at) };

  return [
    { ...placed, icon: 'cart-outline', state: 'done' },
    ...buildPurchaseMilestones(order)
      .filter((milestone) => milestone.isReached)
      .map((milestone) => ({ ...milestone, state: 'done' as const })),
    {
      key: 'cancelled',
      icon: 'close',
      state: 'ended',
      title: t('orders.timeline.cancelled'),
      description: ending && formatDateTime(ending.created_at),
    },
  ];
}

/** Draws the order's past from its events, followed by the steps that remain. */
export function buildTimelineSteps(order: OrderDetail): TimelineStep[] {
  if (order.status === 'cancelled') return buildCancelledSteps(order);

  const isReturned = order.status === 'refund_requested' || order.status === 'refunded';
  const milestones = [
    ...buildPurchaseMilestones(order),
    ...(isReturned ? buildRefundMilestones(order) : [buildTitleMilestone(order)]),
  ];
  const currentMilestone = milestones.find((milestone) => !milestone.isReached);
  return milestones.map((milestone) => {
    if (milestone.isReached) return { ...milestone, state: 'done' };
    return { ...milestone, state: milestone === currentMilestone ? 'current' : 'upcoming' };
  });
}
