import type { WorkCategory } from '@/api/generated/endpoints';
import type { RouteDefinitions } from '@/utils/routes';

import { ConsoleScreen } from './ConsoleScreen';
import { contentRoutes } from './content/routes';
import { financeRoutes } from './finance/routes';
import { ImportScreen } from './import/ImportScreen';
import { inventoryRoutes } from './inventory/routes';
import { LedgerScreen } from './ledger/LedgerScreen';
import { offersRoutes } from './offers/routes';
import { ordersRoutes } from './orders/routes';
import { WorkQueueScreen } from './queue/WorkQueueScreen';
import { rideRoutes } from './ride/routes';
import { SearchScreen } from './search/SearchScreen';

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
  StaffConsole: { component: ConsoleScreen, path: 'staff', access: 'staff' },
  StaffQueue: { component: WorkQueueScreen, path: 'staff/queue', access: 'staff' },
  StaffSearch: { component: SearchScreen, path: 'staff/search', access: 'staff' },
  StaffLedger: { component: LedgerScreen, path: 'staff/ledger', access: 'staff' },
  StaffImport: { component: ImportScreen, path: 'staff/import', access: 'staff' },
  ...contentRoutes,
  ...financeRoutes,
  ...inventoryRoutes,
  ...offersRoutes,
  ...ordersRoutes,
  ...rideRoutes,
};
