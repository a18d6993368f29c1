import type { RouteDefinitions } from '@/utils/routes';

import { CheckoutScreen } from './CheckoutScreen';
import type { PaymentMethod, StepName } from './steps';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** The buyer's choices are parameters so that the financing screen can hand one back. A card is never one. */
      Checkout: {
        vehicleId: string;
        step?: StepName;
        tradeOfferId?: string;
        paymentMethod?: PaymentMethod;
        financeQuoteId?: string;
      };
    }
  }
}

export const checkoutRoutes: RouteDefinitions = {
  Checkout: { component: CheckoutScreen, path: 'vehicles/:vehicleId/checkout', access: 'user' },
};
