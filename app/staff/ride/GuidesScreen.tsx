import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListStaffEventsApiArg, PlaceCategory, PublicationStatus } from '@/api/generated/endpoints';
import { useStaffEventPagesInfiniteQuery, useStaffPlacePagesInfiniteQuery } from '@/api/rideGuides';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { GUIDE_ICONS, type GuideKind } from '@/components/ride/guideKinds';
import { GuideKindTabs } from '@/components/ride/GuideKindTabs';
import { formatEventStart, formatRouteLength } from '@/components/ride/guideText';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { PublicationChip } from '../publication/PublicationChip';
import { PublicationFilter } from '../publication/PublicationFilter';
import { useSearchQuery } from '../useSearchQuery';

type Filters = Pick<ListStaffEventsApiArg, 'searchQuery' | 'status'>;

export function GuidesScreen({ navigation }: ScreenProps<'StaffRide'>) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<GuideKind>('event');
  const { typedQuery, setTypedQuery, searchQuery } = useSearchQuery();
  const [status, setStatus] = useState<PublicationStatus>();
  const filters = { searchQuery, status };

  function addGuide() {
    if (kind === 'event') navigation.navigate('StaffNewEvent');
    else navigation.navigate('StaffNewPlace', { category: kind });
  }

  return (
    <Screen
      title={t('staff.sections.StaffRide.title')}
      isScrollable={false}
      headerContent={
        <>
          <Stack gap="sm">
            <GuideKindTabs selectedKind={kind} onSelect={setKind} />
            <SearchField label={t('ride.editor.search')} value={typedQuery} onChange={setTypedQuery} />
          </Stack>
          <PublicationFilter status={status} onChange={setStatus} />
        </>
      }
      footer={<Button icon="plus" label={t(`ride.editor.add.${kind}`)} onPress={addGuide} />}
    >
      {kind === 'event' ? <EventList filters={filters} /> : <PlaceList key={kind} category={kind} filters={filters} />}
    </Screen>
  );
}

function EventList({ filters }: { filters: Filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useStaffEventPagesInfiniteQuery(filters)}
      renderItem={(event) => (
        <ThumbnailRow
          photoKey={event.photo_key}
          fallbackIcon={GUIDE_ICONS.event}
          title={event.title}
          description={formatEventStart(event)}
          status={
            <>
              <PublicationChip publishedAt={event.published_at} />
              {event.has_ended && <StatusChip label={t('ride.editor.ended')} tone="neutral" />}
            </>
          }
          onPress={() => navigation.navigate('StaffEvent', { eventId: event.id })}
        />
      )}
      emptyState={<NoGuides kind="event" filters={filters} />}
    />
  );
}

function PlaceList({ category, filters }: { category: PlaceCategory; filters: Filters }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useStaffPlacePagesInfiniteQuery({ ...filters, category })}
      renderItem={(place) => (
        <ThumbnailRow
          photoKey={place.photo_key}
          fallbackIcon={GUIDE_ICONS[category]}
          title={place.title}
          description={joinDetails(
            place.location_name,
            place.length_miles !== null && formatRouteLength(place.length_miles),
          )}
          status={<PublicationChip publishedAt={place.published_at} />}
          onPress={() => navigation.navigate('StaffPlace', { placeId: place.id })}
        />
      )}
      emptyState={<NoGuides kind={category} filters={filters} />}
    />
  );
}

function NoGuides({ kind, filters }: { kind: GuideKind; filters: Filters }) {
  const { t } = useTranslation();
  const textKey = filters.searchQuery || filters.status ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={GUIDE_ICONS[kind]}
      title={t(`ride.editor.${textKey}.title`)}
      message={t(`ride.editor.${textKey}.message`)}
    />
  );
}
