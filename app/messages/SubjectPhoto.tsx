import type { ThreadDetail } from '@/api/generated/endpoints';
import { MediaImage } from '@/components/MediaImage';
import { radii } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Omitted with large text, when the title beside it needs the width. */
export function SubjectPhoto({ thread, size }: { thread: ThreadDetail; size: number }) {
  if (useHasLargeText()) return null;
  return (
    <MediaImage
      mediaKey={thread.photo_key}
      isPrivate={thread.subject_type === 'offer'}
      fallbackIcon="motorbike"
      style={{ width: size, height: size, borderRadius: radii.tile }}
    />
  );
}
