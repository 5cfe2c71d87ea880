import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { Badge } from 'src/components/common';
import {
  compareEntryCounts,
  describeEntries,
  getEntryChange,
} from 'src/components/screens/admin/Dashboard/figures';
import { useChartTheme } from 'src/components/screens/admin/Dashboard/useChartTheme';
import type { Dashboard } from 'src/networking/dashboard';
import { spacing } from 'src/theme';
import { countDaysFromToday, formatMonthDay } from 'src/utils/dates';
import { formatNumber } from 'src/utils/text';

import { EmptyReport, ReportCard } from './ReportCard';

const CHART_HEIGHT = 168;
const MAX_DOT_COUNT = 14;
const NO_SELECTION = -1;
/** The axis has about four steps, which must be whole numbers. */
const MIN_AXIS_MAXIMUM = 4;

function EntriesChart({ summary }: { summary: Dashboard['entries'] }) {
  const theme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState(NO_SELECTION);
  const width = useWindowDimensions().width - 2 * (spacing.gutter + spacing.sm);
  const points = summary.days.map(({ day, entryCount }) => ({
    label: countDaysFromToday(day) === 0 ? 'Today' : formatMonthDay(day),
    entryCount,
  }));
  const maxCount = Math.max(
    MIN_AXIS_MAXIMUM,
    ...points.map(point => point.entryCount),
  );
  return (
    <View style={styles.chart}>
      <LineChart
        accessibilityLabel={describeEntries(summary)}
        data={points}
        xKey="label"
        series={[{ yKey: 'entryCount', label: 'Entries', strokeWidth: 2.5 }]}
        width={width}
        height={CHART_HEIGHT}
        theme={theme}
        yDomain={{ min: 0, max: maxCount, nice: true }}
        formatYLabel={formatNumber}
        curve="monotone"
        area
        showDots={points.length <= MAX_DOT_COUNT}
        showHorizontalGridLines
        labelStrategy="skip"
        labelMinGap={spacing.xxl}
        edgeLabelPolicy="shift"
        legend={false}
        selectedIndex={selectedIndex}
        interaction={{
          mode: 'tap',
          // Otherwise a tap just beside the first or the last point misses it.
          deselectOnOutsidePress: false,
          onSelect: ({ index }) =>
            setSelectedIndex(index === selectedIndex ? NO_SELECTION : index),
        }}
        tooltip
        crosshair
      />
    </View>
  );
}

interface EntriesCardProps {
  summary: Dashboard['entries'];
  period: Dashboard['period'];
}

export function EntriesCard({ summary, period }: EntriesCardProps) {
  const change = getEntryChange(summary);
  return (
    <ReportCard
      title="Entries per day"
      caption={compareEntryCounts(summary)}
      accessory={change && <Badge label={change.label} tone={change.tone} />}
    >
      {summary.entryCount > 0 ? (
        // A new period clears the selected point.
        <EntriesChart key={period.startAt} summary={summary} />
      ) : (
        <EmptyReport
          icon="chart-line"
          message="No entries were logged in this period."
        />
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  // The chart has a margin of its own.
  chart: { marginHorizontal: -spacing.sm, marginVertical: -spacing.sm },
});
