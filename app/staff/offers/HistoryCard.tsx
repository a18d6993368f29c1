import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferHistoryEntry, StaffOfferDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function HistoryCard({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const submission: OfferHistoryEntry = {
    status: 'submitted',
    created_at: offer.created_at,
    actor_email: offer.seller_email,
    offer_cents: null,
  };
  return (
    <Card title={t('sell.staff.history.title')}>
      {[submission, ...offer.history].map(({ status, created_at, actor_email, offer_cents }) => (
        <View key={created_at}>
          <Text variant="bodyStrong">
            {t(`sell.staff.history.${status}`, { amount: formatCents(offer_cents ?? 0) })}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(formatDateTime(created_at), actor_email ?? t('sell.staff.history.automatic'))}
          </Text>
        </View>
      ))}
    </Card>
  );
}
