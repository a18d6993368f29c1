import { buildGpxTrack, createEvent, createPlace, writeGpxFile } from '@/e2e/factories/rideGuides';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';
import { PORTRAIT_PHOTO_PATH, uploadTestPhoto } from '@/e2e/support/testApi';

test('choosing where to ride', async ({ page, testApi, openApp, capture }) => {
  await openApp('ride');
  await expect(page.getByText('Where do you ride?')).toBeVisible();
  await capture('ride-origin');

  await press(page, 'Use my location');
  await fillFields(page, { 'Or enter a ZIP code': '00000' });
  await press(page, 'Search this ZIP');
  await capture('ride-origin-errors');

  await fillFields(page, { 'Or enter a ZIP code': '28801' });
  await press(page, 'Search this ZIP');
  await expect(page.getByText('No events within 50 miles')).toBeVisible();
  await capture('ride-empty');

  await press(page, '28801 · 50 mi');
  await capture('ride-area');
  await press(page, 'Back');

  await page.route(`${testApi.url}/places?*`, (route) => route.abort());
  await press(page, 'Bars', 'tab');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('ride-error');
});

test('browsing the demo guides', async ({ page, context, testApi, openApp, capture }) => {
  await testApi.client.post('/dev/demo-ride-guides');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.595, longitude: -82.552 });
  await openApp('ride');
  await expect(page.getByText('Smoky Hollow Rally')).toBeVisible();
  await capture('ride-events');
  await press(page, /Smoky Hollow Rally/);
  await capture('ride-event');
  await press(page, 'Back');

  await press(page, 'Routes', 'tab');
  await capture('ride-routes');
  await press(page, 'Show map');
  await capture('ride-map-routes');
  await press(page, /4 mi away/i);
  await capture('ride-route');
  await press(page, 'Expand map');
  await capture('ride-route-map-expanded');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Sights', 'tab');
  await capture('ride-map-sights');

  await openApp('staff/ride', { user: await testApi.signInAsStaff() });
  await expect(page.getByText('Published').first()).toBeVisible();
  await capture('staff-events');
  await press(page, 'Routes', 'tab');
  await capture('staff-routes');
});

test('editing an event and a route', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  const event = await createEvent(staff, { location_name: 'Asheville, NC', description: 'Rides, food and music.' });
  await openApp(`staff/events/${event.id}`, { user: staff });
  await expect(page.getByText('Edit event')).toBeVisible();
  await capture('staff-event-editor');
  await page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded();
  await capture('staff-event-editor-location');
  await press(page, 'Preview', 'radio');
  await capture('staff-event-preview');

  await openApp('staff/ride', { user: staff });
  await press(page, 'Routes', 'tab');
  await capture('staff-routes-empty');
  await press(page, 'Add a route');
  await press(page, 'Publish');
  await capture('staff-route-errors');

  const points = Array.from({ length: 80 }, (_, index): [number, number] => [
    35.6 + index / 500 + Math.sin(index / 4) / 60,
    -82.5 + index / 250,
  ]);
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Import GPX');
  await (await fileChooser).setFiles(writeGpxFile(buildGpxTrack([points.slice(0, 50), [[0, 0], ...points.slice(56)]])));
  await expect(page.getByText('2 separate segments')).toBeVisible();
  await page.getByRole('img', { name: 'Map for setting the pin' }).scrollIntoViewIfNeeded();
  await capture('staff-route-imported');
});

test('a long title, a portrait photo and an ended event', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  await staff.client.patch('/profile', { home_zip: '28801' });
  await createPlace(staff, {
    title: "Uncle Bartholomew's Blue Ridge Roadhouse, Smokehouse and Motorcycle Museum",
    category: 'bar',
    location_name: 'Mountain Laurel Parkway, Little Switzerland, North Carolina',
    photo_key: await uploadTestPhoto(staff, 'place_image', PORTRAIT_PHOTO_PATH),
  });
  const event = await createEvent(staff, { starts_at: '2020-07-04T09:00', ends_at: '2020-07-04T17:00' });

  await openApp('ride', { user: staff });
  await press(page, 'Bars', 'tab');
  await capture('ride-long-title');
  await press(page, /Uncle Bartholomew/);
  await capture('ride-bar');

  await openApp(`events/${event.id}`);
  await expect(page.getByText('This event has ended.')).toBeVisible();
  await capture('ride-event-ended');
});
