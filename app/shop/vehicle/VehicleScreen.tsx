import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetVehicleQuery, type VehicleDetail, type VehicleSummary } from '@/api/generated/endpoints';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryScreen } from '@/components/QueryScreen';
import { spacing } from '@/constants/theme';
import { useListedSummary } from '@/hooks/useListedSummary';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/utils/routes';

import { VehicleCardsSkeleton } from '../VehicleCard';
import { BuyBar } from './BuyBar';
import { PaymentEstimate } from './PaymentEstimate';
import { PhotoCarousel } from './PhotoCarousel';
import { VehicleHeader } from './VehicleHeader';
import { VehicleOverview } from './VehicleOverview';

const PHOTO_ASPECT_RATIO = 5 / 4;

export function VehicleScreen({ route }: ScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const query = useGetVehicleQuery(route.params);
  const summary = useListedSummary(route.params.vehicleId);
  return (
    <QueryScreen
      query={{ ...query, currentData: query.currentData ?? summary }}
      title={t('shop.vehicle.title')}
      skeleton={<VehicleCardsSkeleton />}
    >
      {(vehicle) => (
        <VehicleView vehicle={vehicle} detail={query.currentData} error={query.error} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

type Props = { vehicle: VehicleSummary; detail: VehicleDetail | undefined; error: unknown; onRefresh: () => unknown };

function VehicleView({ vehicle, detail, error, onRefresh }: Props) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const photoHeight = width / PHOTO_ASPECT_RATIO;

  return (
    <View style={styles.screen}>
      <VehicleHeader vehicle={vehicle} isOpaque={isPastPhotos} />
      <ScrollView
        style={{ marginTop: insets.top }}
        onScroll={(event) => setIsPastPhotos(event.nativeEvent.contentOffset.y > photoHeight - spacing.xxl * 2)}
        scrollEventThrottle={32}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <PhotoCarousel vehicle={vehicle} width={width} height={photoHeight} />
        <VehicleOverview vehicle={vehicle} detail={detail} error={error} onRetry={onRefresh} />
        <View style={styles.cards}>
          {vehicle.status === 'listed' && <PaymentEstimate priceCents={vehicle.price_cents} />}
        </View>
      </ScrollView>
      <OfflineBanner />
      <BuyBar vehicle={vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: { gap: spacing.md, padding: spacing.lg },
});
