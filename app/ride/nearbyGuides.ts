import { skipToken } from '@reduxjs/toolkit/query';
import { t } from 'i18next';
import { useMemo } from 'react';

import type { EventSummary, NearbyPlace } from '@/api/generated/endpoints';
import { flattenPages } from '@/api/pagination';
import { useEventPagesInfiniteQuery, usePlacePagesInfiniteQuery } from '@/api/rideGuides';
import type { PagedQuery } from '@/components/PagedList';
import type { GuideKind } from '@/components/ride/guideKinds';
import { formatDistance, formatEventStart, formatRouteLength } from '@/components/ride/guideText';
import { calculateDistanceMiles, type Coordinates, roundCoordinates } from '@/utils/geo';
import { joinDetails } from '@/utils/text';

const PAGE_SIZE = 50;
// The server gets the origin to about half a mile, and widens its search to make up for it.
const ORIGIN_DECIMALS = 2;

export type NearbyGuide = (EventSummary | NearbyPlace) & {
  guideKind: GuideKind;
  /** The pin of an event, sight or bar; the point of a route that is nearest to the origin. */
  nearestPoint: Coordinates;
  distanceMiles: number;
  overline: string;
  details: string;
};

function describeEvent(event: EventSummary, origin: Coordinates): NearbyGuide {
  const nearestPoint = { lat: event.lat, lng: event.lng };
  const distanceMiles = calculateDistanceMiles(origin, nearestPoint);
  // The general kind would only repeat the name of the tab.
  const kindLabel = event.kind !== 'event' && t(`ride.eventKind.${event.kind}`);
  const details = joinDetails(formatDistance(distanceMiles), kindLabel);
  return { ...event, guideKind: 'event', nearestPoint, distanceMiles, overline: formatEventStart(event), details };
}

function describePlace(place: NearbyPlace, origin: Coordinates): NearbyGuide {
  const nearestPoint = { lat: place.nearest_lat, lng: place.nearest_lng };
  const distanceMiles = calculateDistanceMiles(origin, nearestPoint);
  const overline = joinDetails(
    formatDistance(distanceMiles),
    place.length_miles !== null && formatRouteLength(place.length_miles),
  );
  return { ...place, guideKind: place.category, nearestPoint, distanceMiles, overline, details: place.location_name };
}

/** Lists what lies within `radiusMiles` of `origin`: events by start date, places by distance. */
export function useNearbyGuides(kind: GuideKind, origin: Coordinates, radiusMiles: number): PagedQuery<NearbyGuide> {
  const area = { ...roundCoordinates(origin, ORIGIN_DECIMALS), radiusMiles, limit: PAGE_SIZE };
  const eventQuery = useEventPagesInfiniteQuery(kind === 'event' ? area : skipToken);
  const placeQuery = usePlacePagesInfiniteQuery(kind === 'event' ? skipToken : { ...area, category: kind });
  const { currentData: eventPages } = eventQuery;
  const { currentData: placePages } = placeQuery;

  const currentData = useMemo(() => {
    if (!eventPages && !placePages) return undefined;
    const events = flattenPages(eventPages).map((event) => describeEvent(event, origin));
    const places = flattenPages(placePages)
      .map((place) => describePlace(place, origin))
      .sort((first, second) => first.distanceMiles - second.distanceMiles);
    const items = [...events, ...places].filter((guide) => guide.distanceMiles <= radiusMiles);
    return { pages: [{ items, next_cursor: null }], pageParams: [] };
  }, [eventPages, placePages, origin, radiusMiles]);

  return { ...(kind === 'event' ? eventQuery : placeQuery), currentData };
}
