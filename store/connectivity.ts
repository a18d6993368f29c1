import { baseApi } from '@/api/baseApi';

import type { AppThunk } from '.';
import { connectivityChanged, selectIsOffline } from './connectionSlice';

export function updateConnectivity(isOffline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isOffline === selectIsOffline(getState())) return;
    dispatch(connectivityChanged(isOffline));
    dispatch(isOffline ? baseApi.internalActions.onOffline() : baseApi.internalActions.onOnline());
  };
}
