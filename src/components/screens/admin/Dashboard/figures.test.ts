import { formatFirstNames, getEntryChange, getWinRate } from './figures';

it.each([
  [112, 100, '▲ 12%'],
  [0, 40, '▼ 100%'],
  [40, 40, 'No change'],
  [1001, 1000, '▲ <1%'],
  [5, 0, undefined],
])(
  'labels %d entries after %d as %s',
  (entryCount, previousEntryCount, expectedLabel) => {
    expect(getEntryChange({ entryCount, previousEntryCount })?.label).toBe(
      expectedLabel,
    );
  },
);

it('computes the win rate over closed quotations', () => {
  expect(getWinRate({ acceptedCount: 2, lostCount: 1 })).toEqual({
    value: '67%',
    caption: '2 of 3 closed',
  });
});

it('has no win rate before a quotation closes', () => {
  expect(getWinRate({ acceptedCount: 0, lostCount: 0 }).value).toBe('–');
});

it('names two members and counts the others', () => {
  const members = ['Ana Ruiz', 'Bo Li', 'Cy Fox', 'Di Ray'].map(name => ({
    name,
  }));

  expect(formatFirstNames(members)).toBe('Ana, Bo +2');
});
