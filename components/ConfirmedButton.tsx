import { type ComponentProps, useState } from 'react';

import { type Feedback, useFeedback } from '@/hooks/useFeedback';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon'> & {
  question: Parameters<Feedback['confirm']>[0];
  sendRequest: () => Promise<unknown>;
  successMessage: string;
};

/** Asks once, then sends a request that needs no form. A failure is shown above the button. */
export function ConfirmedButton({ question, sendRequest, successMessage, ...buttonProps }: Props) {
  const { confirm, showToast } = useFeedback();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirmAndSend() {
    if (!(await confirm(question))) return;
    setIsSending(true);
    setError(undefined);
    await sendRequest().then(() => showToast(successMessage), setError);
    setIsSending(false);
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} onPress={confirmAndSend} isLoading={isSending} requiresNetwork />
    </>
  );
}
