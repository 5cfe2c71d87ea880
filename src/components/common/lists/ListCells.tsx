import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, RowGroup } from 'src/components/common/display/Card';
import { SectionHeader } from 'src/components/common/display/SectionHeader';
import { createThemedStyles, radii, shadows, spacing } from 'src/theme';

interface CellProps<Item> {
  item: Item;
  renderItem(item: Item): ReactElement;
}

interface RowCellProps<Item> extends CellProps<Item> {
  /** The title of the section that this row starts. */
  sectionTitle: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/**
 * One slice of a rounded card. An inner edge extends past the clipped cell, so
 * the shadows of adjacent slices join without a seam.
 */
function CardSlice<Item>({
  item,
  renderItem,
  sectionTitle,
  isFirst,
  isLast,
}: RowCellProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      {sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
      <View
        style={[
          styles.slice,
          isFirst ? styles.roundTop : styles.openTop,
          isLast ? styles.roundBottom : styles.openBottom,
        ]}
      >
        {!isFirst && <Divider />}
        {renderItem(item)}
      </View>
    </View>
  );
}

function GridCard<Item>({ item, renderItem }: CellProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.gridCell}>
      <RowGroup style={styles.gridCard}>{renderItem(item)}</RowGroup>
    </View>
  );
}

// `memo` drops the type parameter of a generic component.
export const RowCell = memo(CardSlice) as typeof CardSlice;
export const GridCell = memo(GridCard) as typeof GridCard;

export const GRID_CELL_PADDING = spacing.md / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  slice: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  roundTop: {
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  roundBottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  openTop: { marginTop: -spacing.md, paddingTop: spacing.md },
  openBottom: { marginBottom: -spacing.md, paddingBottom: spacing.md },
  gridCell: { width: '50%', padding: GRID_CELL_PADDING },
  gridCard: { flexGrow: 1 },
}));
