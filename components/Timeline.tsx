import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

const MARKER_SIZE = 32;

const MARKERS = {
  done: { fill: 'success', content: 'textInverse' },
  current: { fill: 'primary', content: 'text' },
  upcoming: { fill: 'background', content: 'textSecondary' },
  ended: { fill: 'text', content: 'textInverse' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type TimelineStep = {
  key: string;
  icon: IconName;
  title: string;
  description?: string;
  /** `ended` is a last step that cut the process short, such as a cancellation. */
  state: keyof typeof MARKERS;
};

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineRow key={step.key} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { icon, title, description, state } = step;
  const { fill, content } = MARKERS[state];
  const label = [title, t(`orders.stepState.${state}`), description].filter(Boolean).join(', ');

  return (
    <View role="listitem" accessible aria-label={label} style={styles.row}>
      <View style={[styles.track, hasLargeText && styles.largeTextTrack]}>
        <View style={[styles.marker, { backgroundColor: colors[fill] }, state === 'current' && styles.currentMarker]}>
          <Icon name={state === 'done' ? 'check' : icon} size={18} color={content} />
        </View>
        {!isLast && <View style={[styles.line, state === 'done' && styles.doneLine]} />}
      </View>
      <View style={[styles.text, !isLast && styles.textAboveNextStep]}>
        <Text variant="cardTitle">{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  // Centres the marker on the taller first line of the title.
  largeTextTrack: { top: spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentMarker: { boxShadow: `0 0 0 4px ${colors.primaryContainer}` },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.divider },
  doneLine: { backgroundColor: colors.success },
  text: { flex: 1, paddingTop: spacing.xs },
  textAboveNextStep: { minHeight: MARKER_SIZE + spacing.xl, paddingBottom: spacing.md },
});
