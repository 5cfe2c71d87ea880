import { StyleSheet, View } from 'react-native';

import { Text } from 'src/components/common';
import { spacing } from 'src/theme';
import { formatDecimal } from 'src/utils/decimals';
import { formatMoney } from 'src/utils/money';
import type { Totals } from 'src/utils/totals';

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

function AmountRow({ label, amount, isTotal }: AmountRowProps) {
  const color = isTotal ? 'primary' : 'secondary';
  const weight = isTotal ? 'semibold' : 'regular';
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.row}>
      <Text color={color} weight={weight}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'bodySmall'}
        weight={weight}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {amount}
      </Text>
    </View>
  );
}

interface TotalsTableProps {
  totals: Totals;
  taxPct: string;
  currency: string;
  /** Leaves out the subtotal and the tax. */
  isCompact?: boolean;
}

export function TotalsTable({
  totals,
  taxPct,
  currency,
  isCompact,
}: TotalsTableProps) {
  return (
    <View style={styles.table}>
      {!isCompact && (
        <>
          <AmountRow
            label="Subtotal"
            amount={formatMoney(totals.subtotal, currency)}
          />
          <AmountRow
            label={`Tax ${formatDecimal(taxPct)}%`}
            amount={formatMoney(totals.taxAmount, currency)}
          />
        </>
      )}
      <AmountRow
        isTotal
        label="Total"
        amount={formatMoney(totals.total, currency)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  amount: { flexShrink: 1 },
});
