import type { RouteDefinitions } from '@/utils/routes';

import type { OrderFormAction } from './actions/OrderActionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffOrders: undefined;
      StaffOrder: { orderId: string };
      StaffOrderAction: { orderId: string; action: OrderFormAction };
    }
  }
}

export const ordersRoutes: RouteDefinitions = {
  StaffOrders: {
    getComponent: () => require('./StaffOrdersScreen').StaffOrdersScreen,
    path: 'staff/orders',
    access: 'staff',
  },
  StaffOrder: {
    getComponent: () => require('./StaffOrderScreen').StaffOrderScreen,
    path: 'staff/orders/:orderId',
    access: 'staff',
  },
  StaffOrderAction: { getComponent: () => require('./actions/OrderActionScreen').OrderActionScreen, access: 'staff' },
};
