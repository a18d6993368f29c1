import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetAccountDeletionQuery, useGetProfileQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { TabScreen } from '@/components/TabScreen';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';

import { AccountMenu } from './AccountMenu';
import { ProfileBlock, ProfileSkeleton } from './ProfileBlock';

export function SignedInAccount() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { confirm } = useFeedback();
  const { currentData: profile, error, refetch } = useGetProfileQuery();
  const { currentData: deletion } = useGetAccountDeletionQuery();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.signOutDialog.title'),
      message: t('account.signOutDialog.message'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return (
    <TabScreen
      title={t('tabs.Account')}
      headerContent={profile ? <ProfileBlock profile={profile} /> : !error && <ProfileSkeleton />}
      onRefresh={refetch}
    >
      {!profile && !isOffline && <ErrorNotice error={error} onRetry={refetch} />}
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
      <AccountMenu />
      <Button variant="outline" icon="logout" label={t('account.signOut')} onPress={confirmSignOut} />
      <Button variant="dangerText" label={t('account.deletion.title')} onPress={() => navigate('DeleteAccount')} />
    </TabScreen>
  );
}
