import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors, sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'text', border: 'transparent' },
  dark: { fill: 'text', content: 'textInverse', border: 'transparent' },
  outline: { fill: 'surface', content: 'text', border: 'outline' },
  danger: { fill: 'error', content: 'textInverse', border: 'transparent' },
  text: { fill: 'transparent', content: 'primaryText', border: 'transparent' },
  dangerText: { fill: 'transparent', content: 'error', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

type Props = Pick<ViewProps, 'style'> & {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /**
   * Set it on every button that submits. It disables the button while offline, and ignores further presses until the
   * promise that `onPress` returns has settled.
   */
  requiresNetwork?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  requiresNetwork,
  style,
}: Props) {
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const isUnavailable = Boolean(isDisabled || (requiresNetwork && isOffline));
  const { fill, content, border } = VARIANTS[variant];
  const isTextOnly = fill === 'transparent';
  // Large text needs the icon's width to keep a pill's label on one line.
  const showsIcon = isTextOnly || !hasLargeText;
  const contentColor = isUnavailable ? 'textSecondary' : content;
  // `isLoading` arrives a render after the press, which is too late to stop a double tap.
  const isSubmittingRef = useRef(false);

  async function submitOnce() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await onPress();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => void (requiresNetwork ? submitOnce() : onPress())}
      style={[
        styles.button,
        isTextOnly ? styles.textOnly : { backgroundColor: colors[fill], borderColor: colors[border] },
        isUnavailable && !isTextOnly && styles.unavailable,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} aria-hidden />
      ) : (
        icon && showsIcon && <Icon name={icon} size={20} color={contentColor} />
      )}
      <Text variant={isTextOnly ? 'bodyStrong' : 'button'} color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    // A pill at one line, and a rounded rectangle when the label wraps.
    borderRadius: spacing.xxl,
    borderWidth: 1,
  },
  textOnly: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
    gap: spacing.xs,
  },
  unavailable: { backgroundColor: colors.divider, borderColor: colors.divider },
  label: { flexShrink: 1 },
});
