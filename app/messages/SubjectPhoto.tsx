import type { ThreadDetail } from '@/api/generated/endpoints';
import { MediaImage } from '@/components/MediaImage';
import { radii } from '@/constants/theme';

export function SubjectPhoto({ thread, size }: { thread: ThreadDetail; size: number }) {
  return (
    <MediaImage
      mediaKey={thread.photo_key}
      isPrivate={thread.subject_type === 'offer'}
      fallbackIcon="motorbike"
      style={{ width: size, height: size, borderRadius: radii.tile }}
    />
  );
}
