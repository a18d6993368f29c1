import { useTranslation } from 'react-i18next';

import {
  type NotificationDetail,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '@/api/generated/endpoints';
import { useNotificationPagesInfiniteQuery } from '@/api/notifications';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';
import type { ScreenProps } from '@/utils/routes';

import { NotificationRow } from './NotificationRow';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOffline = useIsOffline();
  const query = useNotificationPagesInfiniteQuery();
  const unreadCount = useUnreadNotificationCount();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  async function markAllNotificationsRead() {
    const { error } = await markAllRead();
    if (error) showToast(getErrorMessage(error));
  }

  function openNotification({ id, read_at, target_type, target_id }: NotificationDetail) {
    if (read_at === null) void markRead({ notificationId: id });
    if (target_type === 'saved_vehicles') navigation.navigate('SavedVehicles');
    if (target_id === null) return;
    if (target_type === 'order') navigation.navigate('Order', { orderId: target_id });
    if (target_type === 'offer') navigation.navigate('Offer', { offerId: target_id });
    if (target_type === 'thread') navigation.navigate('Thread', { threadRef: target_id });
    if (target_type === 'vehicle') navigation.navigate('Vehicle', { vehicleId: target_id });
    if (target_type === 'saved_search') navigation.navigate('SavedSearch', { savedSearchId: target_id });
  }

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      headerAction={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            isDisabled={isOffline}
            onPress={markAllNotificationsRead}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button label={t('shop.browse')} onPress={() => navigation.popTo('Home', { screen: 'Shop' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
