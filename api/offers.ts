import { api, type OfferQueue, type PageOfferQueueItem, type PageOfferSummary } from './generated/endpoints';
import { definePagedQuery } from './pagination';

const offersApi = api.injectEndpoints({
  endpoints: (builder) => ({
    offerPages: definePagedQuery<PageOfferSummary>(builder, ['offers'], () => ({ url: '/offers' })),
    offerQueuePages: definePagedQuery<PageOfferQueueItem, OfferQueue>(builder, ['offers'], (queue) => ({
      url: '/staff/offers',
      params: { queue },
    })),
  }),
});

export const { useOfferPagesInfiniteQuery, useOfferQueuePagesInfiniteQuery } = offersApi;
