import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPlaceQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/Notice';
import type { PagedQuery } from '@/components/PagedList';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { useIsOffline } from '@/hooks/useIsOffline';
import { calculateRegion, convertToSegments, type Coordinates } from '@/utils/geo';

import { GuideSummary } from './GuideSummary';
import type { NearbyGuide } from './nearbyGuides';
import { OpenInMapsButton } from './OpenInMapsButton';
import { useHasRoomForTwoButtons } from './useHasRoomForTwoButtons';

type Props = {
  guides: NearbyGuide[];
  origin: Coordinates;
  query: PagedQuery<NearbyGuide>;
  onOpen: (guide: NearbyGuide) => void;
};

/** Shows a pin for each guide and a card for the selected one, which is the first until the rider taps a pin. */
export function NearbyMap({ guides, origin, query, onOpen }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const isOffline = useIsOffline();
  // Stacked buttons would cover the map, so without room the card only opens the details.
  const hasRoomForButtons = useHasRoomForTwoButtons();
  const [tappedId, setTappedId] = useState<string>();
  const [cardHeight, setCardHeight] = useState(0);
  const selectedGuide = guides.find(({ id }) => id === tappedId) ?? guides[0];
  const routeQuery = useGetPlaceQuery(selectedGuide?.guideKind === 'route' ? { placeId: selectedGuide.id } : skipToken);
  if (!MapView || !selectedGuide) return null;

  const segments = convertToSegments(routeQuery.currentData?.route_points ?? []);
  const markers = guides.map(({ id, guideKind, title, nearestPoint }) => ({
    id,
    kind: guideKind,
    label: title,
    coordinates: nearestPoint,
    isSelected: id === selectedGuide.id,
  }));

  return (
    <View style={[styles.container, !isOffline && styles.underHeader]}>
      <MapView
        label={t('ride.nearbyMap')}
        region={calculateRegion([origin, ...guides.map((guide) => guide.nearestPoint), ...segments.flat()])}
        markers={markers}
        segments={segments}
        origin={origin}
        insets={{ top: radii.header + spacing.sm, bottom: cardHeight }}
        onMarkerPress={setTappedId}
      />
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('ride.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
          style={styles.showMore}
        />
      )}
      <View onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)} style={styles.footer}>
        <Card style={styles.card}>
          <Touchable onPress={() => onOpen(selectedGuide)}>
            <GuideSummary guide={selectedGuide} hasChevron={!hasRoomForButtons} />
          </Touchable>
          <ErrorNotice error={query.isFetchNextPageError ? query.error : routeQuery.error} />
          {hasRoomForButtons && (
            <ButtonRow>
              <Button variant="outline" label={t('ride.details')} onPress={() => onOpen(selectedGuide)} />
              <OpenInMapsButton guide={selectedGuide} />
            </ButtonRow>
          )}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The map extends under the rounded corners of the header, unless the offline banner is between them.
  underHeader: { marginTop: -radii.header },
  showMore: { alignSelf: 'center', marginTop: radii.header + spacing.md },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: spacing.md },
  card: { padding: spacing.md },
});
