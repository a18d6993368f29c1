import { useEffect, useState } from 'react';

import { useIsSignedIn } from '@/hooks/useSession';
import { useStepBack } from '@/hooks/useStepBack';
import type { ScreenProps } from '@/utils/routes';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './useSendCode';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const isSignedIn = useIsSignedIn();
  const isCodeStep = sentCode !== null && !isEditingEmail;
  const showEmailStep = () => setIsEditingEmail(true);

  useStepBack(isCodeStep && !isSignedIn ? showEmailStep : undefined);
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  function showCodeStep(code: SentCode) {
    setSentCode(code);
    setIsEditingEmail(false);
  }

  if (!isCodeStep) return <EmailStep defaultEmail={sentCode?.email ?? ''} onCodeSent={showCodeStep} />;
  return <CodeStep sentCode={sentCode} onCodeSent={showCodeStep} onEditEmail={showEmailStep} />;
}
