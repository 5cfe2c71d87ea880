import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ConnectionBanner,
  EmptyState,
  LoadError,
  ScrollScreen,
  SkeletonRows,
  TabHeader,
} from 'src/components/common';
import { useDashboard } from 'src/hooks/dashboard';
import { useLoadStatus } from 'src/hooks/useLoadStatus';
import type { PeriodName } from 'src/networking/dashboard';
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
  const [period, setPeriod] = useState<PeriodName>('last_30_days');
  const query = useDashboard(period);
  const { data, isPlaceholderData } = query;
  const { errorMessage, isOffline, refresh } = useLoadStatus(query);

  function renderPlaceholder() {
    if (isOffline) {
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
      <LoadError message={errorMessage} onRetry={refresh} />
    ) : (
      <SkeletonRows rowCount={4} />
    );
  }

  return (
    <ScrollScreen
      onRefresh={isOffline ? undefined : refresh}
      header={
        <TabHeader
          title="Dashboard"
          actions={<PeriodChip value={period} onChange={setPeriod} />}
        />
      }
    >
      {data && (
        <ConnectionBanner
          isOffline={isOffline}
          errorMessage={errorMessage}
          onRetry={refresh}
        />
      )}
      <LiveCard today={data?.today} isLive={!isOffline && !errorMessage} />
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
