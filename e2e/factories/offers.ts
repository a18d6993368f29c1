import type { OfferCreate, OfferDetail, StaffOfferDetail } from '@/api/generated/endpoints';
import { type TestUser, uploadTestPhoto } from '@/e2e/support/testApi';

import { PDF_CONTENT } from './files';
import { generateVin } from './vehicles';

type OfferOptions = Partial<OfferCreate> & { offer_cents?: number };

const BANK_ACCOUNT = { account_holder: 'Demo Rider', routing_number: '021000021', account_number: '000123456789' };
const PICKUP_ADDRESS = {
  name: 'Demo Rider',
  phone: '5125550142',
  street: '100 Main St',
  city: 'Austin',
  state: 'TX',
  zip: '78701',
};

/** Requests an offer to sell a "2019 Yamaha MT-07", unless `overrides` says otherwise. */
export async function createSubmittedOffer(seller: TestUser, overrides: OfferOptions = {}): Promise<OfferDetail> {
  return seller.client.post('/offers', {
    kind: 'sell',
    vin: generateVin(),
    type: 'motorcycle',
    year: 2019,
    make: 'Yamaha',
    model: 'MT-07',
    mileage: 9_120,
    condition: 4,
    zip: '78701',
    has_lien: Boolean(overrides.lien_payoff_cents),
    lienholder_name: 'Demo Credit Union',
    photo_keys: await Promise.all(Array.from({ length: 4 }, () => uploadTestPhoto(seller, 'offer_photo'))),
    ...overrides,
  });
}

export function runStaffAction(
  staff: TestUser,
  offer: { id: string },
  action: string,
  body?: object,
): Promise<StaffOfferDetail> {
  return staff.client.post(`/staff/offers/${offer.id}/${action}`, body);
}

/** The offer is $4,000 unless `offer_cents` is given. */
export async function createPricedOffer(
  seller: TestUser,
  staff: TestUser,
  { offer_cents = 400_000, ...overrides }: OfferOptions = {},
) {
  return runStaffAction(staff, await createSubmittedOffer(seller, overrides), 'price', { offer_cents });
}

export async function createAcceptedOffer(
  seller: TestUser,
  staff: TestUser,
  options?: OfferOptions,
): Promise<OfferDetail> {
  const offer = await createPricedOffer(seller, staff, options);
  return seller.client.post(`/offers/${offer.id}/accept`);
}

async function uploadTestPdf(user: TestUser): Promise<string> {
  const formData = new FormData();
  formData.append('file', new File([PDF_CONTENT], 'document.pdf', { type: 'application/pdf' }));
  formData.append('purpose', 'document');
  return (await user.client.post('/media', formData)).key;
}

/** A payoff letter is sent as a PDF, and a title as a photo. */
export async function completePaperwork(seller: TestUser, offer: OfferDetail): Promise<OfferDetail> {
  await seller.client.put(`/offers/${offer.id}/bank-account`, BANK_ACCOUNT);
  if (offer.kind === 'sell') await seller.client.put(`/offers/${offer.id}/pickup-address`, PICKUP_ADDRESS);
  return seller.client.put(`/offers/${offer.id}/documents`, {
    doc_keys: [await (offer.has_lien ? uploadTestPdf(seller) : uploadTestPhoto(seller, 'document'))],
    identity_doc_keys: [await uploadTestPhoto(seller, 'document')],
  });
}

export async function createInspectingOffer(seller: TestUser, staff: TestUser, options?: OfferOptions) {
  const offer = await completePaperwork(seller, await createAcceptedOffer(seller, staff, options));
  return runStaffAction(staff, offer, 'start-pickup');
}

export async function reviseOffer(staff: TestUser, offer: { id: string }) {
  const photo_keys = [await uploadTestPhoto(staff, 'offer_photo')];
  const deduction = { damage_type: 'leaks', description: 'Both fork seals leak', amount_cents: 30_000, photo_keys };
  return runStaffAction(staff, offer, 'revise', { deductions: [deduction] });
}
