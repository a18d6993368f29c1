import { useEffect } from 'react';

import { api } from '@/api/generated/endpoints';
import { connectLiveUpdates } from '@/api/liveUpdates';
import { selectApiUrl } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { expireSession } from '@/store/session';
import { selectToken } from '@/store/sessionSlice';

import { useIsOffline } from './useIsOffline';

/** Refetches what changes on the server while the user is signed in, online and has the app in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const apiUrl = useAppSelector(selectApiUrl);
  const token = useAppSelector(selectToken);
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (token === null || isOffline || !isInForeground) return undefined;
    return connectLiveUpdates({
      apiUrl,
      token,
      onInvalidate: (tags) => dispatch(api.util.invalidateTags(tags)),
      onUnauthorized: () => void dispatch(expireSession()),
    });
  }, [dispatch, apiUrl, token, isOffline, isInForeground]);
}
