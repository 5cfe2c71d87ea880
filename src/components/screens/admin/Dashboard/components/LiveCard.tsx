import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  HeroCard,
  Icon,
  ListRow,
  Text,
  Touchable,
} from 'src/components/common';
import { formatFirstNames } from 'src/components/screens/admin/Dashboard/figures';
import type { Dashboard } from 'src/networking/dashboard';
import { createThemedStyles, sizes, spacing } from 'src/theme';
import { getRecentDayRange } from 'src/utils/dates';
import { formatNumber } from 'src/utils/text';

import { MemberSheet, type NamedMember } from './MemberSheet';

const SHEET_TITLE = 'Nothing logged today';

interface CounterProps {
  label: string;
  /** Absent until the figures have loaded. */
  value?: string;
  onPress(): void;
}

function Counter({ label, value, onPress }: CounterProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? 'not loaded'}`}
      disabled={!value}
      onPress={onPress}
      style={styles.counter}
    >
      <Text variant="title" color="onHero">
        {value ?? '–'}
      </Text>
      <Text aria-hidden variant="caption" color="onHeroMuted">
        {label}
      </Text>
    </Touchable>
  );
}

interface LiveCardProps {
  today?: Dashboard['today'];
  isLive: boolean;
}

export function LiveCard({ today, isLive }: LiveCardProps) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const members = today?.membersWithoutEntries ?? [];

  function renderMember({ id, name }: NamedMember) {
    return (
      <ListRow
        leading={<Avatar name={name} tone="neutral" />}
        title={name}
        accessibilityLabel={name}
        hasChevron
        onPress={() => {
          setIsSheetOpen(false);
          navigate('EntriesReview', { ownerId: id });
        }}
      />
    );
  }

  return (
    <HeroCard overline={isLive ? '● Live · Today' : 'Today'}>
      <View style={styles.counters}>
        <Counter
          label="Entries"
          value={today && formatNumber(today.entryCount)}
          onPress={() =>
            navigate('EntriesReview', { dateRange: getRecentDayRange(1) })
          }
        />
        <Counter
          label="Quotes sent"
          value={today && formatNumber(today.quotationCount)}
          onPress={() =>
            navigate('QuotesReview', {
              status: 'sent',
              dateRange: getRecentDayRange(1),
            })
          }
        />
        <Counter
          label="Members"
          value={
            today &&
            `${today.activeMemberCount - members.length}/${
              today.activeMemberCount
            }`
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {members.length > 0 && (
        <Touchable
          aria-label={`${SHEET_TITLE}: ${formatFirstNames(members)}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.footer}
        >
          <Text
            variant="caption"
            color="onHeroMuted"
            numberOfLines={2}
            style={styles.names}
          >
            Nothing logged:{' '}
            <Text variant="caption" weight="medium" color="onHero">
              {formatFirstNames(members)}
            </Text>
          </Text>
          <Icon name="chevron-right" size="md" color="onHeroMuted" />
        </Touchable>
      )}
      <MemberSheet
        title={SHEET_TITLE}
        members={members}
        renderMember={renderMember}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  counter: { flexGrow: 1, minWidth: '22%' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.heroOutline,
  },
  names: { flex: 1 },
}));
