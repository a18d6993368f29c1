import { fireEvent, screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { createInspectingOffer, createPricedOffer, createSubmittedOffer, runStaffAction } from '@/e2e/factories/offers';
import { createPaidOrder, scheduleOrder } from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;

beforeEach(async () => {
  [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
});

afterEach(() => jest.restoreAllMocks());

function disconnectLiveUpdates() {
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => ({ close: jest.fn() }) as unknown as WebSocket);
}

async function createOverdueOrder() {
  const order = await createPaidOrder(rider, staff);
  await testApi.backdateRow('orders', order.id, 10 * secondsInDay);
  return order;
}

async function submitPrice(amount: string) {
  await createPricedOffer(rider, staff, { offer_cents: 400_000 });
  const offer = await createSubmittedOffer(rider);
  await renderApp({ path: `staff/offers/${offer.id}`, user: staff });
  await press('Make an offer');
  await fillField('Offer amount', amount);
  await press('Review offer');
}

describe('the queue', () => {
  test('an overdue balance opens its order', async () => {
    const order = await createOverdueOrder();
    await renderApp({ path: 'staff', user: staff });

    await press(/Collect \$8,000 balance/);

    expect(await screen.findByRole('heading', { name: new RegExp(order.number) })).toBeOnTheScreen();
  });

  test('an offer is priced from its row, which then leaves the queue', async () => {
    await createSubmittedOffer(rider);
    await renderApp({ path: 'staff', user: staff });

    await press(/Price an offer/);
    await fillField('Offer amount', '4000');
    await press('Review offer');
    await press('Send offer');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('a delivery opens its form with the address', async () => {
    await scheduleOrder(staff, await createPaidOrder(rider, staff));
    await renderApp({ path: 'staff', user: staff });

    await press(/Deliver a vehicle/);

    expect(await screen.findByLabelText('Odometer (miles)')).toBeOnTheScreen();
    expect(screen.getByText(/418 Ridge Rd/)).toBeOnTheScreen();
  });

  test("a form's summary opens its record", async () => {
    await createSubmittedOffer(rider);
    await renderApp({ path: 'staff', user: staff });
    await press(/Price an offer/);
    await screen.findByLabelText('Offer amount');

    await press(/2019 Yamaha MT-07/);

    expect(await screen.findByRole('button', { name: 'Make no offer' })).toBeOnTheScreen();
  });

  test('a row whose task a colleague has done opens no form', async () => {
    const offer = await createSubmittedOffer(rider);
    disconnectLiveUpdates();
    await renderApp({ path: 'staff', user: staff });
    await screen.findByText('Price an offer');
    await runStaffAction(staff, offer, 'price', { offer_cents: 400_000 });

    await press(/Price an offer/);

    expect(await screen.findByText('This task is no longer open')).toBeOnTheScreen();
  });

  test('a counter opens only its category', async () => {
    await createOverdueOrder();
    await createSubmittedOffer(rider);
    await renderApp({ path: 'staff', user: staff });

    await press(/Offer to price/);

    expect(await screen.findByRole('radio', { name: 'Pricing · 1' })).toBeChecked();
    expect(screen.getByText('Price an offer')).toBeOnTheScreen();
    expect(screen.queryByText(/Collect/)).toBeNull();
  });
});

test('searching an order number finds the order', async () => {
  const order = await createPaidOrder(rider, staff);
  await renderApp({ path: 'staff/search', user: staff });

  await fireEvent.changeText(await screen.findByRole('searchbox'), order.number.toLowerCase());

  expect(await screen.findByText('2019 Yamaha MT-09')).toBeOnTheScreen();
});

describe('pricing', () => {
  test('an amount far from the comparables gets a warning', async () => {
    await submitPrice('$40,000');

    expect(await screen.findByText(/far above our typical offer of \$4,000/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send it anyway' })).toBeOnTheScreen();
  });

  test('an amount near the comparables gets the usual confirmation', async () => {
    await submitPrice('$4,200');

    expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
    expect(screen.queryByText(/far above/)).toBeNull();
  });
});

test('one action opens a purchased vehicle as a draft', async () => {
  const offer = await createInspectingOffer(rider, staff);
  await runStaffAction(staff, offer, 'pass-inspection');
  await renderApp({ path: `staff/offers/${offer.id}`, user: staff });

  await press('Create draft listing');

  expect(await screen.findByDisplayValue(offer.vin)).toBeOnTheScreen();
});

describe('the ledger', () => {
  test('a deposit shows as money received', async () => {
    await createPaidOrder(rider, staff);

    await renderApp({ path: 'staff/ledger', user: staff });

    expect(await screen.findByText('+$500.00')).toBeOnTheScreen();
  });

  test('the export is of the selected period', async () => {
    await createPaidOrder(rider, staff);
    const device = await renderApp({ path: 'staff/ledger', user: staff });

    await press('All time', 'radio');
    await press('Export CSV');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${testApi.url}/staff/ledger/export?period=all`, mimeType: 'text/csv' }),
    );
  });
});
