import { screen, waitFor } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import {
  completePaperwork,
  createAcceptedOffer,
  createInspectingOffer,
  createSubmittedOffer,
  runStaffAction,
} from '@/e2e/factories/offers';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import type { TestUser } from '@/e2e/support/testApi';

let rider: TestUser;
let staff: TestUser;

beforeEach(async () => {
  [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
});

function renderStaffOffer(offer: { id: string }) {
  return renderApp({ path: `staff/offers/${offer.id}`, user: staff });
}

async function submitDeduction(amount: string) {
  await press('Revise');
  await press('Leaks', 'radio');
  await fillField('What you found', 'Both fork seals leak');
  await fillField('Amount to deduct', amount);
  await press('Add photos');
  await press('Choose from library');
  await screen.findByLabelText('Photo 1');
  await waitFor(() => expect(screen.queryByLabelText('Uploading Photo 1')).toBeNull());
  await press('Review revised offer');
}

test('the queue marks a request that missed its target', async () => {
  const offer = await createSubmittedOffer(rider);
  await testApi.backdateRow('offer_requests', offer.id, 2 * secondsInDay);

  await renderApp({ path: 'staff/offers', user: staff });

  expect(await screen.findByText('1 day late')).toBeOnTheScreen();
});

test('making no offer closes the request with its reason', async () => {
  await renderStaffOffer(await createSubmittedOffer(rider));

  await press('Make no offer');
  await fillField('Reason', 'Salvage title');
  await press('Send to the seller');
  await press('Close request');

  expect(await screen.findByText('No offer')).toBeOnTheScreen();
  expect(await screen.findByText('Salvage title')).toBeOnTheScreen();
});

test('recording the shortfall allows the pickup', async () => {
  const offer = await createAcceptedOffer(rider, staff, { offer_cents: 400_000, lien_payoff_cents: 520_000 });
  await renderStaffOffer(await completePaperwork(rider, offer));

  await press('Record shortfall');
  await press('Record as received');
  await press('Record it');

  expect(await screen.findByRole('button', { name: 'Start pickup' })).toBeOnTheScreen();
});

test('a payoff letter sent as a PDF opens in the share sheet', async () => {
  const offer = await createInspectingOffer(rider, staff, { lien_payoff_cents: 215_000 });
  const device = await renderStaffOffer(offer);

  await press(/Payoff letter/);

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${testApi.url}/media/${offer.doc_keys[0]}`, mimeType: 'application/pdf' }),
  );
});

test('the loan payoff form has the payoff letter', async () => {
  const offer = await createInspectingOffer(rider, staff, { lien_payoff_cents: 215_000 });
  await renderStaffOffer(await runStaffAction(staff, offer, 'pass-inspection'));

  await press('Record loan payoff');

  await screen.findByLabelText('Wire or check number');
  expect(screen.getByRole('button', { name: /Payoff letter/ })).toBeOnTheScreen();
});

test('a revision sends the amount less its deduction', async () => {
  await renderStaffOffer(await createInspectingOffer(rider, staff, { offer_cents: 400_000 }));

  await submitDeduction('300');
  await press('Send revised offer');

  expect(await screen.findByText('Offered $3,700')).toBeOnTheScreen();
});

test('a deduction of the whole offer is refused beside its amount', async () => {
  await renderStaffOffer(await createInspectingOffer(rider, staff, { offer_cents: 400_000 }));

  await submitDeduction('4,000');

  expect(await screen.findByText(/Deductions must add up to less than the offer/)).toBeOnTheScreen();
});

test('disclosed damage is listed and cannot be picked for a deduction', async () => {
  await renderStaffOffer(await createInspectingOffer(rider, staff, { known_damage: ['rust'] }));

  await press('Revise');

  expect(await screen.findByText(/what the seller disclosed: Rust/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Rust' })).toBeNull();
});

test('after passing inspection, staff record the loan payoff', async () => {
  await renderStaffOffer(
    await createInspectingOffer(rider, staff, { offer_cents: 600_000, lien_payoff_cents: 520_000 }),
  );
  await press('Pass inspection');
  await press('Pass and pay');

  await press('Record loan payoff');
  await fillField('Wire or check number', 'Wire 1042');
  await press('Record $5,200 as sent');
  await press('Record it');

  await screen.findByText('Payments');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Record loan payoff' })).toBeNull());
});

test('a paid shortfall of a withdrawn offer is recorded as a refund', async () => {
  const offer = await createAcceptedOffer(rider, staff, { offer_cents: 400_000, lien_payoff_cents: 520_000 });
  await completePaperwork(rider, offer);
  const headers = { 'Idempotency-Key': offer.id };
  await staff.client.post(`/staff/offers/${offer.id}/shortfall`, { amount_cents: 120_000 }, { headers });
  await rider.client.post(`/offers/${offer.id}/withdraw`);

  await renderStaffOffer(offer);

  expect(await screen.findByRole('button', { name: 'Record refund sent' })).toBeOnTheScreen();
});

test('an unknown offer points staff to the search', async () => {
  await renderStaffOffer({ id: '00000000-0000-4000-8000-000000000000' });

  expect(await screen.findByText(/Try searching for it from the staff console/)).toBeOnTheScreen();
});
