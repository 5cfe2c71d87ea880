import { useMemo, useState } from 'react';

import type { DateRange } from 'src/utils/dates';

import { useToday } from './clock';

/** The controls of a list's toolbar. `null` turns a filter off. */
interface FilterValues {
  searchText: string;
  dateRange?: DateRange | null;
}

type ApiFilters<Values> = Partial<DateRange> & {
  [Name in Exclude<keyof Values, 'dateRange'>]?: NonNullable<Values[Name]>;
};

export interface ListFilterState<Values> {
  values: Values;
  setFilter<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  /** The active filters under the API's names, with a stable reference. */
  filters: ApiFilters<Values>;
  isFiltered: boolean;
  clearFilters(): void;
}

function convertToApiFilters<Values extends FilterValues>({
  dateRange,
  searchText,
  ...otherValues
}: Values): ApiFilters<Values> {
  const values = {
    ...otherValues,
    ...dateRange,
    searchText: searchText.trim(),
  };
  return Object.fromEntries(
    Object.entries(values).filter(
      ([, value]) => value !== null && value !== '',
    ),
  ) as ApiFilters<Values>;
}

export function useListFilters<Values extends FilterValues>(
  clearedValues: Values,
  initialValues?: Partial<Values>,
): ListFilterState<Values> {
  const [values, setValues] = useState({ ...clearedValues, ...initialValues });
  // The toolbar names `dateRange` relative to today.
  useToday();
  const filters = useMemo(() => convertToApiFilters<Values>(values), [values]);
  return {
    values,
    setFilter: (name, value) =>
      setValues(current => ({ ...current, [name]: value })),
    filters,
    isFiltered: Object.keys(filters).length > 0,
    clearFilters: () => setValues(clearedValues),
  };
}
