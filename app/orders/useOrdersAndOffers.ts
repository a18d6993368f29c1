import type { OfferSummary, OrderSummary } from '@/api/generated/endpoints';
import { useOfferPagesInfiniteQuery } from '@/api/offers';
import { useOrderPagesInfiniteQuery } from '@/api/orders';
import { flattenPages } from '@/api/pagination';
import type { PagedQuery } from '@/components/PagedList';

import { mergeLists } from './mergeLists';

export type OrderOrOffer = OrderSummary | OfferSummary;

/** Presents the user's orders and offers as one paged list, newest first. */
export function useOrdersAndOffers(): PagedQuery<OrderOrOffer> {
  const queries: PagedQuery<OrderOrOffer>[] = [useOrderPagesInfiniteQuery(), useOfferPagesInfiniteQuery()];
  const isLoaded = queries.every((query) => query.currentData);
  const incompleteQueries = queries.filter((query) => query.hasNextPage);
  const items = mergeLists(
    queries.map(({ currentData, hasNextPage }) => ({ items: flattenPages(currentData), hasNextPage })),
  );

  return {
    currentData: isLoaded ? { pages: [{ items, next_cursor: null }], pageParams: [null] } : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    isFetchingNextPage: queries.some((query) => query.isFetchingNextPage),
    isFetchNextPageError: queries.some((query) => query.isFetchNextPageError),
    hasNextPage: incompleteQueries.length > 0,
    fetchNextPage: () => Promise.all(incompleteQueries.map((query) => query.fetchNextPage())),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
