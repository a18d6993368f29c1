import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { OrderDetail, OrderPreview, StaffOrderDetail } from '@/api/generated/endpoints';
import type { TestUser } from '@/e2e/support/testApi';

import { createListedVehicle } from './vehicles';

const DELIVERY_READING = 8_210;
export const DELIVERY_ADDRESS = {
  name: 'Demo Rider',
  phone: '8285550142',
  street: '418 Ridge Rd',
  city: 'Asheville',
  state: 'NC',
  zip: '28801',
} as const;
const CARD = { expiry_month: 12, expiry_year: 2099, security_code: '123' };

type OrderOptions = { vehicleId?: string; tradeOfferId?: string; financeQuoteId?: string };

function postIdempotently<Response>(user: TestUser, path: string, body: object): Promise<Response> {
  return user.client.post(path, body, { headers: { 'Idempotency-Key': randomUUID() } });
}

export function postBuyerAction(rider: TestUser, order: { id: string }, action: string, body = {}) {
  return postIdempotently<OrderDetail>(rider, `/orders/${order.id}/${action}`, body);
}

export function postStaffAction(staff: TestUser, order: { id: string }, action: string, body = {}) {
  return postIdempotently<StaffOrderDetail>(staff, `/staff/orders/${order.id}/${action}`, body);
}

export function payDeposit(rider: TestUser, order: { id: string }, number = '4242424242424242') {
  return postBuyerAction(rider, order, 'deposit', { ...CARD, number });
}

/** Orders a new "2019 Yamaha MT-09" at $8,500, unless `vehicleId` names another vehicle. */
export async function createUnpaidOrder(rider: TestUser, staff: TestUser, options: OrderOptions = {}) {
  const vehicleId = options.vehicleId ?? (await createListedVehicle(staff)).id;
  const selection = { vehicle_id: vehicleId, trade_offer_id: options.tradeOfferId };
  const preview: OrderPreview = await rider.client.post('/orders/preview', selection);
  return postIdempotently<OrderDetail>(rider, '/orders', {
    ...selection,
    finance_quote_id: options.financeQuoteId,
    expected_due_cents: preview.price.due_cents,
    address: DELIVERY_ADDRESS,
  });
}

export async function createPaidOrder(rider: TestUser, staff: TestUser, options?: OrderOptions) {
  return payDeposit(rider, await createUnpaidOrder(rider, staff, options));
}

/** Takes an order whose deposit is paid, or whose loan is approved, to `scheduled`. */
export async function scheduleOrder(staff: TestUser, order: OrderDetail) {
  const kind = order.finance_quote_id ? 'lender_funding' : 'bank_transfer';
  await postStaffAction(staff, order, 'payments', { kind, amount_cents: order.balance_cents });
  await postStaffAction(staff, order, 'start-paperwork');
  return postStaffAction(staff, order, 'schedule-delivery', { date: format(addDays(new Date(), 4), 'yyyy-MM-dd') });
}

export function deliverOrder(staff: TestUser, order: { id: string }) {
  return postStaffAction(staff, order, 'deliver', { reading: DELIVERY_READING, is_trade_collected: true });
}

export async function createDeliveredOrder(rider: TestUser, staff: TestUser, options?: OrderOptions) {
  return deliverOrder(staff, await scheduleOrder(staff, await createPaidOrder(rider, staff, options)));
}
