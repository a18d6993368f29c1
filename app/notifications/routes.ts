import type { RouteDefinitions } from '@/utils/routes';

import { NotificationsScreen } from './NotificationsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
    }
  }
}

export const notificationsRoutes: RouteDefinitions = {
  Notifications: { component: NotificationsScreen, path: 'notifications', access: 'user' },
};
