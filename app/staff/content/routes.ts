import type { ContentFormat } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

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
  StaffContent: {
    getComponent: () => require('./ContentListScreen').ContentListScreen,
    path: 'staff/content',
    access: 'staff',
  },
  StaffNewContent: { getComponent: () => require('./ContentEditorScreens').NewContentScreen, access: 'staff' },
  StaffContentItem: {
    getComponent: () => require('./ContentEditorScreens').EditContentScreen,
    path: 'staff/content/:contentId',
    access: 'staff',
  },
};
