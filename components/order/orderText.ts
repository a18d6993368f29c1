import { t } from 'i18next';

import type { OrderDetail, OrderSummary, QuoteTerms } from '@/api/generated/endpoints';
import { formatApr, formatExactCents } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';

export function formatReading(order: OrderDetail, reading: number): string {
  return t(`orders.reading.${order.reading_unit}.value`, { reading: formatNumber(reading) });
}

/** Returns null while there is nothing to add to the order's status. */
export function formatPaymentState({ payment_state: state }: OrderSummary): string | null {
  return state === 'unpaid' || state === 'closed' ? null : t(`orders.paymentState.${state}`);
}

/** Adds up the lines of `order.refund` that the operator pays. */
export function sumRefundCents({ refund }: OrderDetail): number {
  return (
    refund.card_refund_cents + refund.transfer_refund_cents + refund.lender_refund_cents + refund.trade_payout_cents
  );
}

export function formatLoanTerms({ monthly_cents, term_months, apr_bp }: QuoteTerms): string {
  return t('financing.terms.summary', {
    monthly: formatExactCents(monthly_cents),
    months: term_months,
    apr: formatApr(apr_bp),
  });
}
