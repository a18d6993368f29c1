import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Financing: { orderId: string };
    }
  }
}

export const financingRoutes: RouteDefinitions = {};
