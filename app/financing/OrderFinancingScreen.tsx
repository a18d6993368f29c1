import { useTranslation } from 'react-i18next';

import { type ComparedQuote, useGetOrderQuery, useSelectFinanceQuoteMutation } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useFeedback } from '@/hooks/useFeedback';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';

import { FinancingFlow } from './FinancingFlow';

/** Finances an unpaid order, after a declined loan or a declined card. */
export function OrderFinancingScreen({ route, navigation }: ScreenProps<'Financing'>) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { orderId } = route.params;
  const query = useGetOrderQuery({ orderId });
  const [selectFinanceQuote, { isLoading, isSuccess, error }] = useSelectFinanceQuoteMutation();
  const returnToOrder = () => navigation.popTo('Order', { orderId });

  async function attachQuote({ id, lender_label, amount_financed_cents }: ComparedQuote) {
    const isConfirmed = await confirm({
      title: t('financing.order.dialogTitle', { amount: formatCents(amount_financed_cents), lender: lender_label }),
      message: t('financing.order.dialogMessage'),
      confirmLabel: t('financing.order.dialogConfirm'),
    });
    if (!isConfirmed) return;
    const result = await selectFinanceQuote({ orderId, financeQuoteSelection: { finance_quote_id: id } });
    if (result.data) returnToOrder();
  }

  return (
    <QueryScreen query={query} title={t('financing.title')} skeleton={<FormSkeleton />}>
      {(order) =>
        order.allowed_actions.includes('select_financing') || isLoading || isSuccess ? (
          <FinancingFlow
            purchase={{ reference: { order_id: orderId }, amountCents: order.due_cents, address: order.address }}
            selection={{ isSaving: isLoading || isSuccess, error, onSelect: attachQuote }}
            onPayByCard={returnToOrder}
            onPurchaseChanged={returnToOrder}
          />
        ) : (
          <Screen title={t('financing.title')}>
            <EmptyState
              icon="bank-off-outline"
              title={t('financing.order.closedTitle')}
              message={t('financing.order.closedMessage')}
            >
              <Button label={t('checkout.viewOrder')} onPress={returnToOrder} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
