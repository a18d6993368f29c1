import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffInbox: undefined;
    }
  }
}

export const messagesRoutes: RouteDefinitions = {};
