import { View } from 'react-native';

import { IconCircle, ListRow, RowGroup, Text } from 'src/components/common';
import { createThemedStyles, spacing } from 'src/theme';
import { formatPriceInput } from 'src/utils/decimals';

const EXAMPLE_ROWS = [
  ['Name', 'SKU', 'Price'],
  ['Water filter', 'WF-10', formatPriceInput('24.5')],
  ['Installation', 'SV-01', formatPriceInput('350')],
] as const;

const RULES = [
  {
    icon: 'swap-horizontal',
    tone: 'info',
    title: 'Matched by SKU',
    text: 'A known SKU updates its product, and a new one adds it. Nothing is deleted.',
  },
  {
    icon: 'table-column-plus-after',
    tone: 'violet',
    title: 'Columns in any order',
    text: 'Currency and Active are optional. Other columns are ignored.',
  },
  {
    icon: 'eye-check-outline',
    tone: 'brand',
    title: 'You check it first',
    text: 'Nothing changes until you confirm the preview.',
  },
] as const;

export function FormatGuide() {
  const styles = useStyles();
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          Bring in your spreadsheet
        </Text>
        <Text color="secondary">CSV or XLSX, up to 5 MB and 10,000 rows.</Text>
      </View>
      <RowGroup>
        {EXAMPLE_ROWS.map(([name, sku, price], index) => {
          const weight = index === 0 ? 'semibold' : 'regular';
          return (
            <View
              key={sku}
              style={[styles.row, index === 0 && styles.titleRow]}
            >
              <Text weight={weight} style={styles.wideCell}>
                {name}
              </Text>
              <Text weight={weight} style={styles.cell}>
                {sku}
              </Text>
              <Text weight={weight} align="right" style={styles.cell}>
                {price}
              </Text>
            </View>
          );
        })}
      </RowGroup>
      <RowGroup>
        {RULES.map(({ icon, tone, title, text }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={text}
            subtitleLineCount={5}
            leading={<IconCircle icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { backgroundColor: colors.tint.brand },
  wideCell: { flex: 3 },
  cell: { flex: 2 },
}));
