import type { PlaceCategory } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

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
  StaffRide: { getComponent: () => require('./GuidesScreen').GuidesScreen, path: 'staff/ride', access: 'staff' },
  StaffNewEvent: { getComponent: () => require('./EventEditor').NewEventScreen, access: 'staff' },
  StaffEvent: {
    getComponent: () => require('./EventEditor').EditEventScreen,
    path: 'staff/events/:eventId',
    access: 'staff',
  },
  StaffNewPlace: { getComponent: () => require('./PlaceEditor').NewPlaceScreen, access: 'staff' },
  StaffPlace: {
    getComponent: () => require('./PlaceEditor').EditPlaceScreen,
    path: 'staff/places/:placeId',
    access: 'staff',
  },
};
