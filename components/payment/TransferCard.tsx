import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { formatCents } from '@/utils/money';

type Props = { instructions: string; amountCents: number; reference: string };

/** The operator's bank details, for a customer who owes it a transfer. */
export function TransferCard({ instructions, amountCents, reference }: Props) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const details = [
    instructions,
    t('orders.transfer.amount', { amount: formatCents(amountCents) }),
    t('orders.transfer.reference', { reference }),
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
