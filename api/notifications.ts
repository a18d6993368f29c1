import { api, type PageNotificationDetail } from './generated/endpoints';
import { definePagedQuery } from './pagination';

export const { useNotificationPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    notificationPages: definePagedQuery<PageNotificationDetail>(builder, ['notifications'], () => ({
      url: '/notifications',
    })),
  }),
});
