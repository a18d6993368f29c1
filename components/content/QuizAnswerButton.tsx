import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuizAnswer } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

const APPEARANCES = {
  unmarked: { icon: 'circle-outline', foreground: 'textSecondary', border: 'divider', fill: 'surface' },
  correct: { icon: 'check-circle', foreground: 'success', border: 'success', fill: 'successContainer' },
  incorrect: { icon: 'close-circle', foreground: 'error', border: 'error', fill: 'errorContainer' },
} as const;

type Props = { answer: QuizAnswer; isChosen: boolean; isRevealed: boolean; onPress: () => void };

/** Once revealed, the chosen answer shows its feedback and the correct answer is marked. */
export function QuizAnswerButton({ answer, isChosen, isRevealed, onPress }: Props) {
  const { t } = useTranslation();
  const verdict = answer.is_correct ? 'correct' : 'incorrect';
  const isMarked = isChosen || (isRevealed && answer.is_correct);
  const { icon, foreground, border, fill } = APPEARANCES[isMarked ? verdict : 'unmarked'];
  return (
    <Touchable disabled={isRevealed} onPress={onPress}>
      <Row gap="md" style={[styles.answer, { borderColor: colors[border], backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={foreground} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle">{answer.text}</Text>
          {isMarked && (
            <Text variant="secondaryStrong" color={foreground}>
              {t(isChosen ? `learn.quiz.${verdict}` : 'learn.quiz.correctAnswer')}
            </Text>
          )}
          {isChosen && answer.feedback !== '' && <Text>{answer.feedback}</Text>}
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-start', padding: spacing.lg, borderRadius: radii.card, borderWidth: 1.5 },
});
