import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipGroup, ChoiceChips, Text, Touchable } from 'src/components/common';
import {
  getWinRate,
  type QuotationSummary,
} from 'src/components/screens/admin/Dashboard/figures';
import type { Dashboard } from 'src/networking/dashboard';
import { createThemedStyles, radii, spacing } from 'src/theme';
import { formatMoney } from 'src/utils/money';
import { formatCount, formatNumber, joinParts } from 'src/utils/text';

import { MemberRanking } from './MemberRanking';
import { EmptyReport, ReportCard } from './ReportCard';

const TITLE = 'Quotes by salesperson';

interface FigureProps {
  label: string;
  value: string;
  caption: string;
  onPress(): void;
}

function Figure({ label, value, caption, onPress }: FigureProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinParts(label, value, caption)}
      onPress={onPress}
      style={styles.figure}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="tertiary">
        {caption}
      </Text>
    </Touchable>
  );
}

interface QuotesCardProps {
  summaries: readonly QuotationSummary[];
  period: Dashboard['period'];
}

/** Shows one currency at a time, because amounts in two cannot be compared. */
export function QuotesCard({ summaries, period }: QuotesCardProps) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const [selectedCurrency, setSelectedCurrency] = useState('');
  const summary =
    summaries.find(({ currency }) => currency === selectedCurrency) ??
    summaries[0];
  if (!summary) {
    return (
      <ReportCard title={TITLE}>
        <EmptyReport
          icon="file-send-outline"
          message="No quotations were sent in this period."
        />
      </ReportCard>
    );
  }

  const { currency, sentCount, withdrawnCount } = summary;
  const filters = { status: 'sent', dateRange: period } as const;
  return (
    <ReportCard
      title={TITLE}
      caption={joinParts(
        `${formatNumber(sentCount)} sent, worth ${formatMoney(
          summary.sentValue,
          currency,
        )}`,
        withdrawnCount > 0 &&
          `${formatNumber(withdrawnCount)} withdrawn, not counted`,
      )}
    >
      {summaries.length > 1 && (
        <ChipGroup label="Currency">
          <ChoiceChips
            options={summaries.map(option => ({
              value: option.currency,
              label: option.currency,
            }))}
            value={currency}
            onChange={setSelectedCurrency}
          />
        </ChipGroup>
      )}
      <View style={styles.figures}>
        <Figure
          label="Accepted"
          value={formatMoney(summary.acceptedValue, currency)}
          caption={formatCount(summary.acceptedCount, 'quotation')}
          onPress={() =>
            navigate('QuotesReview', { ...filters, outcome: 'accepted' })
          }
        />
        <Figure
          label="Win rate"
          {...getWinRate(summary)}
          onPress={() => navigate('QuotesReview', filters)}
        />
      </View>
      <MemberRanking
        title={TITLE}
        members={summary.members.map(member => ({
          ...member,
          value: Number(member.sentValue),
          valueLabel: formatMoney(member.sentValue, currency),
          caption: `${formatNumber(member.sentCount)} sent`,
        }))}
        onMemberPress={ownerId =>
          navigate('QuotesReview', { ...filters, ownerId })
        }
      />
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.muted,
  },
}));
