import type { RouteDefinitions } from '@/utils/routes';

export const financingRoutes: RouteDefinitions = {};
