import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { InfoRow } from '@/components/InfoRow';
import { formatReading } from '@/components/order/orderText';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/utils/dates';

function countDaysLeft(endsAt: string): number {
  return Math.max(1, Math.ceil(differenceInMilliseconds(endsAt, new Date()) / millisecondsInDay));
}

export function GuaranteeCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guarantee } = order;
  if (order.status !== 'delivered' || !guarantee) return null;

  if (!order.allowed_actions.includes('request_refund')) {
    const description = t('orders.guarantee.ended', { date: formatDate(guarantee.ends_at) });
    return (
      <Card>
        <InfoRow icon="shield-outline" tone="neutral" title={t('orders.guarantee.title')} description={description} />
      </Card>
    );
  }

  const distance = formatReading(order, guarantee.max_reading - guarantee.delivery_reading);
  return (
    <Card>
      <InfoRow icon="shield-check-outline" tone="success" title={t('orders.guarantee.title')} />
      <Columns>
        <Limit
          value={t('orders.guarantee.daysLeft', { count: countDaysLeft(guarantee.ends_at) })}
          caption={t('orders.guarantee.endsAt', { time: formatDateTime(guarantee.ends_at) })}
        />
        <Limit
          value={formatReading(order, guarantee.max_reading)}
          caption={t(`orders.guarantee.allowance.${order.reading_unit}`, { distance })}
        />
      </Columns>
      <Button
        variant="outline"
        label={t('orders.action.requestRefund')}
        onPress={() => navigation.navigate('OrderRefund', { orderId: order.id })}
      />
    </Card>
  );
}

function Limit({ value, caption }: { value: string; caption: string }) {
  return (
    <Stack gap="none" style={styles.limit}>
      <Text variant="sectionTitle">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  limit: { flexGrow: 1, padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.background },
});
