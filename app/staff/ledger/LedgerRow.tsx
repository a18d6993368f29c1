import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerReportLine } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDateTime } from '@/utils/dates';
import { formatExactCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function LedgerRow({ line }: { line: LedgerReportLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 2 : 1;
  const isReceived = line.signed_amount_cents > 0;
  const customerLabel = line.customer_name || (line.customer_email ?? t('staff.ledger.deletedAccount'));

  function openSubject() {
    if (line.subject_type === 'order') navigation.navigate('StaffOrder', { orderId: line.subject_id });
    else navigation.navigate('StaffOffer', { offerId: line.subject_id });
  }

  return (
    <Card onPress={openSubject} style={styles.card}>
      <Row gap="md">
        {!hasLargeText && (
          <IconCircle
            icon={isReceived ? 'arrow-bottom-left' : 'arrow-top-right'}
            tone={isReceived ? 'success' : 'neutral'}
            size={36}
          />
        )}
        <Stack gap="none" isFlexible>
          <Row gap="xs" isWrapping style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {t(`orders.payments.kind.${line.kind}`)}
            </Text>
            <Text variant="bodyStrong" color={isReceived ? 'success' : 'text'} style={styles.amount}>
              {`${isReceived ? '+' : ''}${formatExactCents(line.signed_amount_cents)}`}
            </Text>
          </Row>
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {joinDetails(line.order_number, line.vehicle_title)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {joinDetails(formatDateTime(line.created_at), customerLabel)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  titleRow: { rowGap: spacing.none },
  title: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
