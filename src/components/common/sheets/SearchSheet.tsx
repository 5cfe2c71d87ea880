import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchField } from 'src/components/common/controls/SearchField';
import { Divider } from 'src/components/common/display/Card';
import {
  ListPlaceholder,
  type ListPlaceholderProps,
} from 'src/components/common/lists/ListPlaceholder';
import { spacing } from 'src/theme';

import { Sheet, type SheetControlProps } from './Sheet';

const INITIAL_ROW_COUNT = 12;
const WINDOW_SIZE = 7;

interface SearchSheetProps<Item>
  extends SheetControlProps,
    Pick<ListPlaceholderProps<Item>, 'list' | 'empty'> {
  title: string;
  searchPlaceholder: string;
  searchText: string;
  onSearch(searchText: string): void;
  renderItem(item: Item): ReactElement;
  /** A row that stays between the search field and the results. */
  pinnedRow?: ReactNode;
  footer?: ReactNode;
}

/** A tall sheet for choosing from a long list. The caller filters `list`. */
export function SearchSheet<Item extends { id: string }>({
  list,
  empty,
  searchPlaceholder,
  searchText,
  onSearch,
  renderItem,
  pinnedRow,
  ...sheetProps
}: SearchSheetProps<Item>) {
  // A constant height keeps the search field still while the results change.
  const { height } = useWindowDimensions();
  return (
    <Sheet {...sheetProps} layout="fixed">
      <View style={[styles.body, { height }]}>
        <View style={styles.search}>
          <SearchField
            placeholder={searchPlaceholder}
            value={searchText}
            onChange={onSearch}
          />
        </View>
        {pinnedRow}
        {pinnedRow ? <Divider /> : null}
        <FlatList
          key={searchText}
          data={list.items}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <ListPlaceholder
              list={list}
              empty={empty}
              isFiltered={searchText.trim() !== ''}
              onClearFilters={() => onSearch('')}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { flexGrow: 1 },
});
