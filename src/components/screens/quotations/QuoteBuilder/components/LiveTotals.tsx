import { type Control, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  parseTypedLine,
  parseTypedNumber,
} from 'src/components/screens/quotations/QuoteBuilder/quoteValues';
import type { QuoteValues } from 'src/components/screens/quotations/QuoteBuilder/schema';
import { TotalsTable } from 'src/components/screens/quotations/TotalsTable';
import { calculateTotals } from 'src/utils/totals';

export function LiveTotals({ control }: { control: Control<QuoteValues> }) {
  const [items, taxText, currency] = useWatch({
    control,
    name: ['items', 'taxPct', 'currency'],
  });
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const taxPct = parseTypedNumber(taxText);
  return (
    <TotalsTable
      totals={calculateTotals(items.map(parseTypedLine), taxPct)}
      taxPct={taxPct}
      currency={currency}
      isCompact={isKeyboardVisible}
    />
  );
}
