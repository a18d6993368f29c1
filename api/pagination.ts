import type { EndpointBuilder, InfiniteData } from '@reduxjs/toolkit/query';

import type { ApiRequest, AxiosBaseQuery } from './baseApi';
import type { addTagTypes } from './generated/endpoints';

export type CacheTag = (typeof addTagTypes)[number];
export type Page<Item> = { items: Item[]; next_cursor: string | null };

/** Converts a generated endpoint's camelCase arguments to the API's snake_case query parameters. */
export function buildQueryParams(args: object): object {
  return Object.fromEntries(
    Object.entries(args).map(([name, value]) => [name.replace(/[A-Z]/g, '_$&').toLowerCase(), value]),
  );
}

/** Defines an infinite query over a `{items, next_cursor}` route. The code generator emits only single pages. */
export function definePagedQuery<Response extends Page<unknown>, Args = void>(
  builder: EndpointBuilder<AxiosBaseQuery, CacheTag, 'api'>,
  tags: CacheTag[],
  buildRequest: (args: Args) => ApiRequest,
) {
  return builder.infiniteQuery<Response, Args, string | null>({
    query: ({ queryArg, pageParam }) => {
      const request = buildRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next_cursor },
    providesTags: tags,
  });
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
