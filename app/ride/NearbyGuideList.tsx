import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { GUIDE_ICONS, type GuideKind } from '@/components/ride/guideKinds';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RADIUS_OPTIONS_MILES, radiusSelected, selectRideSettings } from '@/store/rideSlice';
import type { Coordinates } from '@/utils/geo';

import { GuideSummary } from './GuideSummary';
import { type NearbyGuide, useNearbyGuides } from './nearbyGuides';
import { NearbyMap } from './NearbyMap';

type Props = { kind: GuideKind; origin: Coordinates; isMapShown: boolean };

/** Shows the guides around `origin` as a list or a map. The list also holds the loading, empty and error states. */
export function NearbyGuideList({ kind, origin, isMapShown }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { radiusMiles } = useAppSelector(selectRideSettings);
  const query = useNearbyGuides(kind, origin, radiusMiles);
  const guides = flattenPages(query.currentData);
  const widerRadiusMiles = RADIUS_OPTIONS_MILES.find((miles) => miles > radiusMiles);

  function openGuide({ id }: NearbyGuide) {
    if (kind === 'event') navigation.navigate('Event', { eventId: id });
    else navigation.navigate('Place', { placeId: id });
  }

  if (isMapShown && guides.length > 0) {
    return <NearbyMap guides={guides} origin={origin} query={query} onOpen={openGuide} />;
  }
  return (
    <PagedList
      query={query}
      renderItem={(guide) => (
        <Card onPress={() => openGuide(guide)} style={styles.card}>
          <GuideSummary guide={guide} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon={GUIDE_ICONS[kind]}
          title={t(`ride.empty.${kind}`, { miles: radiusMiles })}
          message={t(widerRadiusMiles ? 'ride.empty.widenMessage' : 'ride.empty.moveMessage')}
        >
          {widerRadiusMiles ? (
            <Button
              label={t('ride.empty.widen', { miles: widerRadiusMiles })}
              onPress={() => dispatch(radiusSelected(widerRadiusMiles))}
            />
          ) : (
            <Button label={t('ride.empty.move')} onPress={() => navigation.navigate('RideArea')} />
          )}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
