import { screen, userEvent } from '@testing-library/react-native';

import { createPaidOrder } from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';

test('shows the name after it is edited', async () => {
  await renderApp({ path: 'account', user: await testApi.signIn() });
  await press('Edit profile');

  await fillField('Name', ' Demo  Rider ');
  await press('Save changes');

  expect(await screen.findByText('Demo Rider')).toBeOnTheScreen();
});

test('explains an invalid home ZIP beside its field', async () => {
  await renderApp({ path: 'account/profile', user: await testApi.signIn() });

  await fillField('Home ZIP code', '288');

  expect(await screen.findByText('Enter a 5-digit ZIP code.')).toBeOnTheScreen();
});

test('saves the topics of a guest on the device', async () => {
  await renderApp({ path: 'account' });
  await press(/Your topics/);

  await press('Safety', 'checkbox');
  await press('DIY', 'checkbox');
  await press('Save topics');

  expect(await screen.findByText('DIY, Safety')).toBeOnTheScreen();
});

test('saves the topics of a signed-in user to the profile', async () => {
  const rider = await testApi.signIn();
  await rider.client.patch('/profile', { topics: ['diy', 'sport', 'gear'] });
  await renderApp({ path: 'account', user: rider });
  await press(/Your topics/);

  await press('Sport', 'checkbox');
  await press('Save topics');

  expect(await screen.findByText('DIY, Gear')).toBeOnTheScreen();
  expect(await rider.client.get('/profile')).toMatchObject({ topics: ['diy', 'gear'] });
});

test('signs out after a confirmation', async () => {
  const device = await renderApp({ path: 'account', user: await testApi.signIn() });
  await press('Sign out');
  await screen.findByText('Sign out?');

  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await device.tokenStorage.read()).toBeNull();
});

test('deletes an account with nothing outstanding, and signs out', async () => {
  const device = await renderApp({ path: 'account/delete', user: await testApi.signIn() });

  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await device.tokenStorage.read()).toBeNull();
});

test('shows what a deletion waits for', async () => {
  const rider = await testApi.signIn();
  await createPaidOrder(rider, await testApi.signInAsStaff());
  await renderApp({ path: 'account/delete', user: rider });

  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /2019 Yamaha MT-09.*delivered or cancelled/ })).toBeOnTheScreen();
});

test('a deletion that waits removes the sell draft at once', async () => {
  const rider = await testApi.signIn();
  await createPaidOrder(rider, await testApi.signInAsStaff());
  const device = await renderApp({ path: 'account/delete', user: rider });

  await press('Delete my account');
  await press('Delete for good');

  await screen.findByText('Deletion requested');
  expect(device.files.deleteDraftFiles).toHaveBeenCalled();
});

test('withdraws a waiting deletion', async () => {
  const rider = await testApi.signIn();
  await createPaidOrder(rider, await testApi.signInAsStaff());
  await rider.client.post('/account/deletion');
  await renderApp({ path: 'account/delete', user: rider });

  await press('Keep my account');

  expect(await screen.findByText("We'll keep your account")).toBeOnTheScreen();
  expect(await rider.client.get('/account/deletion')).toMatchObject({ requested_at: null });
});

test('asks a guest to sign in for a row that needs an account', async () => {
  await renderApp({ path: 'account' });

  await press(/Saved vehicles/);

  expect(await screen.findByText('Sign in to save vehicles')).toBeOnTheScreen();
});
