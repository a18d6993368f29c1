import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { formatCents } from '@/utils/money';

export function TransferCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  if (order.transfer_instructions === null) return null;

  const amountCents = order.next_step?.kind === 'pay_shortfall' ? order.refund.shortfall_cents : order.balance_cents;
  const details = [
    order.transfer_instructions,
    t('orders.transfer.amount', { amount: formatCents(amountCents) }),
    t('orders.transfer.reference', { number: order.number }),
  ].join('\n');

  return (
    <Card>
      <InfoRow
        icon="bank-outline"
        title={t('orders.transfer.title')}
        trailing={
          <IconButton
            icon="share-variant-outline"
            label={t('orders.transfer.share')}
            onPress={() => sharing.shareText(details)}
          />
        }
      />
      <Text selectable variant="bodyStrong" style={styles.details}>
        {details}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('orders.transfer.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.background, lineHeight: 26 },
});
