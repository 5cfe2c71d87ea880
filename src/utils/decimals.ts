import Big from 'big.js';

import { formatNumber } from './text';

const LOCALE_SEPARATOR = formatNumber(0.5).includes(',') ? ',' : '.';

/** Code points of the Arabic, Persian and Devanagari keypads' zeros. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

function convertToAscii(text: string): string {
  return text.replace(/[^ -~]/g, character => {
    const digit = ZERO_CODE_POINTS.map(
      zero => character.charCodeAt(0) - zero,
    ).find(offset => offset >= 0 && offset <= 9);
    return character === '\u066b' ? '.' : String(digit ?? character);
  });
}

/**
 * Returns the decimal string that `text` spells with a point or a comma, or
 * `null`. Where `localeSeparator` is a point, `1,500` may mean 1500 and is
 * therefore refused; likewise `1.500` where it is a comma.
 */
export function parseDecimal(
  text: string,
  localeSeparator = LOCALE_SEPARATOR,
): string | null {
  const digits = convertToAscii(text.trim());
  const isDecimal = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits);
  const isAmbiguous =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && !digits.includes(localeSeparator);
  return isDecimal && !isAmbiguous
    ? new Big(digits.replace(',', '.')).toFixed()
    : null;
}

/** Formats a quantity or a percentage for display: "1,500.5". */
export function formatDecimal(value: string): string {
  return formatNumber(Number(value));
}

/** Returns the text with which a field for `value` starts: "1500.5". */
export function formatDecimalInput(value: string): string {
  return new Big(value).toFixed().replace('.', LOCALE_SEPARATOR);
}

/** Like `formatDecimalInput`, with 2 decimals: "1500.50". */
export function formatPriceInput(value: string): string {
  return new Big(value).toFixed(2).replace('.', LOCALE_SEPARATOR);
}
