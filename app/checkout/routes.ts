import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Checkout: { vehicleId: string };
    }
  }
}

export const checkoutRoutes: RouteDefinitions = {};
