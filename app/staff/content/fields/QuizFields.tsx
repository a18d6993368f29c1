import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/form/Checkbox';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { colors, spacing } from '@/constants/theme';

import { useContentForm } from '../contentSchema';
import { LineField } from './inputs';
import { PartList } from './PartList';
import { useListErrorMessage } from './useListErrorMessage';

const EMPTY_ANSWER = { text: '', is_correct: false, feedback: '' };
const ANSWER_LIMITS = limits.QuizQuestion.answers;

export function QuizFields() {
  const { t } = useTranslation();
  return (
    <PartList
      name="body.questions"
      title={t('learn.editor.quiz.title')}
      addLabel={t('learn.editor.quiz.add')}
      maxCount={limits.QuizBody.questions.maxItems}
      createPart={() => ({ prompt: '', answers: Array.from({ length: ANSWER_LIMITS.minItems }, () => EMPTY_ANSWER) })}
      getLabel={(index) => t('learn.editor.quiz.questionLabel', { position: index + 1 })}
      renderFields={(index) => (
        <>
          <LineField name={`body.questions.${index}.prompt`} label={t('learn.editor.quiz.prompt')} />
          <AnswerFields name={`body.questions.${index}.answers`} />
        </>
      )}
    />
  );
}

function AnswerFields({ name }: { name: `body.questions.${number}.answers` }) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useContentForm();
  const { fields, append, remove } = useFieldArray({ control, name });
  const correctFlags = useWatch({ control, name: fields.map((_, index) => `${name}.${index}.is_correct` as const) });
  const errorMessage = useListErrorMessage(name);

  function markCorrect(correctIndex: number) {
    for (const index of fields.keys()) {
      setValue(`${name}.${index}.is_correct`, index === correctIndex, { shouldDirty: true });
    }
    if (errorMessage) void trigger(name);
  }

  return (
    <Field errorMessage={errorMessage}>
      <Stack gap="lg">
        {fields.map(({ id }, index) => {
          const position = index + 1;
          const label = t('learn.editor.quiz.answerLabel', { position });
          return (
            <Stack key={id} style={[styles.answer, correctFlags[index] && styles.correctAnswer]}>
              <LineField name={`${name}.${index}.text`} label={label} />
              <LineField name={`${name}.${index}.feedback`} label={t('learn.editor.quiz.feedback', { position })} />
              <Row>
                <Stack isFlexible>
                  <Checkbox
                    label={t('learn.editor.quiz.isCorrect', { position })}
                    isChecked={correctFlags[index] ?? false}
                    onToggle={() => markCorrect(index)}
                  />
                </Stack>
                {fields.length > ANSWER_LIMITS.minItems && (
                  <IconButton
                    icon="close"
                    label={t('common.removeItem', { item: label })}
                    onPress={() => remove(index)}
                  />
                )}
              </Row>
            </Stack>
          );
        })}
        {fields.length < ANSWER_LIMITS.maxItems && (
          <Button
            variant="text"
            icon="plus"
            label={t('learn.editor.quiz.addAnswer')}
            onPress={() => append(EMPTY_ANSWER)}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  answer: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.divider },
  correctAnswer: { borderLeftColor: colors.success },
});
