import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  LoadError,
  ScrollScreen,
  SkeletonRows,
  TabHeader,
} from 'src/components/common';
import { ConnectionBanner } from 'src/components/screens/shared/ConnectionBanner';
import { useDashboard } from 'src/hooks/dashboard';
import { useIsOnline } from 'src/hooks/services';
import type { PeriodName } from 'src/networking/dashboard';
import { getErrorMessage } from 'src/networking/errorMessages';
import { spacing } from 'src/theme';

import { AdminShortcuts } from './components/AdminShortcuts';
import { EntriesCard } from './components/EntriesCard';
import { FeedbackCard } from './components/FeedbackCard';
import { FollowUpsCard } from './components/FollowUpsCard';
import { LiveCard } from './components/LiveCard';
import { PeriodChip } from './components/PeriodChip';
import { QuotesCard } from './components/QuotesCard';
import { SetupChecklist } from './components/SetupChecklist';

export function DashboardScreen() {
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<PeriodName>('last_30_days');
  const { data, error, isPlaceholderData, refetch } = useDashboard(period);
  const errorMessage = error && getErrorMessage(error);

  function renderPlaceholder() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          tone="neutral"
          title="You're offline"
          message="These figures will load as soon as you're connected."
        />
      );
    }
    return errorMessage ? (
      <LoadError message={errorMessage} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={4} />
    );
  }

  return (
    <ScrollScreen
      onRefresh={isOnline ? refetch : undefined}
      header={
        <TabHeader
          title="Dashboard"
          actions={<PeriodChip value={period} onChange={setPeriod} />}
        />
      }
    >
      {data && (
        <ConnectionBanner errorMessage={errorMessage} onRetry={refetch} />
      )}
      <LiveCard today={data?.today} isLive={isOnline && !error} />
      <AdminShortcuts />
      {data ? (
        <>
          <SetupChecklist progress={data.setup} />
          <View
            aria-busy={isPlaceholderData}
            style={[styles.reports, isPlaceholderData && styles.outdated]}
          >
            <EntriesCard summary={data.entries} period={data.period} />
            <QuotesCard summaries={data.quotations} period={data.period} />
            <FeedbackCard counts={data.feedback} period={data.period} />
          </View>
          <FollowUpsCard members={data.overdueFollowUps} />
        </>
      ) : (
        renderPlaceholder()
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  reports: { gap: spacing.md },
  outdated: { opacity: 0.4, pointerEvents: 'none' },
});
