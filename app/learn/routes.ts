import type { RouteDefinitions } from '@/utils/routes';

export const learnRoutes: RouteDefinitions = {};
