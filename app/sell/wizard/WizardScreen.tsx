import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SignInPrompt } from '@/components/SignInPrompt';
import { useStepBack } from '@/hooks/useStepBack';
import { useAppSelector } from '@/store/hooks';
import { selectIsDraftLocked } from '@/store/sellDraft';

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
  const { t } = useTranslation();
  if (!useAppSelector(selectIsDraftLocked)) return <CurrentStep />;
  return (
    <Screen title={t('sell.title')}>
      <SignInPrompt message={t('sell.draft.locked')} />
    </Screen>
  );
}

function CurrentStep() {
  const { stepIndex, stepName, openPreviousStep } = useWizardSteps();
  const Step = STEP_COMPONENTS[stepName];
  useStepBack(stepIndex > 0 ? openPreviousStep : undefined);
  return <Step />;
}
