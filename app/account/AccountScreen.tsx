import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { HighlightPanel } from '@/components/HighlightPanel';
import { TabScreen } from '@/components/TabScreen';
import { spacing } from '@/constants/theme';
import { useIsSignedIn } from '@/hooks/useSession';

import { AccountMenu } from './AccountMenu';
import { SignedInAccount } from './SignedInAccount';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useIsSignedIn()) return <SignedInAccount />;
  return (
    <TabScreen title={t('tabs.Account')}>
      <HighlightPanel
        overline={t('account.guest.overline')}
        title={t('account.guest.title')}
        titleVariant="price"
        message={t('account.guest.message')}
      >
        <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} style={styles.signIn} />
      </HighlightPanel>
      <AccountMenu />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  signIn: { marginTop: spacing.sm },
});
