import { randomUUID } from 'node:crypto';

import { screen, userEvent, within } from '@testing-library/react-native';

import { writePdfFile } from '@/e2e/factories/files';
import {
  completePaperwork,
  createAcceptedOffer,
  createInspectingOffer,
  createPricedOffer,
  createSubmittedOffer,
  reviseOffer,
  runStaffAction,
} from '@/e2e/factories/offers';
import { createPaidOrder } from '@/e2e/factories/orders';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;

beforeEach(async () => {
  [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
});

function renderOffer(offer: { id: string }) {
  return renderApp({ path: `offers/${offer.id}`, user: rider });
}

async function submitBankAccount({ routingNumber = '021000021', repeatedAccountNumber = '123456789' } = {}) {
  await press('Add payout details');
  await fillField('Name on the account', 'Demo Rider');
  await fillField('Routing number', routingNumber);
  await fillField('Account number', '1234 56789');
  await fillField('Account number again', repeatedAccountNumber);
  await press('Save payout details');
}

test('shows the loan payoff and what the seller gets before they accept', async () => {
  await renderOffer(await createPricedOffer(rider, staff, { offer_cents: 940_000, lien_payoff_cents: 215_000 }));

  expect(await screen.findByLabelText('We pay off your loan: −$2,150')).toBeOnTheScreen();
  expect(screen.getByLabelText('You get: $7,250')).toBeOnTheScreen();
});

test("states the payout cutoff in the operator's time zone", async () => {
  await renderOffer(await createPricedOffer(rider, staff));

  expect(await screen.findByText(/confirmed by \d+:\d+\sPM\sC[SD]T/)).toBeOnTheScreen();
});

test('warns that a loan above the offer costs the seller the difference', async () => {
  await renderOffer(await createPricedOffer(rider, staff, { offer_cents: 400_000, lien_payoff_cents: 520_000 }));

  expect(await screen.findByText(/You'd pay the \$1,200 difference before pickup/)).toBeOnTheScreen();
});

test('a shortfall that has arrived shows as paid', async () => {
  const offer = await createAcceptedOffer(rider, staff, { offer_cents: 400_000, lien_payoff_cents: 520_000 });
  const headers = { 'Idempotency-Key': randomUUID() };
  await staff.client.post(`/staff/offers/${offer.id}/shortfall`, { amount_cents: 120_000 }, { headers });

  await renderOffer(offer);

  expect(await screen.findByLabelText('You paid: $1,200')).toBeOnTheScreen();
});

test('a trade-in whose paperwork is complete leads back to its order', async () => {
  const trade = await completePaperwork(rider, await createAcceptedOffer(rider, staff, { kind: 'trade' }));
  const order = await createPaidOrder(rider, staff, { tradeOfferId: trade.id });
  await renderApp({ path: `orders/${order.id}`, user: rider });
  await press(/Trade-in.*MT-07/);

  await press('Back to your order');

  expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
});

test('a revised offer lists its deductions and the new amount', async () => {
  await renderOffer(await reviseOffer(staff, await createInspectingOffer(rider, staff)));

  expect(await screen.findByLabelText('Both fork seals leak: −$300')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept $3,700' })).toBeOnTheScreen();
});

test('a refused request shows the reason from staff', async () => {
  await renderOffer(
    await runStaffAction(staff, await createSubmittedOffer(rider), 'refuse', { note: 'Salvage title' }),
  );

  expect(await screen.findByText('Salvage title')).toBeOnTheScreen();
});

test('the seller can withdraw a request', async () => {
  await renderOffer(await createSubmittedOffer(rider));

  await press('Withdraw my request');
  await press('Withdraw');

  expect(await screen.findByText('You withdrew this request')).toBeOnTheScreen();
});

test('a new request after declining starts from the same VIN', async () => {
  const offer = await createPricedOffer(rider, staff);
  await renderOffer(offer);
  await press('Decline');
  await press('Decline offer');

  await press('Get a new offer');

  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue(offer.vin);
});

test('a new request replaces the draft of another vehicle once the seller agrees', async () => {
  const offer = await runStaffAction(staff, await createSubmittedOffer(rider), 'refuse', { note: 'Salvage title' });
  await renderApp({ path: 'sell', user: rider });
  await press(/Same-day deposit/);
  await fillField('VIN', 'JYARJ12E97A021125');
  await press('Back');
  await press(/Yamaha MT-07/);

  await press('Get a new offer');
  await press('Replace it');

  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue(offer.vin);
});

test('the payout form that follows acceptance opens with the accepted offer', async () => {
  await renderOffer(await createPricedOffer(rider, staff));
  await press('Accept $4,000');

  await press('Accept offer');

  // The short polling interval finds the form before the offer is refetched.
  await screen.findByLabelText('Routing number', {}, { interval: 1 });
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
});

test('a bad routing number is explained and the form keeps its input', async () => {
  await renderOffer(await createAcceptedOffer(rider, staff));

  await submitBankAccount({ routingNumber: '021000022' });

  expect(await screen.findByText(/That routing number doesn't check out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1234 56789');
});

test('the two account numbers must match', async () => {
  await renderOffer(await createAcceptedOffer(rider, staff));

  await submitBankAccount({ repeatedAccountNumber: '123456780' });

  expect(await screen.findByText("The account numbers don't match.")).toBeOnTheScreen();
});

test('saving payout details leads to the pickup address', async () => {
  await renderOffer(await createAcceptedOffer(rider, staff));

  await submitBankAccount();

  expect(await screen.findByText('Where should we pick it up?')).toBeOnTheScreen();
});

test('a seller with a loan sends the payoff letter as a PDF', async () => {
  const offer = await createAcceptedOffer(rider, staff, { lien_payoff_cents: 215_000 });
  const device = await renderOffer(offer);
  device.files.pick.mockResolvedValue(writePdfFile('payoff.pdf'));
  await press(/Proof of ownership/);

  await userEvent.press(
    within(await screen.findByLabelText('Payoff letter')).getByRole('button', { name: 'Add a PDF' }),
  );
  await userEvent.press(within(screen.getByLabelText('Photo ID')).getByRole('button', { name: 'Add a photo' }));
  await press('Choose from library');
  await screen.findByText('payoff.pdf');
  await screen.findByText('Photo');
  await press('Send documents');

  await screen.findByLabelText('Routing number');
  const { doc_keys, pdf_keys } = await rider.client.get(`/offers/${offer.id}`);
  expect(pdf_keys).toEqual([doc_keys[0]]);
});

test('the bill of sale opens in the share sheet', async () => {
  const offer = await createAcceptedOffer(rider, staff);
  const device = await renderOffer(offer);

  await press(/Bill of sale/);

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${testApi.url}/offers/${offer.id}/bill-of-sale` }),
  );
});
