import {
  api,
  type ListEventsApiArg,
  type ListPlacesApiArg,
  type ListStaffEventsApiArg,
  type ListStaffPlacesApiArg,
  type PageEventSummary,
  type PageNearbyPlace,
  type PagePlaceSummary,
} from './generated/endpoints';
import { buildQueryParams, definePagedQuery } from './pagination';

const rideGuidesApi = api.injectEndpoints({
  endpoints: (builder) => ({
    eventPages: definePagedQuery<PageEventSummary, ListEventsApiArg>(builder, ['events'], (args) => ({
      url: '/events',
      params: buildQueryParams(args),
    })),
    placePages: definePagedQuery<PageNearbyPlace, ListPlacesApiArg>(builder, ['places'], (args) => ({
      url: '/places',
      params: buildQueryParams(args),
    })),
    staffEventPages: definePagedQuery<PageEventSummary, ListStaffEventsApiArg>(builder, ['events'], (args) => ({
      url: '/staff/events',
      params: buildQueryParams(args),
    })),
    staffPlacePages: definePagedQuery<PagePlaceSummary, ListStaffPlacesApiArg>(builder, ['places'], (args) => ({
      url: '/staff/places',
      params: buildQueryParams(args),
    })),
  }),
});

export const {
  useEventPagesInfiniteQuery,
  usePlacePagesInfiniteQuery,
  useStaffEventPagesInfiniteQuery,
  useStaffPlacePagesInfiniteQuery,
} = rideGuidesApi;
