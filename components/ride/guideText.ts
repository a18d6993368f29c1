import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { EventSummary } from '@/api/generated/endpoints';
import { formatDate, formatTime } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { preventLineBreaks } from '@/utils/text';

/** The local times have no UTC offset, so they read the same in every time zone. */
export type EventSchedule = Pick<EventSummary, 'local_starts_at' | 'local_ends_at' | 'time_zone_abbreviation'>;

function isSingleDay(event: EventSchedule): boolean {
  return isSameDay(parseISO(event.local_starts_at), parseISO(event.local_ends_at));
}

/** "Sat, Jan 16" or "Fri, Feb 12 – Sun, Feb 14" */
export function formatEventDates(event: EventSchedule): string {
  const start = formatDate(event.local_starts_at);
  const end = preventLineBreaks(formatDate(event.local_ends_at));
  return isSingleDay(event) ? start : t('ride.range', { start, end });
}

/** "8:30 AM – 11:30 AM EST" or "Starts 12:00 PM EST, ends 4:00 PM on the last day" */
export function formatEventTimes(event: EventSchedule): string {
  return t(isSingleDay(event) ? 'ride.singleDayTimes' : 'ride.multipleDayTimes', {
    start: formatTime(event.local_starts_at),
    end: formatTime(event.local_ends_at),
    zone: event.time_zone_abbreviation,
  });
}

/** "Sat, Jan 16 · 8:30 AM EST", or the dates of a longer event. */
export function formatEventStart(event: EventSchedule): string {
  if (!isSingleDay(event)) return formatEventDates(event);
  return t('ride.eventStart', {
    date: formatDate(event.local_starts_at),
    time: formatTime(event.local_starts_at),
    zone: event.time_zone_abbreviation,
  });
}

/** "4 mi away" or "4 mi from 28801" */
export function formatDistance(miles: number, originZip: string | null = null): string {
  const distance =
    miles < 1 ? t('ride.underOneMile') : t('ride.area.miles', { miles: formatNumber(Math.round(miles)) });
  return originZip ? t('ride.distanceFromZip', { distance, zip: originZip }) : t('ride.distance', { distance });
}

export function formatRouteLength(miles: number): string {
  return t('ride.length', { miles: formatNumber(miles < 10 ? Number(miles.toFixed(1)) : Math.round(miles)) });
}
