import { screen } from '@testing-library/react-native';

import { ADDRESS_ANSWERS, CARD_ANSWERS, INCOME_ANSWERS } from '@/e2e/factories/financing';

import { fillField, press, renderApp } from './renderApp';
import type { TestUser } from './testApi';

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

export async function openTradeStep(user: TestUser, vehicle: { id: string }) {
  const device = await renderApp({ path: `vehicles/${vehicle.id}/checkout`, user });
  await fillFields(ADDRESS_ANSWERS);
  await press('Continue');
  await screen.findByText('Trading something in?');
  return device;
}

/** Goes from the trade-in step to the review. */
export async function enterCard(overrides: Partial<typeof CARD_ANSWERS> = {}) {
  await press('Continue');
  await fillFields({ ...CARD_ANSWERS, ...overrides });
  await press('Continue');
  await screen.findByText('Review your order');
}

export async function placeOrder() {
  await press(/^Confirm/);
  await press('Place order');
}

/** Goes from the trade-in step to the application, or to the buyer's quotes. */
export async function openFinancing() {
  await press('Continue');
  await press(/Financing/, 'radio');
  await press('See loan offers');
}

export async function fillApplication() {
  await fillField('Date of birth', '04121988');
  await press('Continue');
  await press('Employed', 'radio');
  await fillFields(INCOME_ANSWERS);
  await press('Continue');
  await press(/credit check/, 'checkbox');
}

export async function submitApplication(ssn = '123-45-6789') {
  await fillField('Social Security number', ssn);
  await press('See my offers');
}
