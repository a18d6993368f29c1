import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StepHeading } from '@/components/StepHeading';
import { useAppSelector } from '@/store/hooks';
import { selectSellDraft } from '@/store/sellDraftSlice';

import { useOpenRouteParams } from '../useOpenRouteParams';
import { WIZARD_STEPS } from './steps';
import { useWizardSteps } from './useWizardSteps';

type Props = { heading: string; introduction: string; footer: ReactNode; children: ReactNode };

export function StepScreen({ heading, introduction, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stepIndex } = useWizardSteps();
  const checkoutParams = useOpenRouteParams('Checkout');
  const kind = useAppSelector((state) => selectSellDraft(state).values.kind);

  function closeWizard() {
    // A buyer who came for a trade-in value returns to checkout, which holds what they typed.
    navigation.dispatch(
      checkoutParams ? StackActions.popTo('Checkout', checkoutParams) : StackActions.popTo('Home', { screen: 'Sell' }),
    );
  }

  return (
    <Screen
      title={t(`sell.kind.${kind}.wizardTitle`)}
      background="surface"
      progress={{ step: stepIndex + 1, stepCount: WIZARD_STEPS.length }}
      headerAction={
        stepIndex > 0 && (
          <IconButton icon="close" fill="transparent" label={t('sell.wizard.saveAndClose')} onPress={closeWizard} />
        )
      }
      footer={footer}
    >
      <Stack gap="lg">
        <StepHeading title={heading} message={introduction} />
        {children}
      </Stack>
    </Screen>
  );
}
