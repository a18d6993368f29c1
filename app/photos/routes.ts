import type { RouteDefinitions } from '@/utils/routes';

import { PhotoViewerScreen } from './PhotoViewerScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PhotoViewer: { photoKeys: string[]; initialIndex?: number; isPrivate?: boolean };
    }
  }
}

export const photosRoutes: RouteDefinitions = {
  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade', gestureEnabled: false } },
};
