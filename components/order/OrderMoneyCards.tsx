import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { OrderDetail, PaymentKind } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { PriceLines } from './PriceLines';

const REFUND_KINDS: PaymentKind[] = ['card_refund', 'transfer_refund', 'lender_refund', 'shortfall_refund'];

/** The order's payments with their balance, then its price. */
export function OrderMoneyCards({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const hasEnded = order.status === 'cancelled' || order.status === 'refunded';

  return (
    <>
      {order.payments.length > 0 && (
        <Card title={t('orders.payments.title')}>
          <Stack gap="sm">
            {order.payments.map(({ id, kind, amount_cents, created_at }) => (
              <ReceiptRow
                key={id}
                label={joinDetails(t(`orders.payments.kind.${kind}`), formatDate(created_at))}
                value={formatCents(REFUND_KINDS.includes(kind) ? -amount_cents : amount_cents)}
                valueColor={REFUND_KINDS.includes(kind) ? 'success' : undefined}
              />
            ))}
            {order.outstanding_refunds.map(({ kind, amount_cents }) => (
              <ReceiptRow
                key={kind}
                label={t('orders.payments.toBeSent', { kind: t(`orders.payments.kind.${kind}`) })}
                value={formatCents(-amount_cents)}
                valueColor="primaryText"
              />
            ))}
            {!hasEnded && (
              <>
                <Divider />
                <ReceiptRow isTotal label={t('orders.payments.balance')} value={formatCents(order.balance_cents)} />
              </>
            )}
          </Stack>
        </Card>
      )}
      <Card title={t('orders.price.title')}>
        <PriceLines price={order} trade={order.trade} totalLabel={t('orders.price.total')} />
      </Card>
    </>
  );
}
