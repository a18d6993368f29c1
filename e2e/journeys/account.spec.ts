import { sendMessage } from '@/e2e/factories/messages';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import {
  expect,
  expectNoAccessibilityViolations,
  fillFields,
  press,
  signInThroughScreens,
  test,
} from '@/e2e/support/browserTest';

test('a new rider onboards, signs in and deletes the account', async ({ page, testApi, openApp }) => {
  await openApp('account', { isOnboarded: false });
  await press(page, 'DIY', 'checkbox');
  await expectNoAccessibilityViolations(page);
  await press(page, 'Continue');
  await expectNoAccessibilityViolations(page);
  await press(page, 'Skip');

  await press(page, 'Sign in');
  await signInThroughScreens(page, testApi, 'rider@example.com');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Your topics.*DIY/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await press(page, 'Delete account');
  await expect(page.getByText('What we keep')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('replies from support arrive live', async ({ page, testApi, openApp }) => {
  const rider = await testApi.signIn();
  const staff = await testApi.signInAsStaff();
  const order = await createUnpaidOrder(rider, staff);
  await rider.client.post('/notifications/read');
  await openApp('shop', { user: rider });
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await sendMessage(staff, order.id, 'Which day suits you for delivery?');
  await press(page, 'Notifications, 1 unread');
  await expect(page.getByText(/^New message/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await press(page, /New message/);
  await fillFields(page, { 'Write a message': 'Friday, please.' });
  await press(page, 'Send');
  await sendMessage(staff, order.id, 'Friday it is.');

  // The notification list under this screen quotes the same text.
  await expect(page.getByText('Friday it is.').filter({ visible: true })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
