import type { RouteDefinitions } from '@/utils/routes';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { TopicsScreen } from './TopicsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Topics: undefined;
      EditProfile: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const accountRoutes: RouteDefinitions = {
  Topics: { component: TopicsScreen, path: 'account/topics' },
  EditProfile: { component: EditProfileScreen, path: 'account/profile', access: 'user' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', access: 'user' },
};
