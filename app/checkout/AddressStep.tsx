import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AddressFields } from '@/components/form/AddressFields';
import { Screen } from '@/components/Screen';
import { StepHeading } from '@/components/StepHeading';

import type { StepProps } from './stepProps';
import { VehicleRow } from './VehicleRow';

export function AddressStep({ checkout, preview, progress }: StepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('checkout.address.title')}
      progress={progress}
      footer={<Button label={t('common.continue')} onPress={checkout.submitAddress} />}
    >
      <VehicleRow vehicle={preview.vehicle} priceCents={preview.price.price_cents} />
      <StepHeading title={t('checkout.address.heading')} message={t('checkout.address.message')} />
      <Card>
        <FormProvider {...checkout.addressForm}>
          <AddressFields />
        </FormProvider>
      </Card>
    </Screen>
  );
}
