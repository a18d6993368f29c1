import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { QuizAnswer, QuizQuestion } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

import { LabeledProgress } from './LabeledProgress';
import { QuizAnswerButton } from './QuizAnswerButton';
import { QuizScore } from './QuizScore';

type Props = {
  questions: QuizQuestion[];
  /** Called when another question or the score replaces what is shown. */
  onPageChange: () => void;
};

export function QuizView({ questions, onPageChange }: Props) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
  const question = questions.at(questionIndex);
  const chosenIndex = chosenIndexes.at(questionIndex);

  function chooseAnswer(answer: QuizAnswer, answerIndex: number) {
    setChosenIndexes([...chosenIndexes, answerIndex]);
    const verdict = t(answer.is_correct ? 'learn.quiz.correct' : 'learn.quiz.incorrect');
    AccessibilityInfo.announceForAccessibility(`${verdict}. ${answer.feedback}`);
  }

  function showQuestion(index: number) {
    setQuestionIndex(index);
    onPageChange();
  }

  function restartQuiz() {
    showQuestion(0);
    setChosenIndexes([]);
  }

  if (questions.length === 0) return null;
  if (!question) return <QuizScore questions={questions} chosenIndexes={chosenIndexes} onRestart={restartQuiz} />;
  return (
    <Stack gap="lg">
      <LabeledProgress
        label={t('learn.quiz.position', { position: questionIndex + 1, total: questions.length })}
        progress={chosenIndexes.length / questions.length}
      />
      <Text variant="sectionTitle" role="heading">
        {question.prompt}
      </Text>
      <Stack gap="sm">
        {question.answers.map((answer, answerIndex) => (
          <QuizAnswerButton
            key={answerIndex}
            answer={answer}
            isChosen={answerIndex === chosenIndex}
            isRevealed={chosenIndex !== undefined}
            onPress={() => chooseAnswer(answer, answerIndex)}
          />
        ))}
      </Stack>
      {chosenIndex !== undefined && (
        <Button
          label={t(questionIndex === questions.length - 1 ? 'learn.quiz.finish' : 'learn.quiz.next')}
          onPress={() => showQuestion(questionIndex + 1)}
        />
      )}
    </Stack>
  );
}
