import { useNavigation } from '@react-navigation/native';

import { IconCircle, ListRow } from 'src/components/common';
import { SyncBadge } from 'src/components/screens/shared/SyncStatus';
import { useEntryWrite } from 'src/hooks/entries';
import type { Entry } from 'src/networking/entries';
import { formatDay, formatTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

import { ENTRY_TYPES } from './entryTypes';

interface EntryRowProps {
  entry: Entry;
  showsOwner?: boolean;
  /** For a row outside a section that names its day. */
  showsDay?: boolean;
}

export function EntryRow({ entry, showsOwner, showsDay }: EntryRowProps) {
  const navigation = useNavigation();
  const write = useEntryWrite(entry.id);
  const { label, icon, tone } = ENTRY_TYPES[entry.type];
  const formatOccurredAt = showsDay ? formatDay : formatTime;
  const summary = entry.notes.replace(/\s+/g, ' ') || label;
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={joinParts(entry.contactName, entry.company)}
      subtitle={showsOwner ? joinParts(entry.ownerName, summary) : summary}
      timestamp={write ? undefined : formatOccurredAt(entry.occurredAt)}
      trailing={write && <SyncBadge write={write} />}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}

export function getEntrySectionTitle(entry: Entry): string {
  return formatDay(entry.occurredAt);
}
