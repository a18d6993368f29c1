import { accountRoutes } from '@/app/account/routes';
import { authRoutes } from '@/app/auth/routes';
import { checkoutRoutes } from '@/app/checkout/routes';
import { financingRoutes } from '@/app/financing/routes';
import { learnRoutes } from '@/app/learn/routes';
import { messagesRoutes } from '@/app/messages/routes';
import { notificationsRoutes } from '@/app/notifications/routes';
import { ordersRoutes } from '@/app/orders/routes';
import { photosRoutes } from '@/app/photos/routes';
import { rideRoutes } from '@/app/ride/routes';
import { sellRoutes } from '@/app/sell/routes';
import { shopRoutes } from '@/app/shop/routes';
import { staffRoutes } from '@/app/staff/routes';
import type { RouteDefinitions } from '@/utils/routes';

export const routes: RouteDefinitions = {
  ...accountRoutes,
  ...authRoutes,
  ...checkoutRoutes,
  ...financingRoutes,
  ...learnRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...photosRoutes,
  ...rideRoutes,
  ...sellRoutes,
  ...shopRoutes,
  ...staffRoutes,
};
