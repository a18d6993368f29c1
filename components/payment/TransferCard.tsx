import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { formatCents } from '@/utils/money';

type Props = { instructions: string; amountCents: number; reference: string };

/** The operator's bank details, for a customer who owes it a transfer. */
export function TransferCard({ instructions, amountCents, reference }: Props) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const amount = formatCents(amountCents);

  return (
    <Card>
      <InfoRow
        icon="bank-outline"
        title={t('orders.transfer.title')}
        trailing={
          <IconButton
            icon="share-variant-outline"
            label={t('orders.transfer.share')}
            onPress={() => sharing.shareText(t('orders.transfer.sharedText', { instructions, amount, reference }))}
          />
        }
      />
      <Stack gap="sm" style={styles.details}>
        <Text selectable>{instructions}</Text>
        <Divider />
        <ReceiptRow label={t('orders.transfer.amount')} value={amount} />
        <ReceiptRow label={t('orders.transfer.reference')} value={reference} isIdentifier />
      </Stack>
      <Text variant="caption" color="textSecondary">
        {t('orders.transfer.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.background },
});
