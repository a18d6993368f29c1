import { inspect } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ConfigureStoreOptions, Reducer } from '@reduxjs/toolkit';
import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { setLenderMode, setPaymentBehavior } from '@/e2e/factories/financing';
import { createAcceptedOffer } from '@/e2e/factories/offers';
import { createListedVehicle } from '@/e2e/factories/vehicles';
import {
  enterCard,
  fillApplication,
  fillFields,
  openFinancing,
  openTradeStep,
  placeOrder,
  submitApplication,
} from '@/e2e/support/checkoutSteps';
import { fillField, press, renderApp, testApi } from '@/e2e/support/renderApp';
import { startCrashReporting } from '@/utils/crashReporting';

const MARKER_SSN = '587319264';
const MARKER_CARD_NUMBER = '5555555555554444';
const MARKER_ACCOUNT_NUMBER = '739150826417';

const mockReduxRecords = new Set<unknown>();
const mockSentryEnvelopes: unknown[] = [];

// The real store, with a record of every action and every state.
jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  return {
    ...toolkit,
    configureStore(options: ConfigureStoreOptions) {
      const reducer: Reducer = (state, action) => {
        const nextState = (options.reducer as Reducer)(state, action);
        mockReduxRecords.add(action).add(nextState);
        return nextState;
      };
      return toolkit.configureStore({ ...options, reducer });
    },
  };
});

// The real SDK, with a transport that keeps what it would send.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    async send(envelope: unknown) {
      mockSentryEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return { ...sentry, init: (options: object) => sentry.init({ ...options, enableNative: false, transport }) };
});

beforeAll(() => startCrashReporting('https://key@sentry.invalid/1'));
afterAll(() => Sentry.close());
beforeEach(() => {
  mockReduxRecords.clear();
  mockSentryEnvelopes.length = 0;
});

/** Reports a crash, then names each source that holds `marker`, with or without separators. */
async function findLeaks(marker: string): Promise<string[]> {
  Sentry.captureException(new Error(expect.getState().currentTestName));
  await waitFor(() => expect(inspect(mockSentryEnvelopes, { depth: null })).toContain('exception'));
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).not.toBeNull());
  const sources = {
    redux: [...mockReduxRecords],
    storage: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    sentry: mockSentryEnvelopes,
  };
  const pattern = new RegExp([...marker].join('[ -]?'));
  return Object.entries(sources)
    .filter(([, content]) => pattern.test(JSON.stringify(content)))
    .map(([name]) => name);
}

async function openCheckout() {
  await openTradeStep(await testApi.signIn(), await createListedVehicle(await testApi.signInAsStaff()));
}

test('the scan finds a marker in a field that an ordinary mutation sends', async () => {
  await openCheckout();
  await press('Back');
  await fillField('Street address', `${MARKER_SSN} Ridge Rd`);
  await press('Continue');
  await screen.findByText('Trading something in?');
  await enterCard();
  await placeOrder();
  await screen.findByText(/^Order KS-/);

  expect(await findLeaks(MARKER_SSN)).toEqual(['redux']);
});

test('the SSN is not kept after a validation error, a provider failure and a success', async () => {
  await openCheckout();
  await openFinancing();
  await fillApplication();

  await submitApplication(`${MARKER_SSN}0`);
  await screen.findByText(/Enter all 9 digits/);
  await setLenderMode(testApi, 'unreachable');
  await submitApplication(MARKER_SSN);
  await press('Try again');
  await setLenderMode(testApi, 'normal');
  await submitApplication(MARKER_SSN);
  await screen.findByText('3 offers for $8,500');

  expect(await findLeaks(MARKER_SSN)).toEqual([]);
});

test('the card number is not kept after a provider failure, a validation error and a success', async () => {
  await openCheckout();
  await enterCard({ 'Card number': MARKER_CARD_NUMBER });

  await setPaymentBehavior(testApi, 'unreachable');
  await placeOrder();
  await screen.findByText(/couldn't reach our payment provider/);
  await fillField('Security code', '1');
  await press('Pay $500');
  await screen.findByText('Enter 3 or 4 digits.');
  await setPaymentBehavior(testApi, 'normal');
  await fillField('Security code', '123');
  await press('Pay $500');
  await press('Charge my card');
  await screen.findByText(/^Order KS-/);

  expect(await findLeaks(MARKER_CARD_NUMBER)).toEqual([]);
});

test('the account number is not kept after a validation error, a provider failure and a success', async () => {
  const rider = await testApi.signIn();
  const offer = await createAcceptedOffer(rider, await testApi.signInAsStaff());
  await renderApp({ path: `offers/${offer.id}`, user: rider });
  await press('Add payout details');
  await fillFields({ 'Name on the account': 'Demo Rider', 'Routing number': '021000021' });

  await fillFields({ 'Account number': MARKER_ACCOUNT_NUMBER, 'Account number again': '12345678' });
  await screen.findByText("The account numbers don't match.");
  await fillField('Account number again', MARKER_ACCOUNT_NUMBER);
  await setPaymentBehavior(testApi, 'unreachable');
  await press('Save payout details');
  await screen.findByRole('alert');
  await setPaymentBehavior(testApi, 'normal');
  await press('Save payout details');
  await waitFor(() => expect(screen.queryByLabelText('Account number')).toBeNull());

  expect(await findLeaks(MARKER_ACCOUNT_NUMBER)).toEqual([]);
});
