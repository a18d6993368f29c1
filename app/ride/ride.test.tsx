import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ASHEVILLE, createEvent, createPlace, locateNorthOfAsheville } from '@/e2e/factories/rideGuides';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';
import { createTestDevice } from '@/e2e/support/testDevice';
import { convertToSegments, type Coordinates, type RoutePoints } from '@/utils/geo';

import { buildMapsUrl } from './OpenInMapsButton';

// It passes 7 miles north of Asheville, and both ends are over 160 miles away.
const PASSING_LINE: RoutePoints = [
  [
    [35.7, -85.5],
    [35.7, -79.5],
  ],
];

let staff: TestUser;

beforeEach(async () => {
  staff = await testApi.signInAsStaff();
});

async function createLocatedDevice(position: Coordinates | null = ASHEVILLE) {
  const device = createTestDevice();
  device.location.grantAt(position);
  await device.location.requestPermission();
  return device;
}

function createPassingRoute() {
  return createPlace(staff, {
    title: 'Long Way',
    category: 'route',
    lat: 35.7,
    lng: -85.5,
    route_points: PASSING_LINE,
  });
}

async function signInWithHomeZip(homeZip: string) {
  const user = await testApi.signIn();
  await user.client.patch('/profile', { home_zip: homeZip });
  return user;
}

describe('origin', () => {
  test('is the device position rather than the home ZIP', async () => {
    await renderApp({ path: 'ride', user: await signInWithHomeZip('57785'), device: await createLocatedDevice() });

    expect(await screen.findByRole('button', { name: 'Near me · 50 mi' })).toBeOnTheScreen();
  });

  test('is the home ZIP when the device has no position', async () => {
    await renderApp({ path: 'ride', user: await signInWithHomeZip('57785'), device: await createLocatedDevice(null) });

    expect(await screen.findByRole('button', { name: '57785 · 50 mi' })).toBeOnTheScreen();
  });

  test('is the device position once the rider allows it', async () => {
    const device = await renderApp({ path: 'ride' });
    device.location.grantAt(ASHEVILLE);

    await press('Use my location');

    expect(await screen.findByRole('button', { name: 'Near me · 50 mi' })).toBeOnTheScreen();
  });

  test('can be moved from the device position to a ZIP', async () => {
    await renderApp({ path: 'ride', device: await createLocatedDevice() });
    await press('Near me · 50 mi');

    await fillField('Or enter a ZIP code', '86336-1234');
    await press("Show what's nearby");

    expect(await screen.findByRole('button', { name: '86336 · 50 mi' })).toBeOnTheScreen();
  });

  test('is not set from an unknown ZIP', async () => {
    await renderApp({ path: 'ride' });

    await fillField('Or enter a ZIP code', '00000');
    await press('Search this ZIP');

    expect(await screen.findByRole('alert')).toHaveTextContent(/We don't know that ZIP code/);
  });
});

test('changing only the radius keeps the device position', async () => {
  await renderApp({ path: 'ride', device: await createLocatedDevice() });
  await press('Near me · 50 mi');

  await press('250 mi', 'radio');
  await press("Show what's nearby");

  expect(await screen.findByRole('button', { name: 'Near me · 250 mi' })).toBeOnTheScreen();
});

test('an empty list offers the next radius', async () => {
  await createEvent(staff, locateNorthOfAsheville(80));
  await renderApp({ path: 'ride', device: await createLocatedDevice() });

  await press('Search 100 miles');

  expect(await screen.findByText('80 mi away · Rally')).toBeOnTheScreen();
});

test('a route that starts far away is listed by its nearest point', async () => {
  await createPassingRoute();
  await renderApp({ path: 'ride', device: await createLocatedDevice() });

  await press('Routes', 'tab');

  expect(await screen.findByText('7 mi away · 337 mi long')).toBeOnTheScreen();
});

test('the map draws the line of the selected route', async () => {
  await createPassingRoute();
  await renderApp({ path: 'ride', device: await createLocatedDevice() });

  await press('Routes', 'tab');
  await press('Show map');

  await waitFor(() =>
    expect(screen.getByLabelText("Map of what's nearby")).toHaveProp('segments', convertToSegments(PASSING_LINE)),
  );
});

test('tapping a pin shows its card', async () => {
  await createEvent(staff, { title: 'First' });
  await createEvent(staff, { title: 'Second', starts_at: '2040-07-04T12:00' });
  await renderApp({ path: 'ride', device: await createLocatedDevice() });
  await press('Show map');

  await press('Pin: Second');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a build without maps lists guides and offers no map', async () => {
  await createEvent(staff);

  await renderApp({ path: 'ride', device: { ...(await createLocatedDevice()), map: { MapView: null } } });

  expect(await screen.findByText('Spring Rally')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

describe('event screen', () => {
  test("shows the times of the event's own time zone", async () => {
    const event = await createEvent(staff, { time_zone: 'Pacific/Honolulu' });

    await renderApp({ path: `events/${event.id}` });

    expect(await screen.findByText('9:00 AM – 5:00 PM HST')).toBeOnTheScreen();
  });

  test('shares a calendar file', async () => {
    const event = await createEvent(staff);
    const device = await renderApp({ path: `events/${event.id}` });

    await press('Add to calendar');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${testApi.url}/events/${event.id}/ics`, fileName: 'Spring-Rally.ics' }),
    );
  });

  test('says that a past event has ended', async () => {
    const event = await createEvent(staff, { starts_at: '2020-07-04T09:00', ends_at: '2020-07-04T17:00' });

    await renderApp({ path: `events/${event.id}` });

    expect(await screen.findByText('This event has ended.')).toBeOnTheScreen();
  });
});

describe('place screen', () => {
  test('shares a route as a GPX file', async () => {
    const route = await createPassingRoute();
    const device = await renderApp({ path: `places/${route.id}` });

    await press('Export GPX');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${testApi.url}/places/${route.id}/gpx`, fileName: 'Long-Way.gpx' }),
    );
  });

  test('shares a link', async () => {
    const place = await createPlace(staff);
    const device = await renderApp({ path: `places/${place.id}` });

    await press('Share');

    expect(device.sharing.shareText).toHaveBeenCalledWith(`Overlook\n${testApi.url}/share/places/${place.id}`);
  });

  test('opens the pin in the maps app', async () => {
    const place = await createPlace(staff);
    await renderApp({ path: `places/${place.id}` });

    await press('Open in maps');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('=35.6,-82.56'));
  });
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=35.6,-82.56&q=Bar%20%26%20Grill%20East'],
  ['android', 'geo:35.6,-82.56?q=35.6,-82.56(Bar%20%26%20Grill%20East)'],
] as const)('a title stays text in the maps link on %s', (platform, expectedUrl) => {
  expect(buildMapsUrl({ ...ASHEVILLE, title: 'Bar & Grill (East)' }, platform)).toBe(expectedUrl);
});
