import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ListVehiclesApiArg } from '@/api/generated/endpoints';

export type VehicleSort = NonNullable<ListVehiclesApiArg['sort']>;
export type VehicleFilters = Omit<ListVehiclesApiArg, 'cursor' | 'limit' | 'searchQuery' | 'sort'>;

type ShopState = { searchQuery: string; filters: VehicleFilters; sort: VehicleSort };

const initialState: ShopState = { searchQuery: '', filters: {}, sort: 'newest' };

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    searchQueryChanged(state, { payload }: PayloadAction<string>) {
      state.searchQuery = payload;
    },
    filtersChanged(state, { payload }: PayloadAction<VehicleFilters>) {
      // Unset filters are dropped, so equal searches share one cache key.
      const setEntries = Object.entries(payload).filter(([, value]) =>
        Array.isArray(value) ? value.length > 0 : value !== null,
      );
      state.filters = Object.fromEntries(setEntries);
    },
    sortChanged(state, { payload }: PayloadAction<VehicleSort>) {
      state.sort = payload;
    },
    searchCleared: (state) => ({ ...initialState, sort: state.sort }),
  },
});

export const { searchQueryChanged, filtersChanged, sortChanged, searchCleared } = shopSlice.actions;
