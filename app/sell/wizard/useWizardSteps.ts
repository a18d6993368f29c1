import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftStepChanged, selectSellDraft } from '@/store/sellDraftSlice';

import { advanceDraftStep } from './draftThunks';
import { WIZARD_STEPS, type WizardStepName } from './steps';

/** The current step is part of the draft, so the wizard reopens where the user left it. */
export function useWizardSteps() {
  const dispatch = useAppDispatch();
  const stepIndex = useAppSelector((state) => selectSellDraft(state).stepIndex);
  return {
    stepIndex,
    stepName: WIZARD_STEPS[stepIndex] ?? 'vin',
    openNextStep: () => dispatch(advanceDraftStep()),
    openPreviousStep: () => dispatch(draftStepChanged(stepIndex - 1)),
    openStep: (name: WizardStepName) => dispatch(draftStepChanged(WIZARD_STEPS.indexOf(name))),
  };
}
