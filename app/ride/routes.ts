import type { GuideKind } from '@/components/ride/guideKinds';
import type { MappedGuide } from '@/components/ride/GuideMap';
import type { RouteDefinitions } from '@/utils/routes';

import { AreaScreen } from './AreaScreen';
import { EventScreen } from './EventScreen';
import { GuideMapScreen } from './GuideMapScreen';
import { PlaceScreen } from './PlaceScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RideArea: undefined;
      Event: { eventId: string };
      Place: { placeId: string };
      GuideMap: { guide: MappedGuide; kind: GuideKind };
    }
  }
}

export const rideRoutes: RouteDefinitions = {
  RideArea: { component: AreaScreen },
  Event: { component: EventScreen, path: 'events/:eventId' },
  Place: { component: PlaceScreen, path: 'places/:placeId' },
  GuideMap: { component: GuideMapScreen },
};
