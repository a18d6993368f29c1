import { secondsInDay } from 'date-fns/constants';

import { sendMessage } from '@/e2e/factories/messages';
import { createPaidOrder } from '@/e2e/factories/orders';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';

test('empty inboxes', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  await openApp('notifications', { user: staff });
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await capture('notifications-empty');

  await openApp('messages', { user: staff });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('messages-empty');

  await openApp('staff/messages', { user: staff });
  await expect(page.getByText('Everyone has an answer')).toBeVisible();
  await capture('staff-inbox-empty');
});

test('a support thread', async ({ page, testApi, openApp, capture }) => {
  const rider = await testApi.signIn();
  const staff = await testApi.signInAsStaff();
  await rider.client.patch('/profile', { name: 'Demo Rider' });
  await testApi.listDemoVehicles(1);
  const [vehicle] = (await testApi.client.get('/vehicles')).items;
  const order = await createPaidOrder(rider, staff, { vehicleId: vehicle.id });
  await openApp(`messages/${order.id}`, { user: rider });
  await expect(page.getByText('How can we help?')).toBeVisible();
  await capture('thread-empty');

  await openApp('messages', { user: rider });
  await rider.client.post('/notifications/read');
  const question = await sendMessage(rider, order.id, 'Can you deliver on a Saturday? I work weekdays.');
  await testApi.backdateRow('messages', question.id, secondsInDay);
  await sendMessage(
    staff,
    order.id,
    'We can. Once your balance arrives, we will book the first Saturday that suits you.',
  );
  await expect(page.getByText('1 new')).toBeVisible();
  await capture('messages');

  await openApp('notifications', { user: rider });
  await expect(page.getByText(/^New message/)).toBeVisible();
  await capture('notifications');
  await press(page, /New message/);
  await fillFields(page, { 'Write a message': 'Perfect. Does it come with both keys?' });
  await press(page, 'Send');
  await expect(page.getByText('Sending…')).toBeHidden();
  await capture('thread');

  await page.route('**/messages', (route) => route.abort());
  await fillFields(page, { 'Write a message': 'And the owner’s manual?' });
  await press(page, 'Send');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await capture('thread-failed-send');
  await page.unrouteAll();

  await openApp('staff/messages', { user: staff });
  await expect(page.getByText('Demo Rider')).toBeVisible();
  await capture('staff-inbox');
  await press(page, /Demo Rider/);
  await capture('staff-thread');
});

test('a support thread with long names', async ({ page, context, testApi, openApp, capture }) => {
  const rider = await testApi.signIn();
  const staff = await testApi.signInAsStaff();
  await rider.client.patch('/profile', { name: 'Maximiliana Featherstonehaugh-Wojciechowski' });
  const vehicle = await createListedVehicle(staff, {
    make: 'Harley-Davidson',
    model: 'CVO Road Glide Limited Anniversary Edition',
  });
  const order = await createPaidOrder(rider, staff, { vehicleId: vehicle.id });
  await sendMessage(rider, order.id, 'Is this the one? https://example.com/listings/cvoroadglidelimitedanniversary');
  await openApp('staff/messages', { user: staff });
  await expect(page.getByText('1 new')).toBeVisible();
  await capture('messages-long-customer-name');
  await press(page, /Maximiliana/);
  await expect(page.getByText('Today')).toBeVisible();
  await capture('thread-long-customer-name');

  await sendMessage(staff, order.id, 'Yes, that is the one.');
  await openApp('messages', { user: rider });
  await expect(page.getByText('1 new')).toBeVisible();
  await capture('messages-long-vehicle-name');
  await press(page, /Harley-Davidson/);
  await expect(page.getByText('Today')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/^You're offline/).last()).toBeVisible();
  await capture('thread-offline');
});
