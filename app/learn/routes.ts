import type { RouteDefinitions } from '@/utils/routes';

import { ContentItemScreen } from './ContentItemScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ContentItem: { contentId: string };
    }
  }
}

export const learnRoutes: RouteDefinitions = {
  ContentItem: { component: ContentItemScreen, path: 'content/:contentId' },
};
