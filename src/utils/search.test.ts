import { matchesSearch } from './search';

it.each([
  ['cafe', 'Café Noir'],
  ['CAFÉ', 'cafe noir'],
  ['laka', 'Łąka'],
  ['strasse', 'Hauptstraße'],
  ['noir caf', 'Café Noir'],
  ['北京', '北京 Trading'],
  ['5%', '5% discount'],
])('finds %s in %s', (searchText, field) => {
  expect(matchesSearch(searchText, [field])).toBe(true);
});

it.each([
  ['A_1', 'AB1'],
  ['5%', '50'],
  ['cafe blanc', 'Café Noir'],
])('does not find %s in %s', (searchText, field) => {
  expect(matchesSearch(searchText, [field])).toBe(false);
});

it('finds words in different fields', () => {
  expect(matchesSearch('ana marine', ['Ana', 'Lindqvist Marine'])).toBe(true);
});
