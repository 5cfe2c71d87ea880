import type { Entry } from 'src/networking/entries';
import type { Feedback } from 'src/networking/feedback';
import type { Quotation } from 'src/networking/quotations';
import { getListedAt } from 'src/offline/resources/quotations';
import { compareNewestFirst } from 'src/utils/filters';
import type { ListState } from 'src/utils/listState';

export type TimelineItem = { id: string; at: string } & (
  | { entry: Entry }
  | { quotation: Quotation }
  | { feedback: Feedback }
);

export function convertEntry(entry: Entry): TimelineItem {
  return { id: `entry.${entry.id}`, at: entry.occurredAt, entry };
}

export function convertQuotation(quotation: Quotation): TimelineItem {
  const at = getListedAt(quotation);
  return { id: `quotation.${quotation.id}`, at, quotation };
}

export function convertFeedback(feedback: Feedback): TimelineItem {
  return { id: `feedback.${feedback.id}`, at: feedback.createdAt, feedback };
}

/**
 * Merges lists that are each newest first. It ends where the first unloaded
 * page begins, so that the result has no gap and a later page only appends.
 */
export function mergeLists<Item extends { at: string }>(
  lists: readonly ListState<Item>[],
): ListState<Item> {
  const endTimes = lists
    .filter(list => list.hasMore)
    .flatMap(list => list.items.slice(-1))
    .map(item => Date.parse(item.at));
  const endTime = Math.max(...endTimes);
  const items = lists
    .flatMap(list => list.items)
    .filter(item => Date.parse(item.at) >= endTime)
    .sort((first, second) => compareNewestFirst(first.at, second.at));
  return {
    items,
    isLoading: items.length === 0 && lists.some(list => list.isLoading),
    errorMessage: lists.find(list => list.errorMessage)?.errorMessage ?? null,
    isOffline: lists.some(list => list.isOffline),
    hasMore: lists.some(list => list.hasMore),
    isLoadingMore: lists.some(list => list.isLoadingMore),
    loadMore: () => lists.forEach(list => list.loadMore()),
    async refresh() {
      await Promise.all(lists.map(list => list.refresh()));
    },
  };
}
