import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { MediaImage } from '@/components/MediaImage';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Row, Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatCondition, formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { PriceDropChip } from './PriceDropChip';
import { SaveButton } from './SaveButton';
import { TradePriceLabel } from './TradePriceLabel';
import { useTradePrices } from './useTradePrices';

type Props = {
  vehicle: VehicleSummary;
  /** The prices on the vehicle's page of the list, so that the page's cards share one request for trade prices. */
  pagePricesCents: number[];
};

export const VehicleCard = memo(function VehicleCard({ vehicle, pagePricesCents }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tradePrice = useTradePrices(pagePricesCents)?.prices.find((price) => price.price_cents === vehicle.price_cents);
  return (
    <View>
      <Card onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} style={styles.card}>
        <MediaImage
          mediaKey={vehicle.photo_keys[0]}
          fallbackIcon={VEHICLE_TYPE_ICONS[vehicle.type]}
          style={styles.photo}
        />
        <View style={styles.details}>
          <Text variant="cardTitle">{formatVehicleTitle(vehicle)}</Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              formatVehicleUsage(vehicle),
              t('vehicle.inCondition', { condition: formatCondition(vehicle.condition) }),
            )}
          </Text>
          <Row isWrapping style={styles.priceRow}>
            <Row isWrapping style={styles.price}>
              <Text variant="price">{formatCents(vehicle.price_cents)}</Text>
              <PriceDropChip vehicle={vehicle} />
            </Row>
            {vehicle.status === 'listed' ? (
              <StatusChip label={t('shop.noFees')} tone="success" icon="check" />
            ) : (
              <StatusChip
                label={t(`shop.unavailable.${vehicle.status}.label`)}
                tone={vehicle.status === 'reserved' ? 'primary' : 'neutral'}
              />
            )}
          </Row>
          {vehicle.status === 'listed' && tradePrice && <TradePriceLabel price={tradePrice} />}
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <SaveButton vehicle={vehicle} style={styles.saveButton} />
    </View>
  );
});

export function VehicleCardsSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.photo} />
          <Stack gap="sm" style={styles.details}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="30%" height={24} />
          </Stack>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  photo: {
    aspectRatio: 5 / 3,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.divider,
  },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  priceRow: { justifyContent: 'space-between', marginTop: spacing.xs },
  price: { flexShrink: 1 },
  saveButton: { position: 'absolute', top: 10, right: 10 },
});
