import {
  api,
  type ListContentApiArg,
  type ListStaffContentApiArg,
  type PageContentSummary,
} from './generated/endpoints';
import { buildQueryParams, definePagedQuery } from './pagination';

const contentApi = api.injectEndpoints({
  endpoints: (builder) => ({
    contentPages: definePagedQuery<PageContentSummary, ListContentApiArg>(builder, ['content'], (args) => ({
      url: '/content',
      params: buildQueryParams(args),
    })),
    staffContentPages: definePagedQuery<PageContentSummary, ListStaffContentApiArg>(builder, ['content'], (args) => ({
      url: '/staff/content',
      params: buildQueryParams(args),
    })),
  }),
});

export const { useContentPagesInfiniteQuery, useStaffContentPagesInfiniteQuery } = contentApi;
