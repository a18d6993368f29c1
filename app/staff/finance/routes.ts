import type { RouteDefinitions } from '@/utils/routes';

import { DeclineLoanScreen } from './DeclineLoanScreen';
import { FinanceQueueScreen } from './FinanceQueueScreen';
import { LoanScreen } from './LoanScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffFinance: undefined;
      StaffLoan: { quoteId: string };
      StaffDeclineLoan: { quoteId: string };
    }
  }
}

export const financeRoutes: RouteDefinitions = {
  StaffFinance: { component: FinanceQueueScreen, path: 'staff/loans', access: 'staff' },
  StaffLoan: { component: LoanScreen, path: 'staff/loans/:quoteId', access: 'staff' },
  StaffDeclineLoan: { component: DeclineLoanScreen, access: 'staff' },
};
