import { t } from 'i18next';

import type { OrderPreview } from '@/api/generated/endpoints';
import { formatLoanTerms } from '@/components/order/orderText';
import type { IconName } from '@/constants/icons';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { Payment } from './steps';

type PaymentText = { icon: IconName; title: string; description: string; buttonLabel: string; dialogMessage: string };

/** How the review, its button and its dialog describe the chosen payment. */
export function describePayment(payment: Payment, preview: OrderPreview): PaymentText {
  switch (payment.method) {
    case 'card': {
      const values = { amount: formatCents(preview.deposit_cents), lastDigits: payment.card.number.slice(-4) };
      return {
        icon: 'credit-card-outline',
        title: t('checkout.review.deposit', values),
        description: joinDetails(
          t('checkout.review.cardEnding', values),
          preview.balance_cents > 0 && t('checkout.review.balance', { amount: formatCents(preview.balance_cents) }),
        ),
        buttonLabel: t('checkout.review.confirmAndPay', values),
        dialogMessage: t('checkout.review.dialog.card', values),
      };
    }
    case 'financing': {
      const { lender_label, amount_financed_cents } = payment.quote;
      return {
        icon: 'bank-outline',
        title: lender_label,
        description: formatLoanTerms(payment.quote),
        buttonLabel: t('checkout.review.confirm'),
        dialogMessage: t('checkout.review.dialog.financing', {
          lender: lender_label,
          amount: formatCents(amount_financed_cents),
        }),
      };
    }
    case 'trade':
      return {
        icon: 'swap-horizontal',
        title: t('checkout.payment.covered'),
        description: t('checkout.payment.coveredDescription'),
        buttonLabel: t('checkout.review.confirm'),
        dialogMessage: t('checkout.review.dialog.covered'),
      };
  }
}
