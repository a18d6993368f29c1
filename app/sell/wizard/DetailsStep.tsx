import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SubmitError } from '@/components/form/SubmitError';
import { VehicleDetailsFields } from '@/components/vehicle/VehicleDetailsFields';
import { vehicleDetailsSchema } from '@/components/vehicle/vehicleSchemas';
import { useAppSelector } from '@/store/hooks';
import { selectSellDraft } from '@/store/sellDraftSlice';

import { StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';
import { useWizardSteps } from './useWizardSteps';

export function DetailsStep() {
  const { t } = useTranslation();
  const { openNextStep } = useWizardSteps();
  const { suggestions } = useAppSelector(selectSellDraft);
  const form = useDraftForm(vehicleDetailsSchema);
  return (
    <StepScreen
      heading={t('sell.wizard.details.heading')}
      introduction={t(
        suggestions.make || suggestions.year ? 'sell.wizard.details.prefilled' : 'sell.wizard.details.introduction',
      )}
      footer={
        <>
          <SubmitError control={form.control} mentionsFieldErrors />
          <Button label={t('common.continue')} onPress={form.handleSubmit(openNextStep)} />
        </>
      }
    >
      <FormProvider {...form}>
        <VehicleDetailsFields />
      </FormProvider>
    </StepScreen>
  );
}
