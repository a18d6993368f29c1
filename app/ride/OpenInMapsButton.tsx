import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { useFeedback } from '@/hooks/useFeedback';
import type { Coordinates } from '@/utils/geo';

type Destination = Coordinates & { title: string };

export function buildMapsUrl({ lat, lng, title }: Destination, platform: typeof Platform.OS): string {
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(title.replace(/[()]/g, ''));
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
}

export function OpenInMapsButton({ guide }: { guide: Destination }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (
    <Button
      icon="navigation-variant-outline"
      label={t('ride.openInMaps')}
      onPress={() => openURL(buildMapsUrl(guide, Platform.OS)).catch(() => showToast(t('ride.noMapsApp')))}
    />
  );
}
