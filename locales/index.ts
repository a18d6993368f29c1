import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import auth from './en/auth.json';
import checkout from './en/checkout.json';
import financing from './en/financing.json';
import learn from './en/learn.json';
import messages from './en/messages.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import orders from './en/orders.json';
import ride from './en/ride.json';
import sell from './en/sell.json';
import shared from './en/shared.json';
import shop from './en/shop.json';
import staff from './en/staff.json';

const areas = {
  account,
  auth,
  checkout,
  financing,
  learn,
  messages,
  notifications,
  onboarding,
  orders,
  ride,
  sell,
  shop,
  staff,
};

// `errors` maps the API's error codes to messages. Each area's file adds the codes that its routes return.
const errors: typeof shared.errors = Object.assign(
  {},
  shared.errors,
  ...Object.values(areas).map((area) => area.errors),
);

const translation = { ...shared, ...areas, errors };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// React escapes text itself.
void addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  interpolation: { escapeValue: false },
});
