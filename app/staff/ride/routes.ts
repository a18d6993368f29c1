import type { PlaceCategory } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { EditEventScreen, NewEventScreen } from './EventEditor';
import { GuidesScreen } from './GuidesScreen';
import { EditPlaceScreen, NewPlaceScreen } from './PlaceEditor';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffRide: undefined;
      StaffNewEvent: undefined;
      StaffEvent: { eventId: string };
      StaffNewPlace: { category: PlaceCategory };
      StaffPlace: { placeId: string };
    }
  }
}

export const rideRoutes: RouteDefinitions = {
  StaffRide: { component: GuidesScreen, path: 'staff/ride', access: 'staff' },
  StaffNewEvent: { component: NewEventScreen, access: 'staff' },
  StaffEvent: { component: EditEventScreen, path: 'staff/events/:eventId', access: 'staff' },
  StaffNewPlace: { component: NewPlaceScreen, access: 'staff' },
  StaffPlace: { component: EditPlaceScreen, path: 'staff/places/:placeId', access: 'staff' },
};
