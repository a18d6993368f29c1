import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { usePreferences } from '@/hooks/usePreferences';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';

/** A guest sees the same rows; each screen that needs an account asks them to sign in. */
export function AccountMenu() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  const topicNames = usePreferences().topics.map((topic) => t(`account.topic.${topic}`));

  return (
    <Card>
      <InfoRow icon="package-variant-closed" title={t('orders.list.title')} onPress={() => navigate('Orders')} />
      <Divider />
      <InfoRow icon="heart-outline" title={t('shop.saved.title')} onPress={() => navigate('SavedVehicles')} />
      <Divider />
      <InfoRow icon="magnify" title={t('shop.alerts.title')} onPress={() => navigate('SavedSearches')} />
      <Divider />
      <InfoRow icon="message-outline" title={t('messages.title')} onPress={() => navigate('Threads')} />
      <Divider />
      <InfoRow
        icon={unreadCount > 0 ? 'bell-badge' : 'bell-outline'}
        title={t('notifications.title')}
        description={unreadCount > 0 ? t('messages.unread', { count: unreadCount }) : undefined}
        onPress={() => navigate('Notifications')}
      />
      <Divider />
      <InfoRow
        icon="star-outline"
        title={t('account.topics.title')}
        description={topicNames.join(', ') || t('account.topics.none')}
        onPress={() => navigate('Topics')}
      />
    </Card>
  );
}
