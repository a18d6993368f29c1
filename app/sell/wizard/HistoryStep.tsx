import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { MoneyField } from '@/components/form/MoneyField';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { buildDamageOptions, DAMAGE_TYPES } from '@/components/offer/damageTypes';

import { historySchema } from './schemas';
import { StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';
import { useWizardSteps } from './useWizardSteps';

export function HistoryStep() {
  const { t } = useTranslation();
  const { openNextStep } = useWizardSteps();
  const { control, handleSubmit } = useDraftForm(historySchema);
  const hasLien = useWatch({ control, name: 'has_lien' });
  const lienOptions = [
    { value: false, label: t('sell.wizard.history.noLien') },
    { value: true, label: t('sell.wizard.history.hasLien') },
  ];

  return (
    <StepScreen
      heading={t('sell.wizard.history.heading')}
      introduction={t('sell.wizard.history.introduction')}
      footer={
        <>
          <SubmitError control={control} mentionsFieldErrors />
          <Button label={t('common.continue')} onPress={handleSubmit(openNextStep)} />
        </>
      }
    >
      <ChipsField control={control} name="has_lien" label={t('sell.wizard.history.lien')} options={lienOptions} />
      {hasLien && (
        <>
          <TextField
            control={control}
            name="lienholder_name"
            label={t('sell.wizard.history.lienholder')}
            autoCapitalize="words"
          />
          <MoneyField
            control={control}
            name="lien_payoff_cents"
            label={t('sell.wizard.history.payoff')}
            hint={t('sell.wizard.history.payoffHint')}
          />
        </>
      )}
      <TextField
        control={control}
        name="zip"
        label={t('sell.wizard.history.zip')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <ChipsField
        control={control}
        name="known_damage"
        label={t('sell.wizard.history.damage')}
        options={buildDamageOptions(DAMAGE_TYPES)}
      />
      <TextField control={control} name="damage_notes" label={t('sell.wizard.history.notes')} multiline />
    </StepScreen>
  );
}
