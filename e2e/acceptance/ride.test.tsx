import { screen } from '@testing-library/react-native';

import { createPlace, locateNorthOfAsheville } from '@/e2e/factories/rideGuides';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';

test('check 11: without location, Ride lists only places within 50 miles of the ZIP, nearest first', async () => {
  const staff = await testApi.signInAsStaff();
  for (const miles of [30, 120, 49.5, 50.5, 5]) {
    await createPlace(staff, { title: `Overlook at ${miles}`, ...locateNorthOfAsheville(miles) });
  }
  await renderApp({ path: 'ride' });
  await press('Use my location');
  await screen.findByText("That's fine. A ZIP code works just as well.");

  await fillField('Or enter a ZIP code', '28801');
  await press('Search this ZIP');
  await press('Sights', 'tab');

  const titles = (await screen.findAllByText(/^Overlook at/)).map((title) => title.props.children);
  expect(screen.getByRole('button', { name: '28801 · 50 mi' })).toBeOnTheScreen();
  expect(titles).toEqual(['Overlook at 5', 'Overlook at 30', 'Overlook at 49.5']);
});
