import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = { token: string | null };

const initialState: SessionState = { token: null };

/** The token is persisted only in the device's secure storage. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string | null>) => ({ token }),
    signedIn: (_state, { payload: token }: PayloadAction<string>) => ({ token }),
    signedOut: () => initialState,
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
  },
});

export const { sessionRestored, signedIn, signedOut } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn } = sessionSlice.selectors;
