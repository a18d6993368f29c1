import type { OfferQueue } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { OfferActionScreen, type OfferFormAction } from './OfferActionScreen';
import { OfferQueueScreen } from './OfferQueueScreen';
import { StaffOfferScreen } from './StaffOfferScreen';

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
  StaffOffers: { component: OfferQueueScreen, path: 'staff/offers', access: 'staff' },
  StaffOffer: { component: StaffOfferScreen, path: 'staff/offers/:offerId', access: 'staff' },
  StaffOfferAction: { component: OfferActionScreen, access: 'staff' },
};
