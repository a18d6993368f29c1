import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors, radii, sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export type IconButtonProps = Pick<ViewProps, 'style' | 'hitSlop'> & {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill = 'background',
  badgeCount = 0,
  isDisabled,
  hitSlop,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'outline' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
