import type { RouteDefinitions } from '@/utils/routes';

import { SignInScreen } from './SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
    }
  }
}

export const authRoutes: RouteDefinitions = {
  SignIn: { component: SignInScreen, options: { animation: 'slide_from_bottom' } },
};
