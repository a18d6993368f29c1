import { hasErrorCode } from '@/api/errors';
import { useRequestSignInCodeMutation } from '@/api/generated/endpoints';

export type SentCode = { email: string; resendAtMs: number };

export function useSendCode(): (email: string) => Promise<SentCode> {
  const [requestCode] = useRequestSignInCodeMutation();

  async function requestResendDelaySeconds(email: string): Promise<number> {
    try {
      return (await requestCode({ codeRequest: { email } }).unwrap()).resend_delay_seconds;
    } catch (error) {
      // The code sent moments ago still works, so the user goes on to enter it.
      if (hasErrorCode(error, 'code_already_sent')) return Number(error.details.retry_after_seconds);
      throw error;
    }
  }

  return async (email) => {
    const delaySeconds = await requestResendDelaySeconds(email);
    return { email, resendAtMs: Date.now() + delaySeconds * 1_000 };
  };
}
