import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type ControlledFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

type Props = {
  label?: string;
  /** Text at the end of the label's line, such as a character count. */
  labelAccessory?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
};

/** Puts the label above a control, and its error or hint below. */
export function Field({ label, labelAccessory, hint, errorMessage, children }: Props) {
  const errorLineHeight = typography.secondary.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(errorMessage);
  return (
    <Stack gap="xs">
      {label !== undefined && (
        <Row>
          <Text variant="secondary" color="textSecondary" style={styles.text}>
            {label}
          </Text>
          {labelAccessory !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {labelAccessory}
            </Text>
          )}
        </Row>
      )}
      {children}
      {errorMessage ? (
        <Row gap="xs" style={styles.error}>
          <Row style={{ height: errorLineHeight }}>
            <Icon name="alert-circle-outline" size={18} color="error" />
          </Row>
          <Text variant="secondary" color="error" role="alert" aria-live="polite" style={styles.text}>
            {errorMessage}
          </Text>
        </Row>
      ) : (
        hint !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  error: { alignItems: 'flex-start' },
});
