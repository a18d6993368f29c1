import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Offer: { offerId: string };
    }
  }
}

export const sellRoutes: RouteDefinitions = {};
