import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, SectionHeader } from 'src/components/common';
import { ItemSummary } from 'src/components/screens/quotations/ItemSummary';
import { getItemTitle } from 'src/components/screens/quotations/quotationLabels';
import { TotalsTable } from 'src/components/screens/quotations/TotalsTable';
import type { Quotation } from 'src/networking/quotations';
import { spacing } from 'src/theme';

function getItemDetails(description: string): string {
  return description.trim().split('\n').slice(1).join('\n').trim();
}

export function ItemsCard({ quotation }: { quotation: Quotation }) {
  const { items, currency, taxPct } = quotation;
  return (
    <>
      <SectionHeader title={`Items · ${items.length}`} />
      <RowGroup>
        {items.length === 0 && (
          <ListRow title="No items yet" titleColor="tertiary" />
        )}
        {items.map((item, index) => (
          <ItemSummary
            key={index}
            title={getItemTitle(item.description)}
            details={getItemDetails(item.description)}
            line={item}
            currency={currency}
          />
        ))}
        <View style={styles.totals}>
          <TotalsTable totals={quotation} taxPct={taxPct} currency={currency} />
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
