import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SMALL_ICON_SIZE = 36;

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Content at the end of the row, such as an Edit button or a status chip. */
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void;
};

export function InfoRow({ icon, title, description, tone, trailing, onPress }: Props) {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const row = (
    <Row gap="md">
      {/* The icon is decorative, and large text needs its width. */}
      {!hasLargeText && <IconCircle icon={icon} tone={tone} size={isNarrow ? SMALL_ICON_SIZE : undefined} />}
      <Stack gap="none" isFlexible>
        <Text variant="cardTitle">{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}
