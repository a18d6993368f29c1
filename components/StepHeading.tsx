import { Stack } from './Stack';
import { Text } from './Text';

/** The question that opens a step of a wizard. */
export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="xs">
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </Stack>
  );
}
