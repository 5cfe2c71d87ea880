import { View } from 'react-native';

import { HeroCard, HeroChip, HeroChipRow, Text } from 'src/components/common';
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
  dueFollowUpCount: number;
}

export function TodayCard({ entries, dueFollowUpCount }: TodayCardProps) {
  const styles = useStyles();
  const counts = countEntriesPerDay(entries.items);
  const todayCount = counts.at(-1) ?? 0;
  return (
    <HeroCard overline="Today">
      <View style={styles.summary}>
        <View
          accessible
          aria-label={`${formatCount(todayCount, 'entry', 'entries')} today`}
          style={styles.count}
        >
          <Text variant="display" color="onHero">
            {entries.isLoading ? '–' : formatNumber(todayCount)}
          </Text>
          <Text variant="body" weight="medium" color="onHero">
            {pluralizeNoun(todayCount, 'entry', 'entries')}
          </Text>
        </View>
        <DayBars counts={counts} />
      </View>
      <HeroChipRow>
        <HeroChip label={`${formatCount(dueFollowUpCount, 'follow-up')} due`} />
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
