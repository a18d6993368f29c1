import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

export const RADIUS_OPTIONS_MILES = [25, 50, 100, 250];

type RideState = {
  radiusMiles: number;
  isMapShown: boolean;
  enteredZip: string | null;
  /** True when the rider entered the ZIP although the device had a position, to look somewhere else. */
  isZipPreferred: boolean;
};

const initialState: RideState = { radiusMiles: 50, isMapShown: false, enteredZip: null, isZipPreferred: false };

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    radiusSelected(state, action: PayloadAction<number>) {
      state.radiusMiles = action.payload;
    },
    mapToggled(state) {
      state.isMapShown = !state.isMapShown;
    },
    zipEntered(state, action: PayloadAction<{ zip: string; isPreferred: boolean }>) {
      state.enteredZip = action.payload.zip;
      state.isZipPreferred = action.payload.isPreferred;
    },
    deviceLocationSelected(state) {
      state.isZipPreferred = false;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectRideSettings: (state) => state },
});

export const { radiusSelected, mapToggled, zipEntered, deviceLocationSelected } = rideSlice.actions;
export const { selectRideSettings } = rideSlice.selectors;
