import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetVehicleQuery, type VehicleDetail, type VehicleSummary } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PriceLines } from '@/components/order/PriceLines';
import { QueryScreen } from '@/components/QueryScreen';
import { spacing } from '@/constants/theme';
import { useListedSummary } from '@/hooks/useListedSummary';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/utils/routes';

import { useTradePrices } from '../useTradePrices';
import { BuyBar } from './BuyBar';
import { ConditionReportCard } from './ConditionReportCard';
import { HistoryCard } from './HistoryCard';
import { PaymentEstimate } from './PaymentEstimate';
import { PhotoCarousel } from './PhotoCarousel';
import { VehicleHeader } from './VehicleHeader';
import { VehicleOverview } from './VehicleOverview';
import { VehicleSkeleton } from './VehicleSkeleton';

const PHOTO_ASPECT_RATIO = 5 / 4;

export function VehicleScreen({ route }: ScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const query = useGetVehicleQuery(route.params);
  const summary = useListedSummary(route.params.vehicleId);
  return (
    <QueryScreen
      query={{ ...query, currentData: query.currentData ?? summary }}
      title={t('shop.vehicle.title')}
      skeleton={<VehicleSkeleton />}
    >
      {(vehicle) => (
        <VehicleView vehicle={vehicle} detail={query.currentData} error={query.error} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

type Props = { vehicle: VehicleSummary; detail: VehicleDetail | undefined; error: unknown; onRefresh: () => unknown };

function VehicleView({ vehicle, detail, error, onRefresh }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const photoHeight = width / PHOTO_ASPECT_RATIO;
  const isListed = vehicle.status === 'listed';
  const tradePrices = useTradePrices([vehicle.price_cents]);
  const tradePrice = isListed ? tradePrices?.prices[0] : undefined;
  const dueCents = tradePrice?.due_cents ?? vehicle.price_cents;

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
          {tradePrices && tradePrice && (
            <Card title={t('shop.trade.title')}>
              <PriceLines price={tradePrice} trade={tradePrices.trade} totalLabel={t('shop.trade.total')} />
            </Card>
          )}
          {isListed && dueCents > 0 && (
            <PaymentEstimate principalCents={dueCents} tradeCreditCents={tradePrice?.trade_credit_cents} />
          )}
          {detail && (
            <>
              <ConditionReportCard report={detail.condition_report} />
              <HistoryCard vehicle={detail} />
            </>
          )}
        </View>
      </ScrollView>
      <OfflineBanner />
      <BuyBar vehicle={vehicle} tradePrice={tradePrice} tradeOfferId={tradePrices?.trade.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: { gap: spacing.md, padding: spacing.lg },
});
