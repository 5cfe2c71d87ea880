import { StyleSheet, View } from 'react-native';

import { Badge, Text } from 'src/components/common';
import { sizes, spacing } from 'src/theme';
import { formatDecimal } from 'src/utils/decimals';
import { formatMoney } from 'src/utils/money';
import { calculateLineTotal, type PricedLine } from 'src/utils/totals';

interface ItemSummaryProps {
  title: string;
  /** The description's lines after the title. */
  details?: string;
  line: PricedLine;
  currency: string;
  errorMessage?: string;
}

/** One line of a quotation: description, pricing and line total. */
export function ItemSummary({
  title,
  details,
  line,
  currency,
  errorMessage,
}: ItemSummaryProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {details ? (
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        ) : null}
        {errorMessage ? (
          <Text role="alert" variant="caption" color="danger">
            {errorMessage}
          </Text>
        ) : (
          <View style={styles.pricing}>
            <Text variant="caption" color="tertiary">
              {formatDecimal(line.qty)} ×{' '}
              {formatMoney(line.unitPrice, currency)}
            </Text>
            {Number(line.discountPct) > 0 && (
              <Badge label={`${formatDecimal(line.discountPct)}% off`} />
            )}
          </View>
        )}
      </View>
      <Text
        variant="label"
        weight="semibold"
        align="right"
        style={styles.total}
      >
        {formatMoney(calculateLineTotal(line), currency)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  pricing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  total: { maxWidth: '55%' },
});
