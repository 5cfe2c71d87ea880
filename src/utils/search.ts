/** Letters that NFKD does not decompose. The server has the same table. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

/** Removes case and accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßłøđæœıς]/g, letter => LETTER_FOLDS[letter] ?? letter);
}

/** True when every word of `searchText` is a substring of one of `fields`. */
export function matchesSearch(
  searchText: string | null | undefined,
  fields: readonly string[],
): boolean {
  if (!searchText) {
    return true;
  }
  const searchableText = normalizeSearchText(fields.join(' '));
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}
