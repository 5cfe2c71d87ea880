import { createStaticList } from 'src/utils/staticList';

import { mergeLists } from './timeline';

function buildList(days, overrides = {}) {
  const items = days.map(day => ({ day, at: `2027-01-0${day}T09:00:00Z` }));
  return { ...createStaticList(items), ...overrides };
}

function listDays(lists) {
  return mergeLists(lists).items.map(item => item.day);
}

it('interleaves the lists, newest first', () => {
  expect(listDays([buildList([5, 1]), buildList([4, 2])])).toEqual([
    5, 4, 2, 1,
  ]);
});

it('withholds items that an unloaded page may precede', () => {
  const lists = [buildList([5, 3], { hasMore: true }), buildList([4, 2])];

  expect(listDays(lists)).toEqual([5, 4, 3]);
});

it('reports the error of any list and keeps the other items', () => {
  const lists = [buildList([5]), buildList([], { errorMessage: 'Failed' })];

  expect(mergeLists(lists)).toMatchObject({
    items: [{ day: 5 }],
    errorMessage: 'Failed',
  });
});
