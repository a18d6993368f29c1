import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import type { GuideKind } from '@/components/ride/guideKinds';
import { GuideKindTabs } from '@/components/ride/GuideKindTabs';
import { RowsSkeleton } from '@/components/Skeleton';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/constants/theme';
import { useDevice } from '@/device';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { mapToggled, selectRideSettings } from '@/store/rideSlice';
import { joinDetails } from '@/utils/text';

import { NearbyGuideList } from './NearbyGuideList';
import { OriginForm } from './OriginForm';
import { type Origin, useOrigin } from './useOrigin';

export function RideScreen() {
  const { origin, isLoading } = useOrigin();
  if (origin) return <NearbyScreen origin={origin} />;
  return <OriginScreen isLoading={isLoading} />;
}

function OriginScreen({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('ride.title')} isScrollable={false}>
      <KeyboardAwareScrollView
        // The search button is under the field, and a numeric keypad has no return key on iOS.
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isLoading ? (
          <RowsSkeleton />
        ) : (
          <>
            <View style={styles.introduction}>
              <IconCircle icon="map-marker-radius-outline" size={96} />
              <Text variant="sectionTitle" align="center" role="heading">
                {t('ride.origin.title')}
              </Text>
              <Text color="textSecondary" align="center">
                {t('ride.origin.message')}
              </Text>
            </View>
            <Card>
              <OriginForm />
            </Card>
          </>
        )}
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

function NearbyScreen({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { radiusMiles, isMapShown } = useAppSelector(selectRideSettings);
  const hasMap = useDevice().map.MapView !== null;
  const [kind, setKind] = useState<GuideKind>('event');

  return (
    <TabScreen
      title={t('ride.title')}
      isScrollable={false}
      headerAction={
        <>
          <Chip
            kind="button"
            icon="map-marker-outline"
            label={joinDetails(origin.zip ?? t('ride.nearMe'), t('ride.area.miles', { miles: radiusMiles }))}
            onPress={() => navigation.navigate('RideArea')}
          />
          {hasMap && (
            <IconButton
              icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
              label={t(isMapShown ? 'ride.showList' : 'ride.showMap')}
              onPress={() => dispatch(mapToggled())}
            />
          )}
        </>
      }
      headerContent={<GuideKindTabs selectedKind={kind} onSelect={setKind} />}
    >
      <NearbyGuideList key={kind} kind={kind} origin={origin.coordinates} isMapShown={hasMap && isMapShown} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
