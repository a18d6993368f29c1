import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { OrderPrice, TradeIn } from '@/api/generated/endpoints';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle } from '@/utils/vehicles';

type Props = { price: OrderPrice; trade: TradeIn | null; totalLabel?: string };

export function PriceLines({ price, trade, totalLabel }: Props) {
  const { t } = useTranslation();
  const tradeTitle = trade ? formatVehicleTitle(trade) : '';

  return (
    <Stack gap="sm">
      <ReceiptRow label={t('orders.price.price')} value={formatCents(price.price_cents)} />
      {price.trade_credit_cents > 0 && (
        <ReceiptRow
          label={t('orders.price.tradeCredit', { vehicle: tradeTitle })}
          value={formatCents(-price.trade_credit_cents)}
          valueColor="success"
        />
      )}
      {price.negative_equity_cents > 0 && (
        <ReceiptRow
          label={t('orders.price.negativeEquity', { vehicle: tradeTitle })}
          value={formatCents(price.negative_equity_cents)}
        />
      )}
      <ReceiptRow label={t('orders.price.fees')} value={formatCents(price.fees_cents)} />
      <ReceiptRow label={t('orders.price.delivery')} value={formatCents(price.delivery_cents)} />
      <Divider />
      <ReceiptRow isTotal label={totalLabel ?? t('orders.price.due')} value={formatCents(price.due_cents)} />
      {price.excess_payout_cents > 0 && (
        <ReceiptRow
          label={t('orders.price.excess')}
          value={formatCents(price.excess_payout_cents)}
          valueColor="success"
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('orders.price.taxNote')}
      </Text>
    </Stack>
  );
}
