export type Coordinates = { lat: number; lng: number };

/** A route's line: separate segments, each a list of `[lat, lng]`. */
export type RoutePoints = [number, number][][];

const EARTH_RADIUS_MILES = 3958.8;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceMiles(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(convertToRadians(start.lat)) *
      Math.cos(convertToRadians(end.lat)) *
      Math.sin(convertToRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function convertToSegments(routePoints: RoutePoints): Coordinates[][] {
  return routePoints.map((segment) => segment.map(([lat, lng]) => ({ lat, lng })));
}

/** Returns the distance to the nearest point of the line, which can lie between two of its points. */
export function calculateDistanceToRouteMiles(origin: Coordinates, segments: Coordinates[][]): number {
  const distances = segments.flatMap((segment) =>
    segment.map((point, index) =>
      calculateDistanceMiles(origin, findNearestPointOnEdge(origin, point, segment[index + 1] ?? point)),
    ),
  );
  return Math.min(...distances);
}

function findNearestPointOnEdge(origin: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  const lngScale = Math.cos(convertToRadians(origin.lat));
  const edgeX = (end.lng - start.lng) * lngScale;
  const edgeY = end.lat - start.lat;
  const edgeLengthSquared = edgeX ** 2 + edgeY ** 2;
  if (edgeLengthSquared === 0) {
    return start;
  }
  const projection = (origin.lng - start.lng) * lngScale * edgeX + (origin.lat - start.lat) * edgeY;
  const fraction = Math.min(Math.max(projection / edgeLengthSquared, 0), 1);
  return { lat: start.lat + fraction * edgeY, lng: start.lng + fraction * (end.lng - start.lng) };
}

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

export type Region = { center: Coordinates; latSpan: number; lngSpan: number };

const MIN_REGION_SPAN_DEGREES = 0.04;

/** Returns the smallest region that holds `points`, which must not be empty, and at least a few miles. */
export function calculateRegion(points: Coordinates[]): Region {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north, west, east] = [Math.min(...lats), Math.max(...lats), Math.min(...lngs), Math.max(...lngs)];
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latSpan: Math.max(north - south, MIN_REGION_SPAN_DEGREES),
    lngSpan: Math.max(east - west, MIN_REGION_SPAN_DEGREES),
  };
}
