import type { OrderDetail, OrderEventKind, OrderStatus } from '@/api/generated/endpoints';

import { buildTimelineSteps } from './timelineSteps';

const TIME = '2027-01-12T15:41:00Z';

function buildSteps(status: OrderStatus, kinds: OrderEventKind[]) {
  const events = kinds.map((kind) => ({ kind, created_at: TIME, note: '' }));
  const deliveredAt = kinds.includes('delivered') ? TIME : null;
  const order = { status, events, created_at: TIME, delivered_at: deliveredAt } as OrderDetail;
  return buildTimelineSteps(order);
}

function listStepStates(status: OrderStatus, kinds: OrderEventKind[]) {
  return buildSteps(status, kinds).map(({ title, state }) => `${title}: ${state}`);
}

test('a scheduled delivery is the current step until it happens', () => {
  expect(listStepStates('scheduled', ['deposit_paid', 'paperwork_started', 'delivery_scheduled'])).toEqual([
    'Deposit paid: done',
    'Paperwork: done',
    'Delivery scheduled: current',
    'Delivered: upcoming',
    'Title in your hands: upcoming',
  ]);
});

test('a lender’s decline returns the timeline to payment', () => {
  const states = listStepStates('pending_payment', ['financing_selected', 'paperwork_started', 'financing_declined']);

  expect(states.slice(0, 2)).toEqual(['Payment: current', 'Paperwork: upcoming']);
});

test('the financing step says that the lender is deciding', () => {
  expect(buildSteps('paid', ['financing_selected'])[0]?.description).toMatch(/lender is deciding$/);
});

test('the financing step says that the loan is approved', () => {
  expect(buildSteps('paid', ['financing_selected', 'financing_approved'])[0]?.description).toMatch(/loan approved$/);
});

test('a cancelled order shows only what happened', () => {
  expect(listStepStates('cancelled', ['deposit_paid', 'cancelled'])).toEqual([
    'Order placed: done',
    'Deposit paid: done',
    'Cancelled: ended',
  ]);
});

test('a refund replaces the title step', () => {
  const states = listStepStates('refund_requested', [
    'deposit_paid',
    'paperwork_started',
    'delivered',
    'refund_requested',
  ]);

  expect(states.slice(-2)).toEqual(['Refund requested: done', 'Refunded: current']);
});
