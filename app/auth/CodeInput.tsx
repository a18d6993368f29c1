import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';

export const CODE_LENGTH = 6;

type Props = { value: string; onChange: (value: string) => void };

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index < value.length && styles.filled, index === value.length && styles.current]}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, marginHorizontal: spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.surface },
  current: { borderColor: colors.text },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
});
