import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffRide: undefined;
    }
  }
}

export const rideRoutes: RouteDefinitions = {};
