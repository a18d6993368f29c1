import type { WorkCategory } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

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
      StaffQueue: { category?: WorkCategory } | undefined;
      StaffSearch: undefined;
      StaffLedger: undefined;
      StaffImport: undefined;
    }
  }
}

export const staffRoutes: RouteDefinitions = {
  StaffConsole: { getComponent: () => require('./ConsoleScreen').ConsoleScreen, path: 'staff', access: 'staff' },
  StaffQueue: {
    getComponent: () => require('./queue/WorkQueueScreen').WorkQueueScreen,
    path: 'staff/queue',
    access: 'staff',
  },
  StaffSearch: {
    getComponent: () => require('./search/SearchScreen').SearchScreen,
    path: 'staff/search',
    access: 'staff',
  },
  StaffLedger: {
    getComponent: () => require('./ledger/LedgerScreen').LedgerScreen,
    path: 'staff/ledger',
    access: 'staff',
  },
  StaffImport: {
    getComponent: () => require('./import/ImportScreen').ImportScreen,
    path: 'staff/import',
    access: 'staff',
  },
  ...contentRoutes,
  ...financeRoutes,
  ...inventoryRoutes,
  ...offersRoutes,
  ...ordersRoutes,
  ...rideRoutes,
};
