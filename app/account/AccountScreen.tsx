import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SignInPrompt } from '@/components/SignInPrompt';
import { TabScreen } from '@/components/TabScreen';
import { useIsSignedIn } from '@/hooks/useSession';

import { SignedInAccount } from './SignedInAccount';
import { TopicsRow } from './TopicsRow';

export function AccountScreen() {
  const { t } = useTranslation();

  if (useIsSignedIn()) return <SignedInAccount />;
  return (
    <TabScreen title={t('tabs.Account')}>
      <Card>
        <SignInPrompt message={t('account.guestMessage')} />
      </Card>
      <Card>
        <TopicsRow />
      </Card>
    </TabScreen>
  );
}
