import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/e2e/support/renderApp';
import { createTestDevice } from '@/e2e/support/testDevice';

const BANNER_TEXT = /This may be out of date/;

async function renderShopOfflineWithoutCache() {
  const device = createTestDevice();
  device.setOffline(true);
  await renderApp({ device });
  await screen.findByRole('heading', { name: "You're offline" });
  return device;
}

test('the offline state replaces the offline banner', async () => {
  await renderShopOfflineWithoutCache();

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('the offline banner returns once the screen has content', async () => {
  const device = await renderShopOfflineWithoutCache();
  await act(() => device.setOffline(false));
  await screen.findByText('No vehicles for sale yet');

  await act(() => device.setOffline(true));

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});
