/** An absent `filterValue` matches everything. */
export function matchesValue<Value>(
  filterValue: Value | null | undefined,
  value: Value,
): boolean {
  return filterValue == null || filterValue === value;
}

/** `startAt` is inclusive and `endAt` exclusive, as in the API. */
export function matchesPeriod(
  { startAt, endAt }: { startAt?: string | null; endAt?: string | null },
  instant: string,
): boolean {
  const time = Date.parse(instant);
  return (
    (!startAt || time >= Date.parse(startAt)) &&
    (!endAt || time < Date.parse(endAt))
  );
}

export function compareNewestFirst(first: string, second: string): number {
  return Date.parse(second) - Date.parse(first);
}
