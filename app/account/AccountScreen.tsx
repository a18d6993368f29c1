import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/TabScreen';
import { useIsSignedIn } from '@/hooks/useSession';

import { SignedInAccount } from './SignedInAccount';
import { TopicsRow } from './TopicsRow';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useIsSignedIn()) return <SignedInAccount />;
  return (
    <TabScreen title={t('tabs.Account')}>
      <Card>
        <EmptyState icon="account-outline" title={t('account.guest.title')} message={t('account.guest.message')}>
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </Card>
      <Card>
        <TopicsRow />
      </Card>
    </TabScreen>
  );
}
