import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import type { GuideKind } from '@/components/ride/guideKinds';
import { GuideKindTabs } from '@/components/ride/GuideKindTabs';
import { Row } from '@/components/Stack';
import { TabScreen } from '@/components/TabScreen';
import { useDevice } from '@/device';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { mapToggled, selectRideSettings } from '@/store/rideSlice';
import { joinDetails } from '@/utils/text';

import { NearbyGuideList } from './NearbyGuideList';
import { OriginScreen } from './OriginScreen';
import { type Origin, useOrigin } from './useOrigin';

export function RideScreen() {
  const { origin, isLoading } = useOrigin();
  if (origin) return <NearbyScreen origin={origin} />;
  return <OriginScreen isLoading={isLoading} />;
}

function NearbyScreen({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { radiusMiles, isMapShown } = useAppSelector(selectRideSettings);
  const hasMap = useDevice().map.MapView !== null;
  const [kind, setKind] = useState<GuideKind>('event');
  const hasLargeText = useHasLargeText();
  const areaChip = (
    <Chip
      kind="button"
      icon="map-marker-outline"
      label={joinDetails(origin.zip ?? t('ride.nearMe'), t('ride.area.miles', { miles: radiusMiles }))}
      onPress={() => navigation.navigate('RideArea')}
    />
  );

  return (
    <TabScreen
      title={t('ride.title')}
      isScrollable={false}
      headerAction={
        <>
          {!hasLargeText && areaChip}
          {hasMap && (
            <IconButton
              icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
              label={t(isMapShown ? 'ride.showList' : 'ride.showMap')}
              onPress={() => dispatch(mapToggled())}
            />
          )}
        </>
      }
      headerContent={
        <>
          {hasLargeText && <Row>{areaChip}</Row>}
          <GuideKindTabs selectedKind={kind} onSelect={setKind} />
        </>
      }
    >
      <NearbyGuideList key={kind} kind={kind} origin={origin.coordinates} isMapShown={hasMap && isMapShown} />
    </TabScreen>
  );
}
