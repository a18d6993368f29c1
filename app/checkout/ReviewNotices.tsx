import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { ComparedQuote } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { getErrorMessage } from '@/hooks/errorMessages';
import { formatCents } from '@/utils/money';

import { findQuoteProblem } from './steps';
import type { OrderSubmission } from './useOrderSubmission';

// After one of these, the reloaded draft shows the problem for as long as it lasts.
const CODES_SHOWN_BY_DRAFT = ['trade_unavailable', 'quote_expired', 'quote_used', 'quote_amount_changed'];

export function QuoteNotice({ quote, dueCents }: { quote: ComparedQuote; dueCents: number }) {
  const { t } = useTranslation();
  const amounts = { financed: formatCents(quote.amount_financed_cents), due: formatCents(dueCents) };
  const message =
    findQuoteProblem(quote, dueCents) === 'amountChanged'
      ? t('checkout.review.quoteAmountChanged', amounts)
      : t('checkout.review.quoteUnavailable');
  return <Notice tone="primary" message={message} />;
}

/** Explains why the server refused the order. */
export function RejectionNotice({ submission, dueCents }: { submission: OrderSubmission; dueCents: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (submission.failure?.kind !== 'rejected' || submission.isSubmitting) return null;
  const { error, expectedDueCents } = submission.failure;

  if (hasErrorCode(error, 'price_changed')) {
    const amounts = { previous: formatCents(expectedDueCents), current: formatCents(dueCents) };
    return <Notice tone="primary" message={t('checkout.review.priceChanged', amounts)} />;
  }
  if (hasErrorCode(error, 'unpaid_order_exists')) {
    const orderId = error.details.order_id;
    const openUnpaidOrder = () =>
      typeof orderId === 'string' ? navigation.navigate('Order', { orderId }) : navigation.navigate('Orders');
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={<Button variant="text" label={t('checkout.review.openOrder')} onPress={openUnpaidOrder} />}
      />
    );
  }
  return CODES_SHOWN_BY_DRAFT.some((code) => hasErrorCode(error, code)) ? null : <ErrorNotice error={error} />;
}
