import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TopicGrid } from '@/components/TopicGrid';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { guestTopicsChanged, onboardingCompleted, selectGuestPreferences } from '@/store/preferencesSlice';

import { LocationStep } from './LocationStep';
import { StepLayout } from './StepLayout';
import { ZipStep } from './ZipStep';

type Step = { name: 'topics' } | { name: 'location' } | { name: 'zip'; isLocationDenied: boolean };

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'topics' });
  // A guest who arrived by a link can follow topics before seeing this screen.
  const { topics } = useAppSelector(selectGuestPreferences);
  const completeOnboarding = (homeZip: string | null = null) => dispatch(onboardingCompleted({ topics, homeZip }));

  switch (step.name) {
    case 'topics':
      return (
        <StepLayout
          title={t('onboarding.topics.title')}
          message={t('onboarding.topics.message')}
          onSkip={completeOnboarding}
          action={<Button variant="dark" label={t('common.continue')} onPress={() => setStep({ name: 'location' })} />}
        >
          <TopicGrid selectedTopics={topics} onChange={(newTopics) => dispatch(guestTopicsChanged(newTopics))} />
        </StepLayout>
      );
    case 'location':
      return (
        <LocationStep
          onBack={() => setStep({ name: 'topics' })}
          onEnterZip={(isLocationDenied) => setStep({ name: 'zip', isLocationDenied })}
          onComplete={completeOnboarding}
        />
      );
    case 'zip':
      return (
        <ZipStep
          isLocationDenied={step.isLocationDenied}
          onBack={() => setStep({ name: 'location' })}
          onComplete={completeOnboarding}
        />
      );
  }
}
