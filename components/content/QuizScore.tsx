import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuizQuestion } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';

type Props = { questions: QuizQuestion[]; chosenIndexes: number[]; onRestart: () => void };

export function QuizScore({ questions, chosenIndexes, onRestart }: Props) {
  const { t } = useTranslation();
  const results = questions.map(({ prompt, answers }, index) => {
    const correctIndex = answers.findIndex((answer) => answer.is_correct);
    return { prompt, correctText: answers[correctIndex]?.text, isCorrect: chosenIndexes[index] === correctIndex };
  });
  const score = results.filter((result) => result.isCorrect).length;

  return (
    <Stack gap="lg">
      <Stack gap="xs" accessible aria-live="polite" style={styles.panel}>
        <Text variant="overline" color="primary">
          {t('learn.quiz.scoreTitle')}
        </Text>
        <Text variant="display" color="textInverse">
          {t('learn.quiz.score', { score, total: questions.length })}
        </Text>
        <Text color="textInverseSecondary" align="center">
          {t(score === questions.length ? 'learn.quiz.perfect' : 'learn.quiz.review')}
        </Text>
      </Stack>
      {results.map(({ prompt, correctText, isCorrect }, index) => (
        <Row key={index} gap="md" style={styles.result}>
          <Icon name={isCorrect ? 'check-circle' : 'close-circle'} color={isCorrect ? 'success' : 'error'} />
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong">{prompt}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(isCorrect ? 'learn.quiz.answeredCorrectly' : 'learn.quiz.answeredIncorrectly', { text: correctText })}
            </Text>
          </Stack>
        </Row>
      ))}
      <Button variant="outline" icon="restart" label={t('learn.quiz.restart')} onPress={onRestart} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.text },
  result: { alignItems: 'flex-start' },
});
