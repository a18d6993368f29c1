import { screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import type { InventoryVehicle } from '@/api/generated/endpoints';
import { createFinanceApplication, createLoan, declineLoan, setLenderMode } from '@/e2e/factories/financing';
import { createUnpaidOrder } from '@/e2e/factories/orders';
import { setVehiclePrice } from '@/e2e/factories/shop';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import {
  fillApplication,
  openFinancing,
  openTradeStep,
  placeOrder,
  submitApplication,
} from '@/e2e/support/checkoutSteps';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;
let vehicle: InventoryVehicle;

beforeEach(async () => {
  [rider, staff] = [await testApi.signIn(), await testApi.signInAsStaff()];
  vehicle = await createListedVehicle(staff, { price_cents: 900_000 });
  await setLenderMode(testApi, 'normal');
});

async function openConsentStep() {
  await openTradeStep(rider, vehicle);
  await openFinancing();
  await fillApplication();
}

async function fetchOnlyOrder() {
  const { items } = await rider.client.get('/orders');
  return rider.client.get(`/orders/${items[0].id}`);
}

test('the selected quote finances the order, and no card is charged', async () => {
  await openConsentStep();
  await submitApplication();

  await press(/Trailhead Lending.*Lowest payment.*\$149\.36/, 'radio');
  await press('Continue with Trailhead Lending');
  await placeOrder();

  await screen.findByText(/^Order KS-/);
  expect(await fetchOnlyOrder()).toMatchObject({ status: 'paid', finance_quote: { term_months: 84 }, payments: [] });
});

test('after a routing failure the SSN is asked for again and the other answers remain', async () => {
  await setLenderMode(testApi, 'unreachable');
  await openConsentStep();
  await submitApplication();

  await press('Try again');

  expect(await screen.findByLabelText('Social Security number')).toHaveDisplayValue('');
  await press('Back');
  expect(await screen.findByLabelText('Yearly income before tax')).toHaveDisplayValue('$72,000');
});

test('a retry after the lenders refuse the details opens the step that holds them', async () => {
  await setLenderMode(testApi, 'refusing');
  await openConsentStep();
  await submitApplication();

  await press('Check my details');

  expect(await screen.findByLabelText('Date of birth')).toHaveDisplayValue('04/12/1988');
});

test('an SSN that the server rejects is marked beside its field', async () => {
  await openConsentStep();

  await submitApplication('000-45-6789');

  expect(await screen.findByText('Enter all 9 digits, as they are on your card.')).toBeOnTheScreen();
});

test('a buyer with no quotes can switch to a card', async () => {
  await setLenderMode(testApi, 'no_quotes');
  await openConsentStep();
  await submitApplication();

  await press('Pay by card instead');

  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

test('a vehicle that is reserved during the application says so', async () => {
  await openConsentStep();
  await createUnpaidOrder(await testApi.signIn('other@example.com'), staff, { vehicleId: vehicle.id });

  await submitApplication();

  expect(await screen.findByText('Just reserved by another buyer')).toBeOnTheScreen();
});

test('a price change during the application carries through to the review', async () => {
  await openConsentStep();
  await setVehiclePrice(staff, vehicle, 850_000);
  await submitApplication();

  await press(/^Continue with/);

  expect(await screen.findByLabelText('Amount due: $8,500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm order' })).toBeEnabled();
});

test('a quote that expires before Confirm leads to new offers', async () => {
  const { quotes } = await createFinanceApplication(rider, vehicle.id);
  await openTradeStep(rider, vehicle);
  await openFinancing();
  await press(/^Continue with/);
  for (const quote of quotes) await testApi.backdateRow('lender_quotes', quote.id, 31 * secondsInDay);

  await placeOrder();
  await press('Get new loan offers');

  expect(await screen.findByText(/Your last offers have expired/)).toBeOnTheScreen();
});

test('after a decline the buyer attaches another quote to the order', async () => {
  const { order, quote } = await createLoan(rider, staff);
  await declineLoan(staff, quote);
  await renderApp({ path: `orders/${order.id}/financing`, user: rider });

  await press('Continue with Open Road Bank');
  await press('Use this offer');

  await screen.findByText(`Order ${order.number}`);
  expect(await fetchOnlyOrder()).toMatchObject({ status: 'paid', finance_quote: { lender_label: 'Open Road Bank' } });
});

describe('staff', () => {
  beforeEach(async () => {
    await createLoan(rider, staff, vehicle.id);
    await renderApp({ path: 'staff/loans', user: staff });
    await press(/Demo Rider · \$9,000/);
  });

  test('can record funding once they have recorded the approval', async () => {
    await press('Record approval');
    await press("Yes, it's approved");

    expect(await screen.findByRole('button', { name: 'Record funding' })).toBeOnTheScreen();
  });

  test('cannot decline without a reason', async () => {
    await press('Record a decline');
    await press('Decline and tell the buyer');

    expect(await screen.findByText('Give 1 to 4 reasons.')).toBeOnTheScreen();
  });

  test('decline with a common reason and their own', async () => {
    await press('Record a decline');
    await press('Limited credit history', 'checkbox');
    await fillField('Another reason', 'Too many recent inquiries');
    await press('Decline and tell the buyer');
    await press('Record decline');

    expect(
      await screen.findByText('Reasons given: Limited credit history · Too many recent inquiries'),
    ).toBeOnTheScreen();
  });
});
