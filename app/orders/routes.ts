import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Orders: undefined;
      Order: { orderId: string };
    }
  }
}

export const ordersRoutes: RouteDefinitions = {};
