import type { ComponentType } from 'react';
import { useFormState } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStepBack } from '@/hooks/useStepBack';

import { AddressStep } from './AddressStep';
import { PaymentStep } from './PaymentStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './stepProps';
import { type StepName, STEPS } from './steps';
import { TradeStep } from './TradeStep';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  address: AddressStep,
  trade: TradeStep,
  payment: PaymentStep,
  review: ReviewStep,
};

export function CheckoutWizard(props: Omit<StepProps, 'progress'>) {
  const { step, addressForm, goToStep } = props.checkout;
  const { isDirty } = useFormState({ control: addressForm.control });
  const stepIndex = STEPS.findIndex(({ name }) => name === step);
  const previousStep = STEPS[stepIndex - 1];
  const Step = STEP_COMPONENTS[step];

  function goToPreviousStep() {
    if (previousStep && !props.submission.isSubmitting) goToStep(previousStep.name);
  }

  useStepBack(previousStep && goToPreviousStep);
  useDiscardGuard(!previousStep && isDirty);

  return <Step {...props} progress={{ step: stepIndex + 1, stepCount: STEPS.length }} />;
}
