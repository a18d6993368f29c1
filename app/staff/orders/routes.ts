import type { RouteDefinitions } from '@/utils/routes';

import { type FormAction, OrderActionScreen } from './actions/OrderActionScreen';
import { StaffOrderScreen } from './StaffOrderScreen';
import { StaffOrdersScreen } from './StaffOrdersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffOrders: undefined;
      StaffOrder: { orderId: string };
      StaffOrderAction: { orderId: string; action: FormAction };
    }
  }
}

export const ordersRoutes: RouteDefinitions = {
  StaffOrders: { component: StaffOrdersScreen, path: 'staff/orders', access: 'staff' },
  StaffOrder: { component: StaffOrderScreen, path: 'staff/orders/:orderId', access: 'staff' },
  StaffOrderAction: { component: OrderActionScreen, access: 'staff' },
};
