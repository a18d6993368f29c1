import type { ReactNode } from 'react';
import { type FieldArray, type FieldArrayPath, type FieldArrayWithId, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';

import type { ContentValues } from '../contentSchema';
import { useListErrorMessage } from './useListErrorMessage';

type Props<Name extends FieldArrayPath<ContentValues>> = {
  name: Name;
  title: string;
  addLabel: string;
  maxCount: number;
  /** Returns the values of a new part, or null when the user cancels. */
  createPart: () => FieldArray<ContentValues, Name> | Promise<FieldArray<ContentValues, Name> | null>;
  getLabel: (index: number, part: FieldArrayWithId<ContentValues, Name>) => string;
  renderFields: (index: number, part: FieldArrayWithId<ContentValues, Name>) => ReactNode;
};

/** Adds, reorders and removes the blocks, slides, questions or steps of a body. */
export function PartList<Name extends FieldArrayPath<ContentValues>>({
  name,
  title,
  addLabel,
  maxCount,
  createPart,
  getLabel,
  renderFields,
}: Props<Name>) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { fields, append, move, remove } = useFieldArray<ContentValues, Name>({ name });
  const errorMessage = useListErrorMessage(name);
  const isFull = fields.length >= maxCount;

  async function addPart() {
    const part = await createPart();
    if (part) append(part);
  }

  async function removePart(index: number, label: string) {
    const isConfirmed = await confirm({
      title: t('learn.editor.removeTitle', { label }),
      message: t('learn.editor.removeMessage'),
      confirmLabel: t('learn.editor.remove'),
      isDestructive: true,
    });
    if (isConfirmed) remove(index);
  }

  return (
    <Stack>
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {fields.map((part, index) => {
        const label = getLabel(index, part);
        return (
          <Stack key={part.id} gap="lg" role="group" aria-label={label} style={styles.part}>
            <Row gap="none" style={styles.header}>
              <Text variant="cardTitle" style={styles.label}>
                {label}
              </Text>
              <IconButton
                icon="arrow-up"
                label={t('learn.editor.moveUp', { label })}
                isDisabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('learn.editor.moveDown', { label })}
                isDisabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('common.removeItem', { item: label })}
                onPress={() => removePart(index, label)}
              />
            </Row>
            {renderFields(index, part)}
          </Stack>
        );
      })}
      <Field
        errorMessage={errorMessage}
        hint={isFull ? t('learn.editor.limitReached', { maximum: maxCount }) : undefined}
      >
        <Button variant="outline" icon="plus" label={addLabel} isDisabled={isFull} onPress={addPart} />
      </Field>
    </Stack>
  );
}

const styles = StyleSheet.create({
  part: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  header: {
    marginHorizontal: -spacing.lg,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.background,
  },
  label: { flex: 1 },
});
