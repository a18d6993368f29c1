import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Topics: undefined;
    }
  }
}

export const accountRoutes: RouteDefinitions = {};
