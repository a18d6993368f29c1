import type { ApplicationDetail } from '@/api/generated/endpoints';
import type { TestApi, TestUser } from '@/e2e/support/testApi';

import { createUnpaidOrder, DELIVERY_ADDRESS } from './orders';
import { createListedVehicle } from './vehicles';

/** What a buyer types into each form, by field label. */
export const ADDRESS_ANSWERS = {
  'Full name': 'Demo Rider',
  'Street address': '418 Ridge Rd',
  City: 'Asheville',
  State: 'nc',
  'ZIP code': '28801',
  Phone: '(828) 555-0142',
};
export const CARD_ANSWERS = { 'Card number': '4242424242424242', 'Expiry date': '1299', 'Security code': '123' };
export const INCOME_ANSWERS = { 'Yearly income before tax': '$72,000', 'Monthly rent or mortgage': '1400' };
export const DECLINED_CARD_NUMBER = '4000000000000002';

export function setLenderMode(testApi: TestApi, mode: 'normal' | 'slow' | 'unreachable' | 'refusing' | 'no_quotes') {
  return testApi.client.put('/dev/lender-provider', { mode });
}

export function setPaymentBehavior(testApi: TestApi, behavior: 'normal' | 'unreachable' | 'timeout_after_payment') {
  return testApi.client.put('/dev/payment-behavior', { behavior });
}

export function createFinanceApplication(rider: TestUser, vehicleId: string): Promise<ApplicationDetail> {
  return rider.client.post('/finance-applications', {
    vehicle_id: vehicleId,
    legal_name: DELIVERY_ADDRESS.name,
    date_of_birth: '1988-04-12',
    address: DELIVERY_ADDRESS,
    ssn: '123-45-6789',
    employment: 'employed',
    income_cents: 7_200_000,
    housing_cents: 140_000,
    consent_version: 'credit-check-1',
  });
}

/** Orders a vehicle with the quote of Switchback Credit, which has yet to decide. */
export async function createLoan(rider: TestUser, staff: TestUser, listedVehicleId?: string) {
  const vehicleId = listedVehicleId ?? (await createListedVehicle(staff)).id;
  const [quote] = (await createFinanceApplication(rider, vehicleId)).quotes;
  return { quote, order: await createUnpaidOrder(rider, staff, { vehicleId, financeQuoteId: quote.id }) };
}

export function declineLoan(staff: TestUser, quote: { id: string }) {
  return staff.client.post(`/staff/loans/${quote.id}/decline`, { reasons: ['Limited credit history'] });
}
