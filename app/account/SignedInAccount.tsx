import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useGetAccountDeletionQuery, useGetProfileQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { StatusChip } from '@/components/StatusChip';
import { TabScreen } from '@/components/TabScreen';
import { useFeedback } from '@/hooks/useFeedback';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';

import { ProfileBlock, ProfileSkeleton } from './ProfileBlock';
import { TopicsRow } from './TopicsRow';

export function SignedInAccount() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const { currentData: profile, error, refetch } = useGetProfileQuery();
  const { currentData: deletion } = useGetAccountDeletionQuery();
  const unreadCount = useUnreadNotificationCount();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.signOutDialog.title'),
      message: t('account.signOutDialog.message'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  const unloadedProfile = error ? <ErrorNotice error={error} onRetry={refetch} /> : <ProfileSkeleton />;
  return (
    <TabScreen
      title={t('tabs.Account')}
      headerContent={profile ? <ProfileBlock profile={profile} /> : unloadedProfile}
      onRefresh={refetch}
    >
      {deletion?.requested_at && (
        <Notice
          tone="primary"
          message={t('account.deletion.pending.notice')}
          action={
            <Button
              variant="text"
              label={t('account.deletion.pending.details')}
              onPress={() => navigate('DeleteAccount')}
            />
          }
        />
      )}
      {profile?.role === 'staff' && (
        <Card>
          <InfoRow
            icon="view-dashboard-outline"
            tone="info"
            title={t('staff.title')}
            description={t('account.staffDescription')}
            onPress={() => navigate('StaffConsole')}
          />
        </Card>
      )}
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
          icon="bell-outline"
          title={t('notifications.title')}
          trailing={
            unreadCount > 0 && <StatusChip tone="primary" label={t('messages.unread', { count: unreadCount })} />
          }
          onPress={() => navigate('Notifications')}
        />
        <Divider />
        <TopicsRow />
      </Card>
      <Button variant="outline" icon="logout" label={t('account.signOut')} onPress={confirmSignOut} />
      <Button variant="dangerText" label={t('account.deletion.title')} onPress={() => navigate('DeleteAccount')} />
    </TabScreen>
  );
}
