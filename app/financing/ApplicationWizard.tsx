import { zodResolver } from '@hookform/resolvers/zod';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrors, hasErrorCode, isApiError } from '@/api/errors';
import type { Address, ApplicationDetail, FinanceApplicationCreate } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { buildAddressValues, EMPTY_ADDRESS } from '@/components/form/addressSchema';
import { SubmitError } from '@/components/form/SubmitError';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StepHeading } from '@/components/StepHeading';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStepBack } from '@/hooks/useStepBack';
import { useAppDispatch } from '@/store/hooks';
import { submitFinanceApplication } from '@/store/sensitiveRequests';
import { formatCents } from '@/utils/money';

import { ConsentFields, IdentityFields, IncomeFields } from './ApplicationFields';
import { APPLICATION_STEPS, type ApplicationInput, applicationSchema, CONSENT_VERSION } from './applicationSchema';
import { type Routing, RoutingStatus } from './RoutingStatus';

const STEP_FIELDS = { identity: IdentityFields, income: IncomeFields, consent: ConsentFields };
const EMPTY_ANSWERS = {
  date_of_birth: '',
  employment: '',
  income_cents: '',
  housing_cents: '',
  ssn: '',
  hasConsented: false,
};

export type Purchase = {
  reference: Pick<FinanceApplicationCreate, 'vehicle_id' | 'trade_offer_id' | 'order_id'>;
  amountCents: number;
  /** The delivery address, which prefills the home address. */
  address?: Address | null;
};

export type FlowExits = {
  onPayByCard: () => void;
  /** Returns to the screen that can explain why the vehicle, trade-in or order is no longer available. */
  onPurchaseChanged: () => void;
};

type Props = FlowExits & {
  purchase: Purchase;
  /** Why earlier quotes cannot be used. */
  notice?: string;
  onQuoted: (application: ApplicationDetail) => void;
};

export function ApplicationWizard({
  purchase: { reference, amountCents, address },
  notice,
  onQuoted,
  onPayByCard,
  onPurchaseChanged,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const [routing, setRouting] = useState<Routing>();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: {
      ...EMPTY_ANSWERS,
      address: address ? buildAddressValues(address) : EMPTY_ADDRESS,
    },
    mode: 'onTouched',
  });
  const step = APPLICATION_STEPS[stepIndex] ?? APPLICATION_STEPS[0];
  const StepFields = STEP_FIELDS[step.name];

  function goBack() {
    if (!routing) setStepIndex(stepIndex - 1);
    else if (routing.status !== 'pending') setRouting(undefined);
  }

  useStepBack(stepIndex > 0 ? goBack : undefined);
  useDiscardGuard(form.formState.isDirty && stepIndex === 0);

  async function goToNextStep() {
    if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  async function submitApplication({ hasConsented: _, ...answers }: ApplicationInput) {
    setRouting({ status: 'pending' });
    // The SSN travels in one request. Another attempt asks for it again.
    form.setValue('ssn', '');
    try {
      const application = await dispatch(
        submitFinanceApplication({
          ...reference,
          ...answers,
          legal_name: answers.address.name,
          consent_version: CONSENT_VERSION,
        }),
      );
      if (application.quotes.length > 0) onQuoted(application);
      else setRouting({ status: 'no_quotes' });
    } catch (error) {
      showFailure(error);
    }
  }

  function showFailure(error: unknown) {
    if (isApiError(error) && error.status === HttpStatusCode.Conflict) return onPurchaseChanged();
    const [fieldError] = getFieldErrors(error);
    if (!fieldError) return setRouting({ status: 'failed', error });
    setRouting(undefined);
    showSubmitError(form, error);
    const invalidStepIndex = APPLICATION_STEPS.findIndex(({ fields }) =>
      fields.some((field) => fieldError.field.startsWith(field)),
    );
    setStepIndex(Math.max(invalidStepIndex, 0));
  }

  function retryApplication() {
    // A refusal asks the buyer to check the answers of the first step.
    if (routing?.status === 'failed' && hasErrorCode(routing.error, 'lender_refused')) setStepIndex(0);
    setRouting(undefined);
  }

  if (routing) return <RoutingStatus routing={routing} onRetry={retryApplication} onPayByCard={onPayByCard} />;

  return (
    <Screen
      title={t('financing.applyFor', { amount: formatCents(amountCents) })}
      progress={{ step: stepIndex + 1, stepCount: APPLICATION_STEPS.length }}
      background="surface"
      footer={
        <>
          <SubmitError control={form.control} mentionsFieldErrors />
          {step.name === 'consent' ? (
            <Button
              label={t('financing.consent.submit')}
              requiresNetwork
              onPress={form.handleSubmit(submitApplication)}
            />
          ) : (
            <Button label={t('common.continue')} onPress={goToNextStep} />
          )}
        </>
      }
    >
      <Stack gap="lg">
        {notice !== undefined && stepIndex === 0 && <Notice tone="primary" message={notice} />}
        <StepHeading title={t(`financing.${step.name}.heading`)} message={t(`financing.${step.name}.message`)} />
        <FormProvider {...form}>
          <StepFields />
        </FormProvider>
      </Stack>
    </Screen>
  );
}
