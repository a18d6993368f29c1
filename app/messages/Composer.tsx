import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { limits } from '@/api/generated/limits';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createTextSchema } from '@/utils/fieldSchemas';

const bodySchema = createTextSchema(limits.MessageInput.body);

type Props = { value: string; onChange: (text: string) => void; onSend: () => void };

export function Composer({ value, onChange, onSend }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { success: isValid, error } = bodySchema.safeParse(value);
  const canSend = isValid && !isOffline;

  return (
    <Field errorMessage={error?.issues.find(({ code }) => code === 'too_big')?.message}>
      <Row style={styles.row}>
        <TextInput
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.label')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primaryText}
          multiline
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('messages.composer.send')}
          fill={canSend ? 'primary' : 'divider'}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
    color: colors.text,
  },
});
