import type { RouteDefinitions } from '@/utils/routes';

import { OfferScreen } from './offer/OfferScreen';
import { PaperworkScreen } from './paperwork/PaperworkScreen';
import type { PaperworkStep } from './paperwork/steps';
import { WizardScreen } from './wizard/WizardScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SellWizard: undefined;
      Offer: { offerId: string };
      OfferPaperwork: { offerId: string; step: PaperworkStep };
    }
  }
}

export const sellRoutes: RouteDefinitions = {
  SellWizard: { component: WizardScreen, path: 'sell/new' },
  Offer: { component: OfferScreen, path: 'offers/:offerId', access: 'user' },
  OfferPaperwork: { component: PaperworkScreen, access: 'user' },
};
