import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Threads: undefined;
      Thread: { threadRef: string };
      StaffInbox: undefined;
    }
  }
}

export const messagesRoutes: RouteDefinitions = {};
