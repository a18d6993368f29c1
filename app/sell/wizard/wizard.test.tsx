import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PageOfferSummary } from '@/api/generated/endpoints';
import { writeLocalFile } from '@/e2e/factories/files';
import { createPricedOffer, createSubmittedOffer } from '@/e2e/factories/offers';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { openTradeStep } from '@/e2e/support/checkoutSteps';
import { fillField, press, renderApp, signInThroughScreens, testApi } from '@/e2e/support/renderApp';
import { createTestDevice, TEST_PHOTO, type TestDevice } from '@/e2e/support/testDevice';

const YAMAHA_2007_VIN = 'JYARJ12E97A021125';
const HONDA_2017_VIN = '1HFVE0201H4301181';

async function completeVinStep(vin = YAMAHA_2007_VIN) {
  await fillField('VIN', vin);
  await press('Continue');
  await screen.findByText('Tell us about it');
}

async function openHistoryStep() {
  await completeVinStep();
  await fillField('Model', 'YZF-R6');
  await fillField('Mileage', '12,345 mi');
  await press(/Very good/, 'radio');
  await press('Continue');
  await fillField("ZIP code where it's kept", '78701');
}

async function openPhotosStep() {
  await openHistoryStep();
  await press("No, it's paid off", 'radio');
  await press('Continue');
}

async function addPhotos(device: TestDevice, files = [TEST_PHOTO, TEST_PHOTO, TEST_PHOTO, TEST_PHOTO]) {
  device.photos.pickFromLibrary.mockResolvedValueOnce(files);
  await press('Right side');
  await press('Choose from library');
}

test('a scan fills in the VIN without its leading I', async () => {
  await renderApp({ path: 'sell/new' });
  await press('Scan the barcode');

  await fireEvent(await screen.findByLabelText('Camera'), 'scan', `I${YAMAHA_2007_VIN}`);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(YAMAHA_2007_VIN);
});

test('a denied camera leaves typing only', async () => {
  const device = createTestDevice();
  device.barcodeScanner.requestPermission.mockResolvedValue(false);
  await renderApp({ path: 'sell/new', device });

  await press('Scan the barcode');

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan the barcode' })).toBeNull();
});

test('a new VIN replaces the suggested make but not a year that the user typed', async () => {
  await renderApp({ path: 'sell/new' });
  await completeVinStep(YAMAHA_2007_VIN);
  await fillField('Year', '2008');
  await press('Back');

  await completeVinStep(HONDA_2017_VIN);

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2008');
});

test('a VIN with an open request links to that request', async () => {
  const rider = await testApi.signIn();
  const offer = await createSubmittedOffer(rider);
  await renderApp({ path: 'sell/new', user: rider });
  await fillField('VIN', offer.vin);

  await press('View it');

  expect(await screen.findByText("We're working on your offer")).toBeOnTheScreen();
});

test('a loan needs its lender and payoff', async () => {
  await renderApp({ path: 'sell/new' });
  await openHistoryStep();
  await press('Yes, I have a loan', 'radio');

  await press('Continue');

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
});

test('a photo over 10 MB says so on its tile', async () => {
  const largePhoto = writeLocalFile('large.jpg', 'image/jpeg', Buffer.alloc(10 * 1024 * 1024 + 1));
  const device = await renderApp({ path: 'sell/new', user: await testApi.signIn() });
  await openPhotosStep();

  await addPhotos(device, [largePhoto]);

  expect(await screen.findByText(/That file is over 10 MB/)).toBeOnTheScreen();
});

test('a guest who signs in at review has the request sent', async () => {
  const device = await renderApp({ path: 'sell/new' });
  await openPhotosStep();
  await addPhotos(device);
  await press('Continue');

  await press('Get my offer');
  await signInThroughScreens('rider@example.com');

  expect(await screen.findByText("We're working on your offer")).toBeOnTheScreen();
  const page: PageOfferSummary = await (await testApi.signIn()).client.get('/offers');
  expect(page.items).toMatchObject([{ year: 2007, make: 'Yamaha', model: 'YZF-R6', mileage: 12_345 }]);
});

test('an edit from the review returns to the review', async () => {
  const device = await renderApp({ path: 'sell/new' });
  await openPhotosStep();
  await addPhotos(device);
  await press('Continue');
  await press('Edit 2007 Yamaha YZF-R6');

  await fillField('Mileage', '13,000');
  await press('Continue');

  expect(await screen.findByLabelText('Mileage: 13,000 mi')).toBeOnTheScreen();
});

test('a new VIN in a complete draft opens its suggested details', async () => {
  const device = await renderApp({ path: 'sell/new' });
  await openPhotosStep();
  await addPhotos(device);
  await press('Continue');
  await press('Edit 2007 Yamaha YZF-R6');
  await press('Back');

  await completeVinStep(HONDA_2017_VIN);

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
});

test('a draft made offline can be sent after reconnecting', async () => {
  const device = createTestDevice();
  device.setOffline(true);
  await renderApp({ path: 'sell/new', user: await testApi.signIn(), device });
  await openPhotosStep();
  await addPhotos(device);
  await press('Continue');
  expect(screen.getByRole('button', { name: 'Get my offer' })).toBeDisabled();

  await act(() => device.setOffline(false));
  await press('Get my offer');

  expect(await screen.findByText("We're working on your offer")).toBeOnTheScreen();
});

test('a draft survives a restart, and its uploaded photos are not sent again', async () => {
  const device = await renderApp({ path: 'sell/new', user: await testApi.signIn() });
  const createFormData = jest.spyOn(device.files, 'createFormData');
  await openPhotosStep();
  await addPhotos(device);
  await waitFor(() => expect(screen.getAllByText('Added')).toHaveLength(4));
  await press('Continue');
  await screen.unmount();

  await renderApp({ path: 'sell', device });
  await press('Finish your request');
  await press('Get my offer');

  expect(await screen.findByText("We're working on your offer")).toBeOnTheScreen();
  expect(createFormData).toHaveBeenCalledTimes(4);
});

test('a draft uploads its photos again when the server no longer has them', async () => {
  const device = await renderApp({ path: 'sell/new', user: await testApi.signIn() });
  await openPhotosStep();
  await addPhotos(device);
  await waitFor(() => expect(screen.getAllByText('Added')).toHaveLength(4));
  await press('Continue');
  await screen.findByText('Ready for your offer?');
  await screen.unmount();
  await testApi.reset();

  await renderApp({ path: 'sell/new', user: await testApi.signIn(), device });
  await press('Get my offer');

  expect(await screen.findByText("We're working on your offer")).toBeOnTheScreen();
});

test('a trade accepted during checkout is selected there', async () => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const offer = await createPricedOffer(rider, staff, { kind: 'trade' });
  await openTradeStep(rider, await createListedVehicle(staff));
  await press(/Get a trade-in value/);
  await fillField('VIN', offer.vin);
  await press('View it');
  await press('Accept $4,000');
  await press('Accept offer');

  await press('Back to checkout');

  expect(await screen.findByRole('radio', { name: /\$4,000 offer/ })).toBeChecked();
});

test('starting over deletes the draft and its files', async () => {
  const device = await renderApp({ path: 'sell/new' });
  await completeVinStep();
  await press('Save and close');

  await press('Start over');
  await press('Delete draft');
  await press(/Same-day deposit/);

  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue('');
  expect(device.files.deleteDraftFiles).toHaveBeenCalled();
});
