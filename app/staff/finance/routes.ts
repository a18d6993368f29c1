import type { RouteDefinitions } from '@/utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StaffFinance: undefined;
      StaffLoan: { quoteId: string };
    }
  }
}

export const financeRoutes: RouteDefinitions = {};
