import { type ReactElement, type ReactNode, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';

import type { IconAction } from 'src/components/common/controls/Button';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from 'src/components/common/controls/FloatingButton';
import { ConnectionBanner } from 'src/components/common/feedback/ConnectionBanner';
import { useBottomInset } from 'src/components/common/layout/useBottomInset';
import { useRefreshControl } from 'src/components/common/layout/useRefreshControl';
import { useToday } from 'src/hooks/clock';
import { spacing, useTheme } from 'src/theme';

import { GRID_CELL_PADDING, GridCell, RowCell } from './ListCells';
import { ListPlaceholder, type ListPlaceholderProps } from './ListPlaceholder';

const INITIAL_ROW_COUNT = 12;
const WINDOW_SIZE = 9;

interface PagedListProps<Item> extends ListPlaceholderProps<Item> {
  /** With a stable reference, a row renders again only when its item changes. */
  renderItem(item: Item): ReactElement;
  /** Adjacent rows with an equal title share a card. A grid has no sections. */
  getSectionTitle?(item: Item): string;
  layout?: 'rows' | 'grid';
  /** Search and filters, pinned above the rows. */
  toolbar?: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  floatingAction?: IconAction;
  offlineMessage?: string;
}

export function PagedList<Item extends { id: string }>({
  renderItem,
  getSectionTitle,
  layout = 'rows',
  toolbar,
  header,
  floatingAction,
  offlineMessage,
  ...placeholderProps
}: PagedListProps<Item>) {
  const { list, empty, isFiltered } = placeholderProps;
  const { items, isLoading, isOffline, errorMessage } = list;
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(list.refresh);
  // Section titles and memoized rows name days relative to today.
  const today = useToday();
  const isGrid = layout === 'grid';
  const isEmpty = !items.length && !isLoading && !errorMessage && !isFiltered;
  const hasFloatingButton = floatingAction && !(isEmpty && empty.action);
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  // Once used, the toolbar stays mounted, so clearing a search keeps its focus.
  const [wasFiltered, setWasFiltered] = useState(false);
  if (isFiltered && !wasFiltered) {
    setWasFiltered(true);
  }

  function renderCell({ item, index }: ListRenderItemInfo<Item>) {
    if (isGrid) {
      return <GridCell item={item} renderItem={renderItem} />;
    }
    const title = getSectionTitle?.(item);
    const isOutsideSection = (other: Item | undefined) =>
      !other || getSectionTitle?.(other) !== title;
    const isFirst = isOutsideSection(items[index - 1]);
    return (
      <RowCell
        item={item}
        renderItem={renderItem}
        sectionTitle={isFirst ? title : undefined}
        isFirst={isFirst}
        isLast={isOutsideSection(items[index + 1])}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <ConnectionBanner
          isOffline={isOffline}
          offlineMessage={offlineMessage}
          errorMessage={items.length > 0 ? errorMessage : null}
          onRetry={list.refresh}
        />
        {(!isEmpty || wasFiltered) && toolbar}
      </View>
      <FlatList
        key={`${layout}.${today}`}
        data={items}
        renderItem={renderCell}
        numColumns={isGrid ? 2 : 1}
        columnWrapperStyle={isGrid ? styles.gridRow : undefined}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        onEndReached={() => list.loadMore()}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListPlaceholder {...placeholderProps} />}
        ListFooterComponent={
          list.isLoadingMore ? (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.text.brand}
              style={styles.spinner}
            />
          ) : undefined
        }
      />
      {hasFloatingButton && <FloatingButton {...floatingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  content: { flexGrow: 1 },
  gridRow: { paddingHorizontal: spacing.gutter - GRID_CELL_PADDING },
  spinner: { padding: spacing.lg },
});
