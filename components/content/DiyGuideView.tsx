import { formatDuration } from 'date-fns/formatDuration';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DiyBody, DiyStep } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row, Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { LabeledProgress } from './LabeledProgress';
import { Prose } from './Prose';
import { TextList } from './TextList';
import { ZoomableImage } from './ZoomableImage';

export function DiyGuideView({ guide }: { guide: DiyBody }) {
  const { t } = useTranslation();
  const { duration_minutes: minutes, difficulty, tools, safety_note: safetyNote, steps } = guide;
  return (
    <Stack gap="lg">
      <Row isWrapping>
        {minutes !== null && (
          <StatusChip
            tone="neutral"
            icon="clock-outline"
            label={formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 })}
          />
        )}
        <StatusChip tone="neutral" icon="wrench-outline" label={t(`learn.diy.difficulty.${difficulty}`)} />
      </Row>
      {safetyNote !== '' && <Notice tone="primary" message={safetyNote} />}
      {tools.length > 0 && (
        <Stack gap="sm">
          <Text variant="sectionTitle" role="heading">
            {t('learn.diy.tools')}
          </Text>
          <TextList items={tools} />
        </Stack>
      )}
      {steps.length > 0 && <StepChecklist steps={steps} />}
    </Stack>
  );
}

function StepChecklist({ steps }: { steps: DiyStep[] }) {
  const { t } = useTranslation();
  const [doneIndexes, setDoneIndexes] = useState<number[]>([]);

  function toggleStep(index: number) {
    void impactAsync(ImpactFeedbackStyle.Light);
    setDoneIndexes(
      doneIndexes.includes(index) ? doneIndexes.filter((doneIndex) => doneIndex !== index) : [...doneIndexes, index],
    );
  }

  return (
    <Stack>
      <Text variant="sectionTitle" role="heading">
        {t('learn.diy.steps')}
      </Text>
      <LabeledProgress
        label={t('learn.diy.progress', { doneCount: doneIndexes.length, total: steps.length })}
        progress={doneIndexes.length / steps.length}
      />
      {steps.map((step, index) => {
        const isDone = doneIndexes.includes(index);
        const title = t('learn.diy.stepTitle', { position: index + 1, title: step.title });
        return (
          <Stack key={index} gap="xs" style={[styles.step, isDone && styles.doneStep]}>
            <Touchable role="checkbox" aria-checked={isDone} aria-label={title} onPress={() => toggleStep(index)}>
              <Row style={styles.stepHeader}>
                <Text variant="cardTitle" style={styles.stepTitle}>
                  {title}
                </Text>
                <Icon
                  name={isDone ? 'check-circle' : 'circle-outline'}
                  size={28}
                  color={isDone ? 'success' : 'outline'}
                />
              </Row>
            </Touchable>
            <Stack>
              <Prose>{step.text}</Prose>
              {step.image_key ? <ZoomableImage imageKey={step.image_key} label={step.title} /> : null}
            </Stack>
          </Stack>
        );
      })}
      {doneIndexes.length === steps.length && <Notice tone="success" message={t('learn.diy.finished')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: {
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  doneStep: { borderColor: colors.successContainer, backgroundColor: colors.successContainer },
  stepHeader: { minHeight: sizes.touchTarget },
  stepTitle: { flex: 1 },
});
