import { useState } from 'react';

import { colors } from '@/constants/theme';

/** Returns the props of a `RefreshControl` that spins only for the user's pull, not for a background refetch. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh?.();
    setRefreshing(false);
  }

  return { refreshing, onRefresh, tintColor: colors.primaryText, colors: [colors.primaryText] };
}
