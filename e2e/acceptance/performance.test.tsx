import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import * as cardModule from '@/components/Card';
import * as iconButtonModule from '@/components/IconButton';
import * as textModule from '@/components/Text';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';

const YAMAHA = '2019 Yamaha MT-09';
const HONDA = '2019 Honda Rebel';

const mockLoadedModules: string[] = [];
jest.mock('@/assets/data/zip-centroids.json', () => mockLoadedModules.push('ZIP table'));
jest.mock('@/app/staff/ConsoleScreen', () => mockLoadedModules.push('staff console'));

// Every screen draws its text, cards and icon buttons with these, so their calls are the renders.
const renderText = jest.spyOn(textModule, 'Text');
const renderCard = jest.spyOn(cardModule, 'Card');
const renderIconButton = jest.spyOn(iconButtonModule, 'IconButton');

function clearRenders() {
  [renderText, renderCard, renderIconButton].forEach((spy) => spy.mockClear());
}

beforeEach(async () => {
  const staff = await testApi.signInAsStaff();
  await createListedVehicle(staff, { make: 'Honda', model: 'Rebel' });
  await createListedVehicle(staff);
});

test('start-up loads neither the ZIP table nor the staff console', async () => {
  await renderApp();
  await screen.findByText(YAMAHA);

  expect(mockLoadedModules).toEqual([]);
});

test("a guest's first Shop screen makes one API request", async () => {
  const getAdapter = jest.spyOn(axios, 'getAdapter');

  await renderApp();
  await screen.findByText(YAMAHA);

  expect(getAdapter).toHaveBeenCalledTimes(1);
});

test('a vehicle opens from the data of the list', async () => {
  const device = await renderApp();
  await screen.findByText(YAMAHA);
  device.setOffline(true);

  await fireEvent.press(screen.getByText(YAMAHA));

  expect(screen.getByText('Estimate your payment')).toBeOnTheScreen();
});

test('saving a vehicle renders no card, and no heart but its own', async () => {
  const rider = await testApi.signIn();
  const waitForSavedCount = (count: number) =>
    waitFor(async () => expect(await rider.client.get('/saved-vehicles/ids')).toHaveLength(count));
  await renderApp({ user: rider });
  await press(`Save ${HONDA}`);
  await waitForSavedCount(1);
  await screen.findByRole('button', { name: `Remove ${HONDA} from saved` });
  clearRenders();

  await press(`Save ${YAMAHA}`);
  await waitForSavedCount(2);

  const renderedLabels = renderIconButton.mock.calls.map(([{ label }]) => label);
  expect(renderedLabels).toContain(`Remove ${YAMAHA} from saved`);
  expect(renderedLabels).not.toContain(`Remove ${HONDA} from saved`);
  expect(renderCard).not.toHaveBeenCalled();
});

test('moving a slider renders only the estimate', async () => {
  await renderApp();
  await fireEvent.press(await screen.findByText(YAMAHA));
  await screen.findByText('Title and recalls');
  clearRenders();

  await fireEvent(screen.getByLabelText('APR'), 'valueChange', 600);

  expect(renderCard.mock.calls.map(([{ title }]) => title)).toEqual(['Estimate your payment']);
  expect(renderText.mock.calls.map(([{ children }]) => children)).not.toContain(YAMAHA);
});
