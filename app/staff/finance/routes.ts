import type { RouteDefinitions } from '@/utils/routes';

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
  StaffFinance: {
    getComponent: () => require('./FinanceQueueScreen').FinanceQueueScreen,
    path: 'staff/loans',
    access: 'staff',
  },
  StaffLoan: { getComponent: () => require('./LoanScreen').LoanScreen, path: 'staff/loans/:quoteId', access: 'staff' },
  StaffDeclineLoan: { getComponent: () => require('./DeclineLoanScreen').DeclineLoanScreen, access: 'staff' },
};
