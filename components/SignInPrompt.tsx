import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { icon?: IconName; title?: string; message?: string };

/** The signed-out state of a screen. */
export function SignInPrompt({ icon = 'account-outline', title, message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={title ?? t('auth.prompt.title')} message={message ?? t('auth.prompt.message')}>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
