import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffFinance: undefined;
    }
  }
}

export const financeRoutes: RouteDefinitions = {};
