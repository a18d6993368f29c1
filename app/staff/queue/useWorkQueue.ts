import { useIsFocused } from '@react-navigation/native';

import { useWorkQueuePagesInfiniteQuery } from '@/api/console';
import type { WorkCategory } from '@/api/generated/endpoints';

const POLLING_INTERVAL_MS = 60_000;

/** Live events refetch the queue. Polling adds the items that arise from time alone, such as an overdue balance. */
export function useWorkQueue(category?: WorkCategory) {
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  return useWorkQueuePagesInfiniteQuery({ category }, { pollingInterval, skipPollingIfUnfocused: true });
}
