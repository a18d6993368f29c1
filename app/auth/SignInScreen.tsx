import { useState } from 'react';

import type { ScreenProps } from '@/utils/routes';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './useSendCode';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);

  function showCodeStep(code: SentCode) {
    setSentCode(code);
    setIsEditingEmail(false);
  }

  if (!sentCode || isEditingEmail) return <EmailStep defaultEmail={sentCode?.email ?? ''} onCodeSent={showCodeStep} />;
  return (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={showCodeStep}
      onEditEmail={() => setIsEditingEmail(true)}
      onSignedIn={navigation.goBack}
    />
  );
}
