import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { showSubmitError } from '@/hooks/errorMessages';

import { StepIntroduction } from './StepIntroduction';
import { type SentCode, useSendCode } from './useSendCode';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => translate('auth.invalidEmail') })),
});

type Props = { defaultEmail: string; onCodeSent: (sentCode: SentCode) => void };

export function EmailStep({ defaultEmail, onCodeSent }: Props) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    mode: 'onTouched',
    defaultValues: { email: defaultEmail },
  });
  const { isValid, isSubmitting, errors } = form.formState;

  const submitEmail = form.handleSubmit(({ email }) =>
    sendCode(email).then(onCodeSent, (error) => showSubmitError(form, error)),
  );

  return (
    <Screen
      title={t('auth.signIn')}
      background="surface"
      footer={
        <>
          <SubmitError control={form.control} />
          <Button
            label={t('auth.sendCode')}
            onPress={submitEmail}
            isDisabled={!isValid && !errors.root}
            isLoading={isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      <StepIntroduction icon="key-outline" title={t('auth.emailTitle')}>
        {t('auth.emailMessage')}
      </StepIntroduction>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}
