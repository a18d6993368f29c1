import { useCountUnreadNotificationsQuery } from '@/api/generated/endpoints';

import { useIsSignedIn } from './useSession';

export function useUnreadNotificationCount(): number {
  return useCountUnreadNotificationsQuery(undefined, { skip: !useIsSignedIn() }).currentData?.unread_count ?? 0;
}
