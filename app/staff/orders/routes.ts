import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffOrders: undefined;
      StaffOrder: { orderId: string };
    }
  }
}

export const ordersRoutes: RouteDefinitions = {};
