import type { Address } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { CheckoutFinancingScreen } from './CheckoutFinancingScreen';
import { OrderFinancingScreen } from './OrderFinancingScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CheckoutFinancing: {
        vehicleId: string;
        tradeOfferId?: string;
        financeQuoteId?: string;
        amountCents: number;
        address?: Address;
      };
      Financing: { orderId: string };
    }
  }
}

export const financingRoutes: RouteDefinitions = {
  CheckoutFinancing: { component: CheckoutFinancingScreen, access: 'user' },
  Financing: { component: OrderFinancingScreen, path: 'orders/:orderId/financing', access: 'user' },
};
