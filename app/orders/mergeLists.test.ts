import { mergeLists } from './mergeLists';

function buildItems(...days: number[]) {
  return days.map((day) => ({ created_at: `2027-01-0${day}T12:00:00Z` }));
}

test('merges complete lists, newest first', () => {
  const items = mergeLists([
    { items: buildItems(5, 2), hasNextPage: false },
    { items: buildItems(7, 3, 1), hasNextPage: false },
  ]);

  expect(items).toEqual(buildItems(7, 5, 3, 2, 1));
});

test('leaves out items that an unloaded page could precede', () => {
  const items = mergeLists([
    { items: buildItems(6, 4), hasNextPage: true },
    { items: buildItems(7, 5, 1), hasNextPage: false },
  ]);

  expect(items).toEqual(buildItems(7, 6, 5, 4));
});
