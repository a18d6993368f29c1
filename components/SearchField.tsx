import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export const SEARCH_DEBOUNCE_MS = 250;

const MAX_QUERY_LENGTH = 100;

type Props = { label: string; value: string; onChange: (value: string) => void; autoFocus?: boolean };

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} color="textSecondary" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  input: {
    ...typography.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
});
