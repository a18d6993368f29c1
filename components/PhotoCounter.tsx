import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

type Props = Pick<ViewProps, 'style'> & { index: number; photoCount: number };

export function PhotoCounter({ index, photoCount, style }: Props) {
  const { t } = useTranslation();
  if (photoCount < 2) return null;
  return (
    <View style={[styles.counter, style]}>
      <Text variant="captionStrong" color="textInverse">
        {t('photos.counter', { position: index + 1, total: photoCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
