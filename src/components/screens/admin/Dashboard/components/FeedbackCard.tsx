import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import { Icon, Text, Touchable } from 'src/components/common';
import { useChartTheme } from 'src/components/screens/admin/Dashboard/useChartTheme';
import { FEEDBACK_STATUSES } from 'src/components/screens/feedback/feedbackOptions';
import type { Dashboard } from 'src/networking/dashboard';
import { sizes, spacing, useTheme } from 'src/theme';
import { formatNumber } from 'src/utils/text';

import { EmptyReport, ReportCard } from './ReportCard';

const TITLE = 'Feedback by status';
const CHART_SIZE = 132;

interface FeedbackCardProps {
  counts: Dashboard['feedback'];
  period: Dashboard['period'];
}

export function FeedbackCard({ counts, period }: FeedbackCardProps) {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const theme = useChartTheme();
  const totalCount = counts.reduce(
    (sum, { feedbackCount }) => sum + feedbackCount,
    0,
  );
  if (totalCount === 0) {
    return (
      <ReportCard title={TITLE}>
        <EmptyReport
          icon="message-alert-outline"
          message="No feedback was submitted in this period."
        />
      </ReportCard>
    );
  }

  const slices = counts.map(({ status, feedbackCount }) => {
    const appearance = FEEDBACK_STATUSES[status];
    return {
      ...appearance,
      status,
      feedbackCount,
      color:
        appearance.tone === 'brand'
          ? colors.brand
          : colors.text[appearance.tone],
      description: `${appearance.label}: ${formatNumber(feedbackCount)}`,
    };
  });

  return (
    <ReportCard title={TITLE}>
      <View style={styles.body}>
        <DonutChart
          accessibilityLabel={`${TITLE}. ${slices
            .map(slice => slice.description)
            .join(', ')}.`}
          data={slices}
          valueKey="feedbackCount"
          labelKey="label"
          colorKey="color"
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.7}
          theme={theme}
          legend={false}
          sliceSeparator={{ color: colors.card, width: 2 }}
          centerLabel={
            <Text variant="heading">{formatNumber(totalCount)}</Text>
          }
        />
        <View style={styles.legend}>
          {slices.map(
            ({ status, label, icon, tone, feedbackCount, description }) => (
              <Touchable
                key={status}
                aria-label={description}
                style={styles.row}
                onPress={() =>
                  navigate('FeedbackReview', { status, dateRange: period })
                }
              >
                <Icon name={icon} size="md" color={tone} />
                <Text style={styles.label}>{label}</Text>
                <Text variant="label" weight="semibold">
                  {formatNumber(feedbackCount)}
                </Text>
                <Icon name="chevron-right" size="md" color="tertiary" />
              </Touchable>
            ),
          )}
        </View>
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  legend: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexGrow: 1 },
});
