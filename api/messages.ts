import {
  api,
  type ListStaffThreadsApiArg,
  type PageMessageDetail,
  type PageThreadSummary,
} from './generated/endpoints';
import { buildQueryParams, definePagedQuery } from './pagination';

export const messagesApi = api.injectEndpoints({
  endpoints: (builder) => ({
    threadPages: definePagedQuery<PageThreadSummary>(builder, ['messages'], () => ({ url: '/threads' })),
    staffThreadPages: definePagedQuery<PageThreadSummary, ListStaffThreadsApiArg>(builder, ['messages'], (args) => ({
      url: '/staff/threads',
      params: buildQueryParams(args),
    })),
    messagePages: definePagedQuery<PageMessageDetail, string>(builder, ['messages'], (threadRef) => ({
      url: `/threads/${encodeURIComponent(threadRef)}/messages`,
    })),
  }),
});

export const { useThreadPagesInfiniteQuery, useStaffThreadPagesInfiniteQuery, useMessagePagesInfiniteQuery } =
  messagesApi;
