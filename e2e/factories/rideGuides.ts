import type { EventDetail, EventInput, PlaceDetail, PlaceInput } from '@/api/generated/endpoints';
import type { TestUser } from '@/e2e/support/testApi';
import type { RoutePoints } from '@/utils/geo';

import { writeLocalFile } from './files';

const MILES_PER_DEGREE = 69.094;

/** The centroid of ZIP 28801. */
export const ASHEVILLE = { lat: 35.6, lng: -82.56 };

export function locateNorthOfAsheville(miles: number) {
  return { ...ASHEVILLE, lat: ASHEVILLE.lat + miles / MILES_PER_DEGREE };
}

async function publishGuide(staff: TestUser, collectionPath: string, body: object) {
  const draft = await staff.client.post(collectionPath, body);
  return staff.client.post(`${collectionPath}/${draft.id}/publish`);
}

/** Publishes "Spring Rally" in Asheville on July 4, 2040, unless `overrides` says otherwise. */
export function createEvent(staff: TestUser, overrides: Partial<EventInput> = {}): Promise<EventDetail> {
  return publishGuide(staff, '/staff/events', {
    title: 'Spring Rally',
    kind: 'rally',
    starts_at: '2040-07-04T09:00',
    ends_at: '2040-07-04T17:00',
    time_zone: 'America/New_York',
    ...ASHEVILLE,
    ...overrides,
  });
}

/** Publishes the sight "Overlook" in Asheville, unless `overrides` says otherwise. */
export function createPlace(staff: TestUser, overrides: Partial<PlaceInput> = {}): Promise<PlaceDetail> {
  return publishGuide(staff, '/staff/places', { title: 'Overlook', category: 'sight', ...ASHEVILLE, ...overrides });
}

export function buildGpxTrack(routePoints: RoutePoints): string {
  const segments = routePoints.map(
    (points) => `<trkseg>${points.map(([lat, lng]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('')}</trkseg>`,
  );
  return `<trk>${segments.join('')}</trk>`;
}

/** Returns the path of a new GPX file that holds `elements`. */
export function writeGpxFile(elements: string): string {
  const content = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${elements}</gpx>`;
  return writeLocalFile('ride.gpx', 'application/gpx+xml', content).uri;
}
