import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import type { GuideKind } from '@/components/ride/guideKinds';
import { radii } from '@/constants/theme';
import { useDevice } from '@/device';
import { calculateRegion, convertToSegments, type Coordinates, type Region, type RoutePoints } from '@/utils/geo';

import { formatCoordinates, isOutsideNorthAmerica, parseLocation } from './coordinates';
import type { GuideValues } from './guideSchemas';

const UNITED_STATES: Region = { center: { lat: 38.5, lng: -96.5 }, latSpan: 20, lngSpan: 44 };

type Props = { kind: GuideKind; routePoints?: RoutePoints | null };

/** The location's name, and its coordinates as text and as a pin, inside a `FormProvider`. */
export function LocationFields({ kind, routePoints }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const { control, setValue } = useFormContext<GuideValues>();
  const text = useWatch({ control, name: 'coordinates' });
  const [lastTap, setLastTap] = useState<{ text: string; region: Region }>();

  const pin = parseLocation(text);
  const label = t(kind === 'route' ? 'ride.editor.routeStart' : 'ride.editor.coordinates');
  const segments = convertToSegments(routePoints ?? []);
  const points = [...(pin ? [pin] : []), ...segments.flat()];
  const fittedRegion = points.length > 0 ? calculateRegion(points) : UNITED_STATES;
  // The map follows typed coordinates, but a tap leaves it where the user has panned and zoomed it.
  const region = lastTap?.text === text ? lastTap.region : fittedRegion;

  function movePin(coordinates: Coordinates) {
    const tappedText = formatCoordinates(coordinates);
    setLastTap({ text: tappedText, region });
    setValue('coordinates', tappedText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField control={control} name="location_name" label={t('ride.editor.locationName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="coordinates"
        label={label}
        hint={t('ride.editor.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {pin && isOutsideNorthAmerica(pin) && <Notice tone="primary" message={t('ride.editor.outsideNorthAmerica')} />}
      {MapView && (
        <View style={styles.map}>
          <MapView
            label={t('ride.editor.pinMap')}
            region={region}
            markers={pin ? [{ id: 'pin', kind, label, coordinates: pin, isSelected: true }] : []}
            segments={segments}
            onPress={movePin}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radii.card, overflow: 'hidden' },
});
