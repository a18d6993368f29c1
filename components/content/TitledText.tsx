import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

import { Prose } from './Prose';

/** A heading over a passage. Renders nothing when `text` is empty. */
export function TitledText({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Stack gap="sm">
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      <Prose selectable>{text}</Prose>
    </Stack>
  );
}
