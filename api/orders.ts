import { api, type ListStaffOrdersApiArg, type PageOrderSummary } from './generated/endpoints';
import { definePagedQuery } from './pagination';

const ordersApi = api.injectEndpoints({
  endpoints: (builder) => ({
    orderPages: definePagedQuery<PageOrderSummary>(builder, ['orders'], () => ({ url: '/orders' })),
    staffOrderPages: definePagedQuery<PageOrderSummary, ListStaffOrdersApiArg>(builder, ['orders'], (params) => ({
      url: '/staff/orders',
      params,
    })),
  }),
});

export const { useOrderPagesInfiniteQuery, useStaffOrderPagesInfiniteQuery } = ordersApi;
