const numberFormat = new Intl.NumberFormat();

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Counts code points, as the server does for its length limits. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function pluralizeNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** Returns `count` with its noun: "1 entry", "1,200 entries". */
export function formatCount(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Joins the parts that are not empty with a middle dot. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
