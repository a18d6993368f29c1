import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { InfoRow } from '@/components/InfoRow';
import { Stack } from '@/components/Stack';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/device';

import { StepLayout } from './StepLayout';

const BENEFITS = [
  { name: 'events', icon: 'calendar-star' },
  { name: 'routes', icon: 'road-variant' },
  { name: 'stops', icon: 'map-marker-star-outline' },
] as const;

type Props = { onBack: () => void; onEnterZip: (isLocationDenied: boolean) => void; onComplete: () => void };

export function LocationStep({ onBack, onEnterZip, onComplete }: Props) {
  const { t } = useTranslation();
  const { location } = useDevice();

  async function requestLocation() {
    if ((await location.requestPermission()) === 'granted') onComplete();
    else onEnterZip(true);
  }

  return (
    <StepLayout
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      onBack={onBack}
      onSkip={onComplete}
      action={
        <Button variant="dark" icon="crosshairs-gps" label={t('onboarding.location.allow')} onPress={requestLocation} />
      }
    >
      <Stack gap="lg" style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`onboarding.location.${name}.title`)}
            description={t(`onboarding.location.${name}.description`)}
          />
        ))}
      </Stack>
      <Button
        variant="text"
        label={t('onboarding.location.enterZip')}
        onPress={() => onEnterZip(false)}
        style={styles.zipButton}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { paddingVertical: spacing.sm },
  zipButton: { alignSelf: 'flex-start' },
});
