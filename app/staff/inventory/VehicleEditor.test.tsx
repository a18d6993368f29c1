import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createConditionReport } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import { uploadTestPhoto } from '@/e2e/support/testApi';
import { TEST_PHOTO } from '@/e2e/support/testDevice';

async function openEditor({ photoCount = 0 } = {}) {
  const staff = await testApi.signInAsStaff();
  const photoKeys = await Promise.all(
    Array.from({ length: photoCount }, () => uploadTestPhoto(staff, 'vehicle_photo')),
  );
  const vehicle = await createListedVehicle(staff, { photo_keys: photoKeys });
  const device = await renderApp({ path: `staff/vehicles/${vehicle.id}`, user: staff });
  return { staff, device, photoKeys, fetchVehicle: () => staff.client.get(`/staff/vehicles/${vehicle.id}`) };
}

async function saveChanges() {
  await press('Save changes');
  await screen.findByText('Vehicle saved');
}

async function addPhotoFromLibrary() {
  await press('Add photos');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Remove Photo 1' });
}

test('saves a new price', async () => {
  const { fetchVehicle } = await openEditor();

  await fillField('Price', '7,999.50');
  await saveChanges();

  expect(await fetchVehicle()).toMatchObject({ price_cents: 799_950 });
});

test('uploads and attaches a photo', async () => {
  const { fetchVehicle } = await openEditor();

  await addPhotoFromLibrary();
  await waitFor(() => expect(screen.queryByLabelText('Uploading Photo 1')).toBeNull());
  await saveChanges();

  expect((await fetchVehicle()).photo_keys).toHaveLength(1);
});

test('explains on its tile why a file was refused', async () => {
  const { device } = await openEditor();
  device.photos.pickFromLibrary.mockResolvedValue([{ ...TEST_PHOTO, uri: __filename }]);

  await addPhotoFromLibrary();

  expect(await screen.findByText('Use a JPEG or HEIC photo.')).toBeOnTheScreen();
});

test('reorders photos', async () => {
  const { fetchVehicle, photoKeys } = await openEditor({ photoCount: 2 });

  await press('Move Photo 2 earlier');
  await saveChanges();

  expect((await fetchVehicle()).photo_keys).toEqual(photoKeys.toReversed());
});

test('shows the server’s refusal of a duplicate VIN beside the field', async () => {
  const { staff } = await openEditor();

  await fillField('VIN', (await createListedVehicle(staff)).vin);
  await press('Save changes');

  expect(await screen.findByText('A vehicle with this VIN is already in stock.')).toBeOnTheScreen();
});

test('archives after a confirmation', async () => {
  const { fetchVehicle } = await openEditor();

  await press('Archive vehicle');
  await screen.findByText('Archive this vehicle?');
  await press('Archive vehicle');

  await screen.findByText('Vehicle archived');
  expect(await fetchVehicle()).toMatchObject({ status: 'archived' });
});

test('asks before discarding changes', async () => {
  await openEditor();
  await fillField('Price', '1');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('is closed to a user who is not staff', async () => {
  await renderApp({ path: 'staff/vehicles/new', user: await testApi.signIn() });

  expect(await screen.findByText('Staff only')).toBeOnTheScreen();
});

describe('condition report', () => {
  async function addBrakeFlaw() {
    await press('Add a condition report');
    await userEvent.press(within(screen.getByLabelText('Brakes')).getByRole('button', { name: 'Add a flaw' }));
    await fillField('Brakes flaw 1', 'Scored front disc');
  }

  test('saves the title status', async () => {
    const { fetchVehicle } = await openEditor();

    await press('Rebuilt', 'radio');
    await saveChanges();

    expect(await fetchVehicle()).toMatchObject({ title_status: 'rebuilt', condition_report: null });
  });

  test('saves a flaw with its photo', async () => {
    const { fetchVehicle } = await openEditor();
    await addBrakeFlaw();

    await press('Add a photo');
    await press('Choose from library');
    await screen.findByRole('button', { name: 'Remove Photo 1' });
    await waitFor(() => expect(screen.queryByLabelText('Uploading Photo 1')).toBeNull());
    await saveChanges();

    const flaws = [{ description: 'Scored front disc', photo_key: expect.any(String) }];
    expect(await fetchVehicle()).toMatchObject({ condition_report: { brakes: { flaws }, tires: { flaws: [] } } });
  });

  test('refuses a flaw without a photo', async () => {
    await openEditor();
    await addBrakeFlaw();

    await press('Save changes');

    expect(await screen.findByText('Add a photo of this flaw.')).toBeOnTheScreen();
  });

  async function openInspectedVehicle() {
    const staff = await testApi.signInAsStaff();
    const report = await createConditionReport(staff);
    const { id } = await createListedVehicle(staff, { condition_report: report });
    await renderApp({ path: `staff/vehicles/${id}`, user: staff });
    return { report, fetchVehicle: () => staff.client.get(`/staff/vehicles/${id}`) };
  }

  test('keeps the report when another field changes', async () => {
    const { report, fetchVehicle } = await openInspectedVehicle();

    await fillField('Price', '7,900');
    await saveChanges();

    expect(await fetchVehicle()).toMatchObject({ price_cents: 790_000, condition_report: report });
  });

  test('removes a flaw', async () => {
    const { fetchVehicle } = await openInspectedVehicle();

    await press('Remove this flaw');
    await saveChanges();

    expect(await fetchVehicle()).toMatchObject({ condition_report: { chassis: { flaws: [] } } });
  });

  test('removes the report', async () => {
    const { fetchVehicle } = await openInspectedVehicle();

    await press('Remove the report');
    await press('Remove report');
    await saveChanges();

    expect(await fetchVehicle()).toMatchObject({ condition_report: null });
  });
});
