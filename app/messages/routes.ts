import type { RouteDefinitions } from '@/utils/routes';

import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Threads: undefined;
      Thread: { threadRef: string };
      StaffInbox: undefined;
    }
  }
}

export const messagesRoutes: RouteDefinitions = {
  Threads: { component: ThreadsScreen, path: 'messages', access: 'user' },
  Thread: { component: ThreadScreen, path: 'messages/:threadRef', access: 'user' },
  StaffInbox: {
    getComponent: () => require('./StaffInboxScreen').StaffInboxScreen,
    path: 'staff/messages',
    access: 'staff',
  },
};
