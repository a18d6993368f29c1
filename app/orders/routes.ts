import type { RouteDefinitions } from '@/utils/routes';

import { DepositScreen } from './DepositScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { RefundScreen } from './RefundScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Orders: undefined;
      Order: { orderId: string };
      OrderDeposit: { orderId: string };
      OrderDocuments: { orderId: string };
      OrderRefund: { orderId: string };
    }
  }
}

export const ordersRoutes: RouteDefinitions = {
  Orders: { component: OrdersScreen, path: 'orders', access: 'user' },
  Order: { component: OrderScreen, path: 'orders/:orderId', access: 'user' },
  OrderDeposit: { component: DepositScreen, path: 'orders/:orderId/deposit', access: 'user' },
  OrderDocuments: { component: DocumentsScreen, path: 'orders/:orderId/documents', access: 'user' },
  OrderRefund: { component: RefundScreen, path: 'orders/:orderId/refund', access: 'user' },
};
