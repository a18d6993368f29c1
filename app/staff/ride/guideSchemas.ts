import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { t } from 'i18next';
import { z } from 'zod';

import type { EventDetail, EventTimeZone, PlaceCategory, PlaceDetail } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { buildFormPhotos, photoKeysSchema } from '@/components/photos/photoSchema';
import { EVENT_KINDS, PLACE_CATEGORIES } from '@/components/ride/guideKinds';
import { createTextSchema } from '@/utils/fieldSchemas';
import type { Coordinates, RoutePoints } from '@/utils/geo';

import { formatCoordinates, parseLocation } from './coordinates';

export const TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
] as const satisfies EventTimeZone[];

const guideSchema = z.object({
  title: createTextSchema(limits.PlaceInput.title),
  description: createTextSchema(limits.PlaceInput.description),
  location_name: createTextSchema(limits.PlaceInput.location_name),
  coordinates: z
    .string()
    .transform(parseLocation)
    .pipe(z.custom<Coordinates>(Boolean, { error: () => t('ride.editor.invalidCoordinates') })),
  photos: photoKeysSchema,
});

export type GuideValues = z.input<typeof guideSchema>;

function buildGuideInput({ title, description, location_name, coordinates, photos }: z.output<typeof guideSchema>) {
  return { title, description, location_name, ...coordinates, photo_key: photos[0] ?? null };
}

function buildGuideValues(guide: EventDetail | PlaceDetail | undefined): GuideValues {
  return {
    title: guide?.title ?? '',
    description: guide?.description ?? '',
    location_name: guide?.location_name ?? '',
    coordinates: guide ? formatCoordinates(guide) : '',
    photos: buildFormPhotos(guide?.photo_key ? [guide.photo_key] : []),
  };
}

/** Leaves out the phone's UTC offset, so the server reads the clock time in the event's time zone. */
function formatLocalTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

export const eventSchema = guideSchema
  .extend({
    kind: z.enum(EVENT_KINDS),
    starts_at: z.date(),
    ends_at: z.date(),
    time_zone: z
      .enum(TIME_ZONES)
      .nullable()
      .pipe(z.enum(TIME_ZONES, { error: () => t('validation.pickOne') })),
  })
  .transform((event) => ({
    ...buildGuideInput(event),
    kind: event.kind,
    starts_at: formatLocalTime(event.starts_at),
    ends_at: formatLocalTime(event.ends_at),
    time_zone: event.time_zone,
  }));

export type EventValues = z.input<typeof eventSchema>;

export function buildEventValues(event: EventDetail | undefined): EventValues {
  const nextWeek = addDays(startOfToday(), 7);
  return {
    ...buildGuideValues(event),
    kind: event?.kind ?? 'event',
    starts_at: event ? parseISO(event.local_starts_at) : setHours(nextWeek, 10),
    ends_at: event ? parseISO(event.local_ends_at) : setHours(nextWeek, 16),
    time_zone: event?.time_zone ?? null,
  };
}

export const placeSchema = guideSchema
  .extend({
    category: z.enum(PLACE_CATEGORIES),
    route_points: z.custom<RoutePoints>().nullable(),
    length_miles: z.number().nullable(),
  })
  .transform((place) => ({
    ...buildGuideInput(place),
    category: place.category,
    route_points: place.category === 'route' ? place.route_points : null,
  }));

export type PlaceValues = z.input<typeof placeSchema>;

export function buildPlaceValues(place: PlaceDetail | undefined, category: PlaceCategory): PlaceValues {
  return {
    ...buildGuideValues(place),
    category,
    route_points: place?.route_points ?? null,
    length_miles: place?.length_miles ?? null,
  };
}
