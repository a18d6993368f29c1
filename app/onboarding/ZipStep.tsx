import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { knownZipSchema } from '@/utils/knownZipSchema';

import { StepLayout } from './StepLayout';

const zipFormSchema = z.object({ zip: knownZipSchema });

type Props = { isLocationDenied: boolean; onBack: () => void; onComplete: (homeZip?: string) => void };

export function ZipStep({ isLocationDenied, onBack, onComplete }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(zipFormSchema), defaultValues: { zip: '' } });
  const submitZip = form.handleSubmit(({ zip }) => onComplete(zip));

  return (
    <StepLayout
      title={t('onboarding.zip.title')}
      message={t(isLocationDenied ? 'onboarding.zip.deniedMessage' : 'onboarding.zip.message')}
      onBack={onBack}
      onSkip={onComplete}
      isPinnedToEnd
      action={<Button variant="dark" label={t('common.continue')} onPress={submitZip} />}
    >
      <TextField
        control={form.control}
        name="zip"
        label={t('address.zip')}
        inputMode="numeric"
        autoComplete="postal-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitZip()}
      />
    </StepLayout>
  );
}
