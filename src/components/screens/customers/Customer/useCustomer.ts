import { useMemo } from 'react';

import { useEntryList } from 'src/hooks/entries';
import { useFeedbackList } from 'src/hooks/feedback';
import { useQuotationList } from 'src/hooks/quotations';
import type { Entry } from 'src/networking/entries';
import { hasCompleteEmail } from 'src/offline/customerSuggestions';
import type { ListState } from 'src/utils/listState';

import {
  convertEntry,
  convertFeedback,
  convertQuotation,
  mergeLists,
  type TimelineItem,
} from './timeline';

interface Customer {
  timeline: ListState<TimelineItem>;
  latestEntry: Entry | undefined;
  email: string | undefined;
}

function useTimelineItems<Item>(
  list: ListState<Item>,
  convertItem: (item: Item) => TimelineItem,
): ListState<TimelineItem> {
  const items = useMemo(
    () => list.items.map(convertItem),
    [list.items, convertItem],
  );
  return { ...list, items };
}

/** Reads the three ordinary lists, which are live and work offline. */
export function useCustomer(name: string): Customer {
  const filters = useMemo(() => ({ customer: name }), [name]);
  const entries = useEntryList(filters);
  const quotations = useQuotationList(filters);
  const feedback = useFeedbackList(filters);
  return {
    timeline: mergeLists([
      useTimelineItems(entries, convertEntry),
      useTimelineItems(quotations, convertQuotation),
      useTimelineItems(feedback, convertFeedback),
    ]),
    latestEntry: entries.items[0],
    email: quotations.items.find(hasCompleteEmail)?.customerEmail,
  };
}
