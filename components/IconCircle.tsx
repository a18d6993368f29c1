import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, type Tone, tones } from '@/constants/theme';

import { Icon } from './Icon';

type Props = { icon: IconName; size?: number; tone?: Tone };

export function IconCircle({ icon, size = sizes.touchTarget, tone = 'primary' }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
