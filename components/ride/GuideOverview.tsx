import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail, PlaceDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { MediaImage } from '@/components/MediaImage';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useDevice } from '@/device';

import type { GuideKind } from './guideKinds';
import { GuideMap, type MappedGuide } from './GuideMap';
import { type EventSchedule, formatEventDates, formatEventTimes, formatRouteLength } from './guideText';

type GuideContent = MappedGuide & Pick<PlaceDetail, 'description' | 'location_name' | 'photo_key'>;

export type OverviewProps = {
  /** The distance from the rider, when it is known. */
  distanceText?: string;
  onExpandMap?: () => void;
};

type Props = OverviewProps & { guide: GuideContent; kind: GuideKind; kindLabel: string; children?: ReactNode };

function GuideOverview({ guide, kind, kindLabel, distanceText, onExpandMap, children }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const locationTitle = guide.location_name || distanceText;

  return (
    <>
      {guide.photo_key && <MediaImage mediaKey={guide.photo_key} size="full" style={styles.photo} />}
      <Stack gap="xs">
        <Text variant="overline" color="primaryText">
          {kindLabel}
        </Text>
        <Text variant="screenTitle" role="heading">
          {guide.title}
        </Text>
      </Stack>
      {(children || locationTitle) && (
        <Card>
          {children}
          {locationTitle && (
            <InfoRow
              icon="map-marker-outline"
              title={locationTitle}
              description={guide.location_name ? distanceText : undefined}
            />
          )}
        </Card>
      )}
      {MapView && (
        <View style={styles.map}>
          <View style={styles.staticMap}>
            <GuideMap guide={guide} kind={kind} isInteractive={false} />
          </View>
          {onExpandMap && (
            <IconButton
              icon="arrow-expand"
              label={t('ride.expandMap')}
              fill="surface"
              onPress={onExpandMap}
              style={styles.expand}
            />
          )}
        </View>
      )}
      {guide.description !== '' && (
        <Card title={t('ride.about')}>
          <Text selectable>{guide.description}</Text>
        </Card>
      )}
    </>
  );
}

export type EventContent = GuideContent & EventSchedule & Pick<EventDetail, 'kind'>;

/** The body of an event's screen, for riders and for the editor's preview. */
export function EventOverview({ event, ...props }: OverviewProps & { event: EventContent }) {
  const { t } = useTranslation();
  return (
    <GuideOverview {...props} guide={event} kind="event" kindLabel={t(`ride.eventKind.${event.kind}`)}>
      <InfoRow icon="calendar-blank-outline" title={formatEventDates(event)} description={formatEventTimes(event)} />
    </GuideOverview>
  );
}

export type PlaceContent = GuideContent & Pick<PlaceDetail, 'category' | 'length_miles'>;

/** The body of a place's screen, for riders and for the editor's preview. */
export function PlaceOverview({ place, ...props }: OverviewProps & { place: PlaceContent }) {
  const { t } = useTranslation();
  return (
    <GuideOverview {...props} guide={place} kind={place.category} kindLabel={t(`ride.headline.${place.category}`)}>
      {place.length_miles !== null && <InfoRow icon="road-variant" title={formatRouteLength(place.length_miles)} />}
    </GuideOverview>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.card },
  map: { height: 240, borderRadius: radii.card, overflow: 'hidden' },
  staticMap: { flex: 1, pointerEvents: 'none' },
  expand: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
