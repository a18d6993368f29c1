import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import { useVerifySignInCodeMutation } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';
import { formatMinutesAndSeconds } from '@/utils/dates';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';
import { type SentCode, useSendCode } from './useSendCode';

type Props = {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onEditEmail: () => void;
};

export function CodeStep({ sentCode: { email, resendAtMs }, onCodeSent, onEditEmail }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sendCode = useSendCode();
  const [verifyCode, { isLoading: isVerifying }] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const resendDelaySeconds = useCountdown(resendAtMs);

  async function submitCode(completeCode: string) {
    setError(null);
    try {
      const result = await verifyCode({ codeVerification: { email, code: completeCode } }).unwrap();
      await dispatch(startSession(result));
    } catch (verificationError) {
      setError(verificationError);
      // A refused code is cleared for retyping; one that did not reach the server is kept for a retry.
      if (isApiError(verificationError) && verificationError.status === 422) setCode('');
    }
  }

  function changeCode(newCode: string) {
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  function resendCode() {
    setError(null);
    setCode('');
    sendCode(email).then(onCodeSent, setError);
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <Screen
      title={t('auth.signIn')}
      background="surface"

      footer={
        isComplete && (
          <Button
            label={t(error ? 'common.retry' : 'auth.signIn')}
            onPress={() => submitCode(code)}
            isLoading={isVerifying}
            requiresNetwork
          />
        )
      }
    >
      <StepIntroduction icon="email-outline" title={t('auth.codeTitle')}>
        {t('auth.codeMessage')}
        {'\n'}
        <Text variant="bodyStrong">{email}</Text>
      </StepIntroduction>
      <CodeInput value={code} onChange={changeCode} />
      <ErrorNotice error={error} />
      {resendDelaySeconds > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('auth.resendIn', { time: formatMinutesAndSeconds(resendDelaySeconds) })}
        </Text>
      ) : (
        <Button variant="text" label={t('auth.resend')} onPress={resendCode} requiresNetwork />
      )}
      <Button variant="text" label={t('auth.changeEmail')} onPress={onEditEmail} />
    </Screen>
  );
}
