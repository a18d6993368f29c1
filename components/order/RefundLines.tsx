import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/endpoints';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

/** Where each payment goes in a refund under the guarantee. */
export function RefundLines({ order: { refund, trade } }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const lines = [
    { key: 'card', cents: refund.card_refund_cents, color: 'success' },
    { key: 'transfer', cents: refund.transfer_refund_cents, color: 'success' },
    { key: 'lender', cents: refund.lender_refund_cents, color: 'success' },
    { key: 'trade', cents: refund.trade_payout_cents, color: 'success' },
    { key: 'shortfall', cents: refund.shortfall_cents, color: 'error' },
  ] as const;

  return (
    <Stack gap="sm">
      {lines
        .filter(({ cents }) => cents > 0)
        .map(({ key, cents, color }) => (
          <ReceiptRow key={key} label={t(`orders.refund.${key}`)} value={formatCents(cents)} valueColor={color} />
        ))}
      {trade && (
        <Text variant="secondary" color="textSecondary">
          {t('orders.refund.tradeNote', {
            context: refund.negative_equity_cents > 0 ? 'negativeEquity' : undefined,
            amount: formatCents(refund.negative_equity_cents),
          })}
        </Text>
      )}
    </Stack>
  );
}
