import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  type EmptyStateProps,
} from 'src/components/common/feedback/EmptyState';
import { LoadError } from 'src/components/common/feedback/LoadError';
import { SkeletonRows } from 'src/components/common/feedback/Skeleton';
import { spacing } from 'src/theme';
import type { ListState } from 'src/utils/listState';

export interface ListPlaceholderProps<Item> {
  list: ListState<Item>;
  /** Shown when the list has no items and no filter. */
  empty: EmptyStateProps;
  isFiltered?: boolean;
  onClearFilters?(): void;
}

/** What a list without rows shows: loading, error, no match, offline or empty. */
export function ListPlaceholder<Item>({
  list,
  empty,
  isFiltered,
  onClearFilters,
}: ListPlaceholderProps<Item>) {
  if (list.isLoading) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows />
      </View>
    );
  }
  if (list.errorMessage) {
    return <LoadError message={list.errorMessage} onRetry={list.refresh} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matches"
        message="Try other words, or clear the search and filters."
        action={
          onClearFilters && { label: 'Clear filters', onPress: onClearFilters }
        }
      />
    );
  }
  if (list.isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Nothing saved on this phone"
        message="This list updates as soon as you're connected."
        action={empty.action}
      />
    );
  }
  return <EmptyState {...empty} />;
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
