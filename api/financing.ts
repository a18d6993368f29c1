import { api, type ListLoansApiArg, type PageLoanSummary } from './generated/endpoints';
import { definePagedQuery } from './pagination';

export const { useLoanPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    loanPages: definePagedQuery<PageLoanSummary, ListLoansApiArg>(builder, ['orders'], (params) => ({
      url: '/staff/loans',
      params,
    })),
  }),
});
