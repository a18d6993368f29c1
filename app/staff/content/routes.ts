import type { ContentFormat } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { EditContentScreen, NewContentScreen } from './ContentEditorScreens';
import { ContentListScreen } from './ContentListScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffContent: undefined;
      StaffNewContent: { format: ContentFormat };
      StaffContentItem: { contentId: string };
    }
  }
}

export const contentRoutes: RouteDefinitions = {
  StaffContent: { component: ContentListScreen, path: 'staff/content', access: 'staff' },
  StaffNewContent: { component: NewContentScreen, access: 'staff' },
  StaffContentItem: { component: EditContentScreen, path: 'staff/content/:contentId', access: 'staff' },
};
