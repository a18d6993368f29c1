import { fireEvent, screen } from '@testing-library/react-native';

import { buildGpxTrack, createEvent, createPlace, writeGpxFile } from '@/e2e/factories/rideGuides';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';
import type { RoutePoints } from '@/utils/geo';

const TWO_SEGMENTS: RoutePoints = [
  [
    [35, -82],
    [35.1, -82],
  ],
  [
    [35.5, -82],
    [35.6, -82],
  ],
];

let staff: TestUser;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
});

async function openNewGuide(tabName: string) {
  const device = await renderApp({ path: 'staff/ride', user: staff });
  await press(tabName, 'tab');
  await press(/^Add an? /);
  await fillField('Title', 'New guide');
  return device;
}

async function importGpxIntoNewRoute(elements: string) {
  const device = await openNewGuide('Routes');
  device.files.pick.mockResolvedValue({ uri: writeGpxFile(elements), name: 'ride.gpx', type: 'application/gpx+xml' });
  await press('Import GPX');
}

async function fetchSavedGuide(collectionPath: string) {
  // The editor returns to the list after its last request has succeeded.
  await screen.findByRole('tab', { name: 'Events' });
  const { items } = await staff.client.get(collectionPath);
  return staff.client.get(`${collectionPath}/${items[0].id}`);
}

test('an event is published at the clock times of its time zone', async () => {
  await openNewGuide('Events');
  await fireEvent(screen.getByLabelText('Start date'), 'change', new Date(2040, 6, 4, 9));
  await fireEvent(screen.getByLabelText('End time'), 'change', new Date(2040, 6, 4, 17));
  await press('Mountain', 'radio');
  await fillField('Coordinates', '57785');

  await press('Publish');

  expect(await fetchSavedGuide('/staff/events')).toMatchObject({
    starts_at: '2040-07-04T15:00:00Z',
    ends_at: '2040-07-04T23:00:00Z',
    published_at: expect.any(String),
  });
});

test('moving the start of an event keeps its duration', async () => {
  const event = await createEvent(staff, { starts_at: '2040-07-04T09:00', ends_at: '2040-07-04T17:00' });
  await renderApp({ path: `staff/events/${event.id}`, user: staff });

  await fireEvent(await screen.findByLabelText('Start date'), 'change', new Date(2040, 6, 11, 10));
  await press('Preview', 'radio');

  expect(await screen.findByText('10:00 AM – 6:00 PM Eastern')).toBeOnTheScreen();
});

test('an end before the start is shown as an error', async () => {
  const event = await createEvent(staff);
  await renderApp({ path: `staff/events/${event.id}`, user: staff });

  await fireEvent(await screen.findByLabelText('End date'), 'change', new Date(2040, 6, 1));
  await press('Save changes');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('pasted coordinates are saved with a draft', async () => {
  await openNewGuide('Bars');
  await fillField('Coordinates', `35°35'42"N 82°33'00"W`);

  await press('Save draft');

  expect(await fetchSavedGuide('/staff/places')).toMatchObject({ lat: 35.595, lng: -82.55, published_at: null });
});

test('tapping the map fills in the coordinates', async () => {
  await openNewGuide('Sights');

  await fireEvent.press(screen.getByLabelText('Map for setting the pin'), { lat: 44.123456789, lng: -103.5 });

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('44.123457, -103.5');
});

test('a longitude without its minus sign gets a warning', async () => {
  await openNewGuide('Sights');

  await fillField('Coordinates', '35.6, 82.55');

  expect(await screen.findByText(/This pin is outside North America/)).toBeOnTheScreen();
});

test('an imported route is published with its segments and its start', async () => {
  await importGpxIntoNewRoute(buildGpxTrack(TWO_SEGMENTS));
  await screen.findByText('2 separate segments');

  await press('Publish');

  expect(await fetchSavedGuide('/staff/places')).toMatchObject({ route_points: TWO_SEGMENTS, lat: 35, lng: -82 });
});

test('a GPX file with only waypoints is refused with its cause', async () => {
  await importGpxIntoNewRoute('<wpt lat="35" lon="-82"/>');

  expect(await screen.findByRole('alert')).toHaveTextContent(/only waypoints/);
});

test('a route without a line is not published', async () => {
  await openNewGuide('Routes');
  await fillField('Coordinates of the start', '28801');

  await press('Publish');

  expect(await screen.findByText('Import a GPX file before you publish a route.')).toBeOnTheScreen();
});

test('an unpublished place is a draft again', async () => {
  await createPlace(staff, { title: 'Overlook' });
  await renderApp({ path: 'staff/ride', user: staff });
  await press('Sights', 'tab');
  await press(/Overlook/);

  await press('Unpublish');
  await press('Move to drafts');

  expect(await fetchSavedGuide('/staff/places')).toMatchObject({ published_at: null });
});
