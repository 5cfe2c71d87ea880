import { View } from 'react-native';

import { HeroCard, HeroChip, HeroChipRow, Text } from 'src/components/common';
import {
  type FollowUp,
  isFollowUpDue,
} from 'src/components/screens/followUps/followUpStatus';
import { countEntriesPerDay } from 'src/components/screens/home/Home/homeSummary';
import { QuotedThisMonthChips } from 'src/components/screens/quotations/QuotedThisMonthChips';
import type { Entry } from 'src/networking/entries';
import { createThemedStyles, radii, spacing } from 'src/theme';
import type { ListState } from 'src/utils/listState';
import { formatCount, formatNumber, pluralizeNoun } from 'src/utils/text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

function DayBars({ counts }: { counts: readonly number[] }) {
  const styles = useStyles();
  const heightPerEntry =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(1, ...counts);
  return (
    <View aria-hidden style={styles.bars}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === counts.length - 1 && styles.todayBar,
            { height: MIN_BAR_HEIGHT + count * heightPerEntry },
          ]}
        />
      ))}
    </View>
  );
}

interface TodayCardProps {
  /** The user's entries of the last seven days. */
  entries: ListState<Entry>;
  followUps: ListState<FollowUp>;
}

/** A list that is loading or has failed has no rows, which is not a count of 0. */
function isCountKnown({ items, isLoading, errorMessage }: ListState<unknown>) {
  return items.length > 0 || !(isLoading || errorMessage);
}

export function TodayCard({ entries, followUps }: TodayCardProps) {
  const styles = useStyles();
  const counts = countEntriesPerDay(entries.items);
  const todayCount = counts.at(-1) ?? 0;
  const dueCount = followUps.items.filter(isFollowUpDue).length;
  return (
    <HeroCard overline="Today">
      <View style={styles.summary}>
        <View
          accessible
          aria-label={`${formatCount(todayCount, 'entry', 'entries')} today`}
          style={styles.count}
        >
          <Text variant="display" color="onHero">
            {isCountKnown(entries) ? formatNumber(todayCount) : '–'}
          </Text>
          <Text variant="body" weight="medium" color="onHero">
            {pluralizeNoun(todayCount, 'entry', 'entries')}
          </Text>
        </View>
        <DayBars counts={counts} />
      </View>
      <HeroChipRow>
        {isCountKnown(followUps) && (
          <HeroChip label={`${formatCount(dueCount, 'follow-up')} due`} />
        )}
        <QuotedThisMonthChips />
      </HeroChipRow>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: {
    width: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.heroOutline,
  },
  todayBar: { backgroundColor: colors.heroAccent },
}));
