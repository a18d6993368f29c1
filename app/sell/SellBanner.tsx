import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

// On iOS a gradient from `transparent` passes through grey, so it starts from navy at zero opacity.
const GRADIENT_COLORS = [`${colors.text}00`, colors.text] as const;

export function SellBanner() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.banner}>
      <Image source={require('@/assets/sell-banner.jpg')} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={GRADIENT_COLORS} locations={[0.45, 0.9]} style={StyleSheet.absoluteFill} />
      <Text variant={isNarrow ? 'sectionTitle' : 'price'} color="textInverse" maxFontSizeMultiplier={1.3}>
        {t('sell.headline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    aspectRatio: 3 / 2,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
