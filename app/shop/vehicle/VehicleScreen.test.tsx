import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ADDRESS_ANSWERS } from '@/e2e/factories/financing';
import { createAcceptedOffer } from '@/e2e/factories/offers';
import { createConditionReport, setVehiclePrice } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import { fillFields } from '@/e2e/support/checkoutSteps';
import { press, renderApp, testApi } from '@/e2e/support/renderApp';

describe('price after trade', () => {
  async function arrangeTrade(trade: { offer_cents: number; lien_payoff_cents?: number }) {
    const [user, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
    await createAcceptedOffer(user, staff, { kind: 'trade', ...trade });
    const vehicle = await createListedVehicle(staff, { price_cents: 1_500_000 });
    return { user, staff, path: `vehicles/${vehicle.id}` };
  }

  test('each card shows what is left to pay', async () => {
    const { user, staff } = await arrangeTrade({ offer_cents: 300_000 });
    await createListedVehicle(staff, { price_cents: 250_000 });

    await renderApp({ user });

    expect(await screen.findByText('$12,000 after your trade')).toBeOnTheScreen();
    expect(screen.getByText('$0 after your trade · $500 back to you')).toBeOnTheScreen();
  });

  test('a loan above the offer is added to the price', async () => {
    const { user } = await arrangeTrade({ offer_cents: 300_000, lien_payoff_cents: 450_000 });

    await renderApp({ user });

    expect(await screen.findByText('$16,500 with your trade and its loan')).toBeOnTheScreen();
  });

  test('the estimate finances what is left to pay', async () => {
    const { user, path } = await arrangeTrade({ offer_cents: 300_000 });
    await renderApp({ user, path });
    await screen.findByLabelText('Left to pay: $12,000');

    await fireEvent(screen.getByLabelText('APR'), 'valueChange', 600);
    await fireEvent(screen.getByLabelText('Term'), 'valueChange', 60);

    expect(screen.getByText('$231.99')).toBeOnTheScreen();
    expect(screen.getByText(/on the \$12,000 left to pay, with \$3,000 of trade-in credit/)).toBeOnTheScreen();
  });

  test('checkout starts with the trade that the price includes', async () => {
    await renderApp(await arrangeTrade({ offer_cents: 300_000 }));
    await screen.findByLabelText('Left to pay: $12,000');

    await press('Buy');
    await fillFields(ADDRESS_ANSWERS);
    await press('Continue');

    expect(await screen.findByLabelText('Amount due: $12,000')).toBeOnTheScreen();
  });

  test('a trade that covers the price leaves no payment to estimate', async () => {
    await renderApp(await arrangeTrade({ offer_cents: 1_500_000 }));

    await screen.findByLabelText('Left to pay: $0');

    expect(screen.queryByText('Estimate your payment')).toBeNull();
  });
});

test('a link that was cut short says so and leads back to the Shop', async () => {
  await renderApp({ path: 'vehicles/3f2a' });
  await screen.findByText(/That link isn't complete/);

  await press('Go back');

  expect(await screen.findByText('No vehicles for sale yet')).toBeOnTheScreen();
});

test('the price is described as exclusive to the app', async () => {
  const vehicle = await createListedVehicle(await testApi.signInAsStaff());

  await renderApp({ path: `vehicles/${vehicle.id}` });

  expect(await screen.findByText('App-only price')).toBeOnTheScreen();
});

test('a card shows a lowered price', async () => {
  const staff = await testApi.signInAsStaff();
  await setVehiclePrice(staff, await createListedVehicle(staff, { price_cents: 850_000 }), 790_000);

  await renderApp();

  expect(await screen.findByText('$600 off')).toBeOnTheScreen();
});

describe('condition report', () => {
  async function openInspectedVehicle() {
    const staff = await testApi.signInAsStaff();
    const report = await createConditionReport(staff);
    const vehicle = await createListedVehicle(staff, { condition_report: report, title_status: 'rebuilt' });
    await renderApp({ path: `vehicles/${vehicle.id}` });
    await screen.findByText('Condition report');
    return vehicle;
  }

  test('shows the result of each area', async () => {
    await openInspectedVehicle();

    const results = screen.getAllByText(/^(80% tread|Passed|Doesn't apply|1 flaw)$/).map(({ props }) => props.children);

    expect(results).toEqual(['80% tread', 'Passed', 'Passed', "Doesn't apply", 'Passed', '1 flaw']);
  });

  test('a flaw opens its photo', async () => {
    await openInspectedVehicle();

    await press('Scratch on the tank');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('shows the title status', async () => {
    await openInspectedVehicle();

    expect(screen.getByText('Rebuilt title')).toBeOnTheScreen();
  });

  test('the recall link opens the look-up for the VIN', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { vin } = await openInspectedVehicle();

    await press(/Check for recalls/, 'link');

    expect(openUrl).toHaveBeenCalledWith(`https://www.nhtsa.gov/recalls?vin=${vin}`);
  });

  test('a vehicle without a report claims no result', async () => {
    const vehicle = await createListedVehicle(await testApi.signInAsStaff());

    await renderApp({ path: `vehicles/${vehicle.id}` });

    expect(await screen.findByText(/haven't published the inspection/)).toBeOnTheScreen();
    expect(screen.queryByText('Passed')).toBeNull();
  });
});
