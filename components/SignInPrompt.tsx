import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The signed-out state of a screen. */
export function SignInPrompt({ message }: { message?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="account-outline" title={t('auth.prompt.title')} message={message ?? t('auth.prompt.message')}>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
