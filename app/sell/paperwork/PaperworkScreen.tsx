import { useTranslation } from 'react-i18next';

import { type OfferDetail, useGetOfferQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { BankAccountForm } from './BankAccountForm';
import { DocumentsForm } from './DocumentsForm';
import { PickupAddressForm } from './PickupAddressForm';
import { findMissingStep, getPaperworkProgress } from './steps';

const STEP_FORMS = { bank_account: BankAccountForm, pickup_address: PickupAddressForm, documents: DocumentsForm };

export function PaperworkScreen({ navigation, route }: ScreenProps<'OfferPaperwork'>) {
  const { t } = useTranslation();
  const { offerId, step } = route.params;
  const query = useGetOfferQuery({ offerId });
  const Form = STEP_FORMS[step];

  function openMissingStep(offer: OfferDetail) {
    const missingStep = findMissingStep(offer);
    if (missingStep) navigation.replace('OfferPaperwork', { offerId, step: missingStep });
    else navigation.goBack();
  }

  return (
    <QueryScreen query={query} title={t(`sell.paperwork.${step}.title`)} skeleton={<FormSkeleton />}>
      {(offer) => <Form offer={offer} progress={getPaperworkProgress(offer, step)} onSaved={openMissingStep} />}
    </QueryScreen>
  );
}
