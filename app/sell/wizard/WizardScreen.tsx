import { useStepBack } from '@/hooks/useStepBack';

import { DetailsStep } from './DetailsStep';
import { HistoryStep } from './HistoryStep';
import { PhotosStep } from './PhotosStep';
import { ReviewStep } from './ReviewStep';
import { useWizardSteps } from './useWizardSteps';
import { VinStep } from './VinStep';

const STEP_COMPONENTS = {
  vin: VinStep,
  details: DetailsStep,
  history: HistoryStep,
  photos: PhotosStep,
  review: ReviewStep,
};

export function WizardScreen() {
  const { stepIndex, stepName, openPreviousStep } = useWizardSteps();
  const Step = STEP_COMPONENTS[stepName];
  useStepBack(stepIndex > 0 ? openPreviousStep : undefined);
  return <Step />;
}
