import type { WorkCategory, WorkQueuePage } from '@/api/generated/endpoints';

/** Counts the items of `category`, or of the whole queue. */
export function countItems(page: WorkQueuePage, category?: WorkCategory): number {
  return page.counts
    .filter((count) => category === undefined || count.category === category)
    .reduce((total, count) => total + count.item_count, 0);
}
