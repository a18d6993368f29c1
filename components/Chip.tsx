import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** `radio` and `checkbox` chips are options; a `removable` one is an applied filter. */
  kind?: 'radio' | 'checkbox' | 'button' | 'removable';
  isDisabled?: boolean;
  /** A tile fills its cell of a grid, with the icon above the label. */
  isTile?: boolean;
};

export function Chip({ label, onPress, icon, isSelected = false, kind = 'radio', isDisabled, isTile }: Props) {
  const { t } = useTranslation();
  const isOption = kind === 'radio' || kind === 'checkbox';
  return (
    <Touchable
      role={isOption ? kind : 'button'}
      aria-checked={isOption ? isSelected : undefined}
      aria-label={kind === 'removable' ? t('common.removeItem', { item: label }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row style={[styles.chip, isTile && styles.tile, (isSelected || kind === 'removable') && styles.selected]}>
        {icon && <Icon name={icon} size={isTile ? 24 : 18} />}
        <Text
          variant="secondaryStrong"
          color={isDisabled && !isSelected ? 'textSecondary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        {kind === 'removable' && <Icon name="close" size={16} />}
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that extends over its parent's side padding. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ComponentRef<typeof ScrollView>> }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.chip,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  tile: {
    flexDirection: 'column',
    justifyContent: 'center',
    rowGap: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
