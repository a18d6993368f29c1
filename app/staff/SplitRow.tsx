import type { ReactNode } from 'react';

import { Row, Stack } from '@/components/Stack';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Puts `trailing` beside the lines of text in `children`, or under them with large text. */
export function SplitRow({ trailing, children }: { trailing: ReactNode; children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Stack : Row;
  return (
    <Container gap="sm" accessible>
      <Stack gap="none" isFlexible={!hasLargeText}>
        {children}
      </Stack>
      <Row>{trailing}</Row>
    </Container>
  );
}
