import {
  api,
  type ListLedgerApiArg,
  type PageLedgerReportLine,
  type ListWorkQueueApiArg,
  type WorkQueuePage,
} from './generated/endpoints';
import { buildQueryParams, definePagedQuery } from './pagination';

const consoleApi = api.injectEndpoints({
  endpoints: (builder) => ({
    workQueuePages: definePagedQuery<WorkQueuePage, ListWorkQueueApiArg>(
      builder,
      ['offers', 'orders', 'vehicles', 'finance_applications', 'messages'],
      (args) => ({ url: '/staff/work-queue', params: buildQueryParams(args) }),
    ),
    ledgerPages: definePagedQuery<PageLedgerReportLine, ListLedgerApiArg>(builder, ['offers', 'orders'], (args) => ({
      url: '/staff/ledger',
      params: buildQueryParams(args),
    })),
  }),
});

export const { useWorkQueuePagesInfiniteQuery, useLedgerPagesInfiniteQuery } = consoleApi;
