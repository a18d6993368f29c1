import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { useCountdown } from '@/hooks/useCountdown';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  deadline: string;
  formatLabel: (secondsLeft: number) => string;
  onDeadline: () => unknown;
  align?: 'center';
};

/** The time left until `deadline`, for a navy panel. */
export function Countdown({ deadline, formatLabel, onDeadline, align }: Props) {
  const hasLargeText = useHasLargeText();
  const secondsLeft = useCountdown(Date.parse(deadline));
  const hasEnded = secondsLeft === 0;
  const reportDeadline = useEffectEvent(onDeadline);

  useEffect(() => {
    if (hasEnded) reportDeadline();
  }, [hasEnded]);

  return (
    <Row gap="xs">
      {!hasLargeText && <Icon name="clock-outline" size={18} color="primary" />}
      <Text variant="secondaryStrong" color="textInverse" align={align} style={styles.label}>
        {formatLabel(secondsLeft)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
