import type { RouteDefinitions } from '@/utils/routes';

export const notificationsRoutes: RouteDefinitions = {};
