import type { Page, Route } from '@playwright/test';

import { createPaidOrder, createUnpaidOrder } from '@/e2e/factories/orders';
import { createPlace } from '@/e2e/factories/rideGuides';
import { expect, test } from '@/e2e/support/browserTest';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The deep link of every screen that opens with a request, by who may see it. */
const PATHS = {
  public: [
    'shop',
    'learn',
    'ride',
    'account',
    'account/topics',
    'vehicles/:id',
    'content/:id',
    'events/:id',
    'places/:id',
  ],
  user: [
    'account/profile',
    'account/delete',
    'saved',
    'searches',
    'searches/:id',
    'vehicles/:id/checkout',
    'orders',
    'orders/:id',
    'orders/:id/deposit',
    'orders/:id/documents',
    'orders/:id/financing',
    'orders/:id/refund',
    'offers/:id',
    'messages',
    'messages/:id',
    'notifications',
  ],
  staff: [
    'staff',
    'staff/queue',
    'staff/ledger',
    'staff/messages',
    'staff/vehicles',
    'staff/vehicles/:id',
    'staff/offers',
    'staff/offers/:id',
    'staff/orders',
    'staff/orders/:id',
    'staff/loans',
    'staff/loans/:id',
    'staff/content',
    'staff/content/:id',
    'staff/ride',
    'staff/events/:id',
    'staff/places/:id',
  ],
};

/** The deep link and title of every other screen. These show their content without waiting for a request. */
const STATIC_SCREENS = [
  { path: 'sell', title: 'Sell or trade' },
  { path: 'sell/new', title: 'Sell your vehicle' },
  { path: 'staff/search', title: 'Search' },
  { path: 'staff/import', title: 'Import CSV' },
  { path: 'staff/vehicles/new', title: 'Add a vehicle' },
];

function buildCaptureName(path: string, state: string): string {
  return `states/${path.replace(':id', 'detail').replaceAll('/', '-')}-${state}`;
}

/** Leaves the matching requests pending. Returns a function that fails them, and every later one. */
async function suspendRequests(page: Page, isSuspended: (url: URL) => boolean): Promise<() => Promise<void>> {
  const pendingRoutes: Route[] = [];
  await page.route(isSuspended, (route) => void pendingRoutes.push(route));
  return async () => {
    await page.route(isSuspended, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

for (const path of Object.values(PATHS).flat()) {
  test(`${path} loading, failing, offline and empty`, async ({ page, context, testApi, openApp, capture }) => {
    const user = await (PATHS.staff.includes(path) ? testApi.signInAsStaff() : testApi.signIn());
    await user.client.patch('/profile', { home_zip: '28801', topics: ['diy'] });
    const loadingIndicators = page.getByRole('progressbar', { name: 'Loading' });
    const retryButtons = page.getByRole('button', { name: 'Try again' });
    // Other screens need the profile before they send their own request.
    const failRequests = await suspendRequests(
      page,
      (url) => url.origin === testApi.url && (url.pathname !== '/profile' || path.startsWith('account')),
    );

    await openApp(path.replace(':id', UNKNOWN_ID), { user });
    await expect(loadingIndicators.first()).toBeVisible();
    await capture(buildCaptureName(path, 'loading'));

    await failRequests();
    await expect(retryButtons.first()).toBeVisible();
    await capture(buildCaptureName(path, 'error'));

    await context.setOffline(true);
    await expect(page.getByText(/^You're offline/).last()).toBeVisible();
    await capture(buildCaptureName(path, 'offline'));
    for (const retryButton of await retryButtons.all()) await expect(retryButton).toBeInViewport({ ratio: 0.9 });

    await page.unrouteAll();
    await context.setOffline(false);
    await expect(retryButtons).toHaveCount(0);
    await expect(loadingIndicators).toHaveCount(0);
    await capture(buildCaptureName(path, 'empty'));
  });
}

for (const { path, title } of STATIC_SCREENS) {
  test(`${path} offline`, async ({ page, context, testApi, openApp, capture }) => {
    await openApp(path, { user: await testApi.signInAsStaff() });
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    // The browser, unlike a phone, downloads the bundled pictures.
    await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
    await context.setOffline(true);
    await expect(page.getByText(/^You're offline/).last()).toBeVisible();
    await capture(buildCaptureName(path, 'offline'));
  });
}

for (const path of [...PATHS.user, 'staff']) {
  test(`${path} signed out`, async ({ page, openApp, capture }) => {
    await openApp(path.replace(':id', UNKNOWN_ID));
    await expect(page.getByRole('heading', { name: /^Sign in to / })).toBeVisible();
    await capture(buildCaptureName(path, 'signed-out'));
  });
}

test('staff refused to a rider', async ({ page, testApi, openApp, capture }) => {
  await openApp('staff', { user: await testApi.signIn() });
  await expect(page.getByText('Staff only')).toBeVisible();
  await capture(buildCaptureName('staff', 'refused'));
});

test('orders/:id/deposit filled', async ({ page, testApi, openApp, capture }) => {
  const rider = await testApi.signIn();
  const order = await createUnpaidOrder(rider, await testApi.signInAsStaff());
  await openApp(`orders/${order.id}/deposit`, { user: rider });
  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeVisible();
  await capture(buildCaptureName('orders/:id/deposit', 'filled'));
});

test('orders/:id/deposit already paid', async ({ page, testApi, openApp, capture }) => {
  const rider = await testApi.signIn();
  const order = await createPaidOrder(rider, await testApi.signInAsStaff());
  await openApp(`orders/${order.id}/deposit`, { user: rider });
  await expect(page.getByRole('button', { name: /order$/ })).toBeVisible();
  await capture(buildCaptureName('orders/:id/deposit', 'paid'));
});

test('staff/places/:id filled', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  const place = await createPlace(staff);
  await openApp(`staff/places/${place.id}`, { user: staff });
  await expect(page.getByRole('heading', { name: /^Edit / })).toBeVisible();
  await capture(buildCaptureName('staff/places/:id', 'filled'));
});
