import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '@/hooks/useSession';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';

import { IconButton } from './IconButton';

/** The bell with its unread count. A guest has no inbox, and sees no bell. */
export function NotificationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  if (!useIsSignedIn()) return null;
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.open', { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
