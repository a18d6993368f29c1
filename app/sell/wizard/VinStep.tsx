import { skipToken } from '@reduxjs/toolkit/query';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useListOffersQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { VehicleIdentityFields } from '@/components/vehicle/VehicleIdentityFields';
import { vehicleIdentitySchema } from '@/components/vehicle/vehicleSchemas';
import { useIsSignedIn } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { draftVinDecoded } from '@/store/sellDraftSlice';
import { isValidVin, suggestMake, suggestModelYear } from '@/utils/vin';

import { OpenOfferNotice } from './OpenOfferNotice';
import { StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';
import { useWizardSteps } from './useWizardSteps';
import { VinScanner } from './VinScanner';

export function VinStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const { openStep } = useWizardSteps();
  const form = useDraftForm(vehicleIdentitySchema);
  const values = useWatch({ control: form.control });
  const validVin = vehicleIdentitySchema.safeParse(values).data?.vin;
  const openOffer = useListOffersQuery(isSignedIn && validVin ? { openVin: validVin } : skipToken).currentData
    ?.items[0];
  const identifier = values.type === 'watercraft' ? 'hullNumber' : 'vin';

  const submit = form.handleSubmit(({ vin }) => {
    // Without a valid check digit, the tenth character need not be a year code.
    const year = isValidVin(vin) ? suggestModelYear(vin) : null;
    dispatch(draftVinDecoded({ year: year?.toString() ?? '', make: suggestMake(vin) ?? '' }));
    // A new VIN changes the suggested year and make, so even a complete draft shows them.
    openStep('details');
  });

  return (
    <StepScreen
      heading={t(`sell.wizard.${identifier}.heading`)}
      introduction={t(`sell.wizard.${identifier}.introduction`)}
      footer={
        <Button label={t('common.continue')} onPress={submit} isDisabled={!validVin || openOffer !== undefined} />
      }
    >
      <FormProvider {...form}>
        <VehicleIdentityFields>
          {openOffer && <OpenOfferNotice offerId={openOffer.id} />}
          {identifier === 'vin' && (
            <VinScanner onScan={(vin) => form.setValue('vin', vin, { shouldValidate: true, shouldTouch: true })} />
          )}
        </VehicleIdentityFields>
      </FormProvider>
    </StepScreen>
  );
}
