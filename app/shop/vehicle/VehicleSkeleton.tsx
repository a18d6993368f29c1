import { Columns } from '@/components/Columns';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii } from '@/constants/theme';

export function VehicleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.card} />
      <SkeletonBlock width="80%" height={28} />
      <SkeletonBlock width="50%" height={12} />
      <Columns>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={84} radius={radii.tile} />
        ))}
      </Columns>
    </Skeleton>
  );
}
