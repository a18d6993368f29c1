import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const row = (
    <Row gap="md">
      <IconCircle icon={icon} tone={tone} />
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
