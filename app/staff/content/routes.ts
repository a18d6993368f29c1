import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffContent: undefined;
    }
  }
}

export const contentRoutes: RouteDefinitions = {};
