import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';

/** The loading state of a form: a label and an input for each field. */
export function FormSkeleton({ fieldCount = 5 }: { fieldCount?: number }) {
  return (
    <Skeleton>
      <Stack gap="xl">
        {Array.from({ length: fieldCount }, (_, index) => (
          <Stack key={index} gap="sm">
            <SkeletonBlock width="30%" height={12} />
            <SkeletonBlock height={40} />
          </Stack>
        ))}
      </Stack>
    </Skeleton>
  );
}
