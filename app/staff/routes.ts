import type { RouteDefinitions } from '@/utils/routes';

import { ConsoleScreen } from './ConsoleScreen';
import { contentRoutes } from './content/routes';
import { financeRoutes } from './finance/routes';
import { inventoryRoutes } from './inventory/routes';
import { offersRoutes } from './offers/routes';
import { ordersRoutes } from './orders/routes';
import { rideRoutes } from './ride/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffConsole: undefined;
    }
  }
}

export const staffRoutes: RouteDefinitions = {
  StaffConsole: { component: ConsoleScreen, path: 'staff', access: 'staff' },
  ...contentRoutes,
  ...financeRoutes,
  ...inventoryRoutes,
  ...offersRoutes,
  ...ordersRoutes,
  ...rideRoutes,
};
