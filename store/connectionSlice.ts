import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { apiUrl: '', isOffline: false },
  reducers: {
    apiUrlConfigured(state, { payload: apiUrl }: PayloadAction<string>) {
      state.apiUrl = apiUrl;
    },
    connectivityChanged(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
  },
  selectors: {
    selectApiUrl: (state) => state.apiUrl,
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { apiUrlConfigured, connectivityChanged } = connectionSlice.actions;
export const { selectApiUrl, selectIsOffline } = connectionSlice.selectors;
