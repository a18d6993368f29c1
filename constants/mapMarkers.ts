/** Markers are images because react-native-maps clips custom marker views on Android. */
export const MARKER_IMAGES = {
  event: { normal: require('@/assets/map/event.png'), selected: require('@/assets/map/event-selected.png') },
  sight: { normal: require('@/assets/map/sight.png'), selected: require('@/assets/map/sight-selected.png') },
  route: { normal: require('@/assets/map/route.png'), selected: require('@/assets/map/route-selected.png') },
  bar: { normal: require('@/assets/map/bar.png'), selected: require('@/assets/map/bar-selected.png') },
};

export const ORIGIN_IMAGE = require('@/assets/map/origin.png');

export type MarkerKind = keyof typeof MARKER_IMAGES;

/** A route is an orange line over a wider navy one. */
export const ROUTE_STROKES = [
  { color: 'text', width: 8 },
  { color: 'primary', width: 4.5 },
] as const;

/** How much wider than its region a map's view is, so that pins stay clear of the edges. */
export const REGION_MARGIN_FACTOR = 1.35;
