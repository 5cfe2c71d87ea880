import { countCharacters, formatCount, getInitials, joinParts } from './text';

describe('getInitials', () => {
  it.each([
    ['Priya Nair', 'PN'],
    ['  ana maria  lindqvist ', 'AL'],
    ['Cher', 'C'],
    ['𠮷田 太郎', '𠮷太'],
    ['', ''],
  ])('turns %j into %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 entries'],
    [1, '1 entry'],
    [2, '2 entries'],
  ])('makes the noun agree with %d', (count, expected) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expected);
  });
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a😀')).toBe(2);
});

it('omits empty parts when joining', () => {
  expect(joinParts('Ana', '', null, false, 'North')).toBe('Ana · North');
});
