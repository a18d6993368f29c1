import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { cardShadow, colors, radii } from '@/constants/theme';

/** A play symbol in the centre of its parent. */
export function PlayBadge({ size = 60 }: { size?: number }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.centered, styles.badge, { width: size, height: size }]}>
        <Icon name="play" size={size * 0.6} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: radii.pill, backgroundColor: colors.surface, boxShadow: cardShadow },
});
