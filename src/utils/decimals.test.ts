import { formatDecimalInput, formatPriceInput, parseDecimal } from './decimals';

describe('parseDecimal', () => {
  it.each([
    ['7,25', '7.25'],
    [' 7.25 ', '7.25'],
    [',5', '0.5'],
    ['7.', '7'],
    ['007', '7'],
    ['0,125', '0.125'],
    ['1.125', '1.125'],
    ['٧٫٢٥', '7.25'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseDecimal(text, '.')).toBe(expected);
  });

  it.each(['', '.', 'abc', '1e3', 'NaN', '1,234.5', '1 000'])(
    'refuses "%s"',
    text => {
      expect(parseDecimal(text, '.')).toBeNull();
    },
  );

  it.each([
    ['1,500', '.'],
    ['1.500', ','],
  ])('refuses "%s" where the separator is "%s"', (text, separator) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });
});

it('starts a field without trailing zeros', () => {
  expect(formatDecimalInput('20.000')).toBe('20');
});

it('starts a price field with 2 decimals', () => {
  expect(formatPriceInput('1200.5')).toBe('1200.50');
});
