import { t } from 'i18next';

import type { ContentFormat, ContentSummary } from '@/api/generated/endpoints';
import type { IconName } from '@/constants/icons';
import { joinDetails } from '@/utils/text';

export const CONTENT_FORMAT_ICONS: Record<ContentFormat, IconName> = {
  article: 'text-long',
  video: 'play-circle-outline',
  diy: 'wrench-outline',
  quiz: 'head-question-outline',
  slideshow: 'view-carousel-outline',
  infographic: 'chart-box-outline',
};

export const CONTENT_FORMATS = Object.keys(CONTENT_FORMAT_ICONS) as ContentFormat[];

function formatLength({ format, part_count, reading_minutes }: ContentSummary): string | undefined {
  if (format === 'video' || format === 'infographic') return undefined;
  return t(`learn.length.${format}`, { count: reading_minutes ?? part_count ?? 0 });
}

/** "DIY guide · 6 steps", or "Video · Touring" for a format that has no length. */
export function formatContentLabel(item: ContentSummary): string {
  const [firstTopic] = item.topics;
  return joinDetails(
    t(`learn.format.${item.format}.singular`),
    formatLength(item) ?? (firstTopic && t(`account.topic.${firstTopic}`)),
  );
}
