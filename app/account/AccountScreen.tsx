import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { SignInPrompt } from '@/components/SignInPrompt';
import { TabScreen } from '@/components/TabScreen';
import { useIsSignedIn, useProfile } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profile = useProfile();

  return (
    <TabScreen title={t('tabs.Account')}>
      {useIsSignedIn() ? (
        <>
          <Card title={profile?.email}>
            <InfoRow
              icon="heart-outline"
              title={t('shop.saved.title')}
              onPress={() => navigation.navigate('SavedVehicles')}
            />
            <Divider />
            <InfoRow
              icon="package-variant-closed"
              title={t('account.orders')}
              onPress={() => navigation.navigate('Orders')}
            />
          </Card>
          {profile?.role === 'staff' && (
            <Card>
              <InfoRow
                icon="view-dashboard-outline"
                title={t('staff.title')}
                onPress={() => navigation.navigate('StaffConsole')}
              />
            </Card>
          )}
          <Button variant="outline" label={t('account.signOut')} onPress={() => dispatch(signOut())} />
        </>
      ) : (
        <SignInPrompt />
      )}
    </TabScreen>
  );
}
