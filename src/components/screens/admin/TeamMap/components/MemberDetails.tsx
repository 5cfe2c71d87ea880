import { useMemo } from 'react';
import { View } from 'react-native';

import {
  ConnectionBanner,
  IconCircle,
  ListRow,
  SectionHeader,
  SkeletonRows,
} from 'src/components/common';
import type { LocatedMember } from 'src/components/screens/admin/TeamMap/memberLocations';
import { EntryRow } from 'src/components/screens/entries/EntryRow';
import { useEntryList } from 'src/hooks/entries';
import { createThemedStyles, radii, spacing } from 'src/theme';

import { LocatedMemberRow } from './LocatedMemberRow';

function LatestEntry({ ownerId }: { ownerId: string }) {
  const filters = useMemo(() => ({ ownerId }), [ownerId]);
  const { items, isLoading, isOffline, errorMessage, refresh } =
    useEntryList(filters);
  if (items[0]) {
    return <EntryRow entry={items[0]} showsDay />;
  }
  if (isLoading) {
    return <SkeletonRows rowCount={1} />;
  }
  if (errorMessage) {
    return <ConnectionBanner errorMessage={errorMessage} onRetry={refresh} />;
  }
  return (
    <ListRow
      leading={
        <IconCircle
          icon={isOffline ? 'wifi-off' : 'notebook-outline'}
          tone="neutral"
        />
      }
      title={isOffline ? 'Connect to see it' : 'No entries yet'}
      titleColor="secondary"
    />
  );
}

interface MemberDetailsProps {
  member: LocatedMember;
  now: Date;
}

export function MemberDetails({ member, now }: MemberDetailsProps) {
  const styles = useStyles();
  return (
    <>
      <LocatedMemberRow member={member} now={now} />
      <View style={styles.section}>
        <SectionHeader title="Latest entry" />
        <View style={styles.entry}>
          <LatestEntry ownerId={member.id} />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  entry: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
}));
