import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { SelectField } from 'src/components/common';
import {
  QUOTE_LABELS,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';
import { useOrganization, useRegionalOptions } from 'src/hooks/organization';
import { useProductList } from 'src/hooks/products';
import { joinParts } from 'src/utils/text';

/** Offers the currencies in use first. Offline, it offers only those. */
export function CurrencyField({ control }: { control: Control<QuoteValues> }) {
  const currency = useWatch({ control, name: 'currency' });
  const defaultCurrency = useOrganization()?.currency ?? currency;
  const products = useProductList({ active: true }).items;
  const allCurrencies = useRegionalOptions().record?.currencies;
  const options = useMemo(() => {
    const names = new Map(allCurrencies?.map(({ code, name }) => [code, name]));
    const codes = new Set([
      defaultCurrency,
      currency,
      ...products.map(product => product.currency),
      ...names.keys(),
    ]);
    return [...codes].map(code => ({
      value: code,
      label: joinParts(code, names.get(code)),
    }));
  }, [allCurrencies, currency, defaultCurrency, products]);

  return (
    <SelectField
      isSearchable
      control={control}
      name="currency"
      label={QUOTE_LABELS.currency}
      hint="It can be changed until you add an item."
      options={options}
    />
  );
}
