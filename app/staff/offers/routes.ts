import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffOffers: undefined;
      StaffOffer: { offerId: string };
    }
  }
}

export const offersRoutes: RouteDefinitions = {};
