import type { OfferQueue } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import type { OfferFormAction } from './OfferActionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffOffers: { queue?: OfferQueue } | undefined;
      StaffOffer: { offerId: string };
      StaffOfferAction: { offerId: string; action: OfferFormAction };
    }
  }
}

export const offersRoutes: RouteDefinitions = {
  StaffOffers: {
    getComponent: () => require('./OfferQueueScreen').OfferQueueScreen,
    path: 'staff/offers',
    access: 'staff',
  },
  StaffOffer: {
    getComponent: () => require('./StaffOfferScreen').StaffOfferScreen,
    path: 'staff/offers/:offerId',
    access: 'staff',
  },
  StaffOfferAction: { getComponent: () => require('./OfferActionScreen').OfferActionScreen, access: 'staff' },
};
