type DatedItem = { created_at: string };

/** The loaded part of a paged list, newest first. */
type LoadedList<Item> = { items: Item[]; hasNextPage: boolean };

function getCreationTime(item: DatedItem): number {
  return Date.parse(item.created_at);
}

/** Merges lists, newest first. It stops at the first item that an unloaded page could precede, so no row moves later. */
export function mergeLists<Item extends DatedItem>(lists: LoadedList<Item>[]): Item[] {
  const lastLoadedItems = lists.filter((list) => list.hasNextPage).flatMap((list) => list.items.slice(-1));
  const cutoffTime = Math.max(...lastLoadedItems.map(getCreationTime));
  return lists
    .flatMap((list) => list.items)
    .filter((item) => getCreationTime(item) >= cutoffTime)
    .sort((first, second) => getCreationTime(second) - getCreationTime(first));
}
