import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii } from '@/constants/theme';

/** The loading state of an event or a place: its photo, title, facts and map. */
export function GuideSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} radius={radii.card} />
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock width="75%" height={28} />
      <SkeletonBlock height={130} radius={radii.card} />
      <SkeletonBlock height={240} radius={radii.card} />
    </Skeleton>
  );
}
