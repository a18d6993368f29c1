import type { EventKind, PlaceCategory } from '@/api/generated/endpoints';

export type GuideKind = 'event' | PlaceCategory;

export const PLACE_CATEGORIES = ['sight', 'route', 'bar'] as const satisfies PlaceCategory[];
export const EVENT_KINDS = ['event', 'rally', 'charity_ride'] as const satisfies EventKind[];
export const GUIDE_KINDS = ['event', ...PLACE_CATEGORIES] as const;

export const GUIDE_ICONS = {
  event: 'calendar-star',
  sight: 'image-filter-hdr',
  route: 'road-variant',
  bar: 'glass-mug-variant',
} as const;
