import type { RouteDefinitions } from '@/utils/routes';

export const rideRoutes: RouteDefinitions = {};
