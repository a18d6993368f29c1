import {
  api,
  type ListInventoryApiArg,
  type ListVehiclesApiArg,
  type PageVehicleSummary,
  type VehiclePage,
} from './generated/endpoints';
import { buildQueryParams, definePagedQuery } from './pagination';

export const vehiclesApi = api.injectEndpoints({
  endpoints: (builder) => ({
    vehiclePages: definePagedQuery<VehiclePage, ListVehiclesApiArg>(builder, ['vehicles'], (args) => ({
      url: '/vehicles',
      params: buildQueryParams(args),
    })),
    savedVehiclePages: definePagedQuery<PageVehicleSummary>(builder, ['saved_vehicles', 'vehicles'], () => ({
      url: '/saved-vehicles',
    })),
    inventoryPages: definePagedQuery<PageVehicleSummary, ListInventoryApiArg>(builder, ['vehicles'], (args) => ({
      url: '/staff/vehicles',
      params: buildQueryParams(args),
    })),
  }),
});

export const { useVehiclePagesInfiniteQuery, useSavedVehiclePagesInfiniteQuery, useInventoryPagesInfiniteQuery } =
  vehiclesApi;
