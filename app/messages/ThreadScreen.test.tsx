import { act, screen, waitFor } from '@testing-library/react-native';

import { sendMessage } from '@/e2e/factories/messages';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';
import { createTestDevice } from '@/e2e/support/testDevice';

let rider: TestUser;
let staff: TestUser;
let threadRef: string;

beforeEach(async () => {
  rider = await testApi.signIn();
  staff = await testApi.signInAsStaff();
  threadRef = (await createUnpaidOrder(rider, staff)).id;
});

async function listStoredBodies() {
  const { items } = await staff.client.get(`/threads/${threadRef}/messages`);
  return items.map(({ body }: { body: string }) => body);
}

/** Sends a message whose request fails although the device reports a connection. */
async function renderFailedMessage(body: string) {
  const device = createTestDevice();
  await renderApp({ path: `messages/${threadRef}`, user: rider, device });
  await screen.findByText('How can we help?');
  const requestFailure = jest.spyOn(device, 'isOffline').mockReturnValue(true);
  await fillField('Write a message', body);
  await press('Send');
  await screen.findByText(/^Not sent/);
  requestFailure.mockRestore();
  return device;
}

test('sends a message and clears the field', async () => {
  await renderApp({ path: `messages/${threadRef}`, user: rider });

  await fillField('Write a message', 'Is it still available?');
  await press('Send');

  await waitFor(async () => expect(await listStoredBodies()).toEqual(['Is it still available?']));
  expect(await screen.findByText('Is it still available?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('retries a failed message', async () => {
  await renderFailedMessage('Is it still available?');

  await press('Try again');

  await waitFor(async () => expect(await listStoredBodies()).toEqual(['Is it still available?']));
});

test('sends a failed message after a restart', async () => {
  const device = await renderFailedMessage('Is it still available?');
  await screen.unmount();
  await renderApp({ path: `messages/${threadRef}`, device });

  await press('Try again');

  await waitFor(async () => expect(await listStoredBodies()).toEqual(['Is it still available?']));
});

test('asks before leaving a message that is being typed', async () => {
  await renderApp({ path: `messages/${threadRef}`, user: rider });
  await fillField('Write a message', 'Is it still');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('disables Send while offline', async () => {
  const device = await renderApp({ path: `messages/${threadRef}`, user: rider });
  await screen.findByText('How can we help?');
  await fillField('Write a message', 'Is it still available?');

  await act(() => device.setOffline(true));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('names the limit of a message that is too long', async () => {
  await renderApp({ path: `messages/${threadRef}`, user: rider });

  await fillField('Write a message', 'x'.repeat(2_001));

  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

test('opens from its notification and is marked read', async () => {
  await sendMessage(staff, threadRef, 'We can deliver on Friday.');
  await renderApp({ path: 'notifications', user: rider });

  await press(/New message about the 2019 Yamaha MT-09/);

  expect(await screen.findByText('Kickstand support')).toBeOnTheScreen();
  await waitFor(async () => expect(await rider.client.get(`/threads/${threadRef}`)).toMatchObject({ unread_count: 0 }));
});

test('leaves the unanswered list when staff need not reply', async () => {
  await sendMessage(rider, threadRef, 'Thanks!');
  await renderApp({ path: 'staff/messages', user: staff });
  await press(/Thanks!/);

  await press('No reply needed');
  await press('Back');

  expect(await screen.findByText('Everyone has an answer')).toBeOnTheScreen();
});
