import { useMemo } from 'react';

import { useEntryList } from 'src/hooks/entries';
import { useCurrentUser } from 'src/hooks/services';
import type { ListState } from 'src/utils/listState';

import { type FollowUp, sortFollowUps } from './followUpStatus';

/** The user's open follow-ups, earliest first. */
export function useFollowUps(): ListState<FollowUp> {
  const ownerId = useCurrentUser().id;
  const list = useEntryList(
    useMemo(() => ({ ownerId, followUp: 'open' as const }), [ownerId]),
    { mode: 'complete' },
  );
  const items = useMemo(() => sortFollowUps(list.items), [list.items]);
  return { ...list, items };
}
