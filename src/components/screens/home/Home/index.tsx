import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  ConnectionBanner,
  ScrollScreen,
  ShortcutRow,
  TabHeader,
} from 'src/components/common';
import { useFollowUps } from 'src/components/screens/followUps/useFollowUps';
import { RecentQuotations } from 'src/components/screens/quotations/RecentQuotations';
import { AccountButton } from 'src/components/screens/shared/AccountButton';
import { useNow } from 'src/hooks/clock';
import { useEntryList } from 'src/hooks/entries';
import { useCurrentUser } from 'src/hooks/services';
import { useRefreshAll } from 'src/hooks/useRefreshAll';
import { formatLongDay, getRecentDayRange } from 'src/utils/dates';
import { getFirstName } from 'src/utils/text';

import { DueFollowUps } from './components/DueFollowUps';
import { LocationExplanation } from './components/LocationExplanation';
import { TodayCard } from './components/TodayCard';
import { getGreeting, SUMMARY_DAY_COUNT } from './homeSummary';

export function HomeScreen() {
  const navigation = useNavigation();
  const { id: ownerId, name } = useCurrentUser();
  const now = useNow();
  const { startAt, endAt } = getRecentDayRange(SUMMARY_DAY_COUNT);
  const entries = useEntryList(
    useMemo(() => ({ ownerId, startAt, endAt }), [ownerId, startAt, endAt]),
    { mode: 'complete' },
  );
  const followUps = useFollowUps();
  const refreshAll = useRefreshAll();

  return (
    <ScrollScreen
      onRefresh={refreshAll}
      header={
        <TabHeader
          caption={formatLongDay(now)}
          title={`${getGreeting(now)}, ${getFirstName(name)}`}
          actions={<AccountButton />}
        />
      }
    >
      <ConnectionBanner
        isOffline={entries.isOffline}
        errorMessage={entries.errorMessage}
        onRetry={refreshAll}
      />
      <TodayCard entries={entries} followUps={followUps} />
      <ShortcutRow
        shortcuts={[
          {
            label: 'Log entry',
            icon: 'pencil-plus-outline',
            tone: 'brand',
            onPress: () => navigation.navigate('EntryForm'),
          },
          {
            label: 'New quote',
            icon: 'file-plus-outline',
            tone: 'info',
            onPress: () => navigation.navigate('QuoteBuilder'),
          },
          {
            label: 'Locker',
            icon: 'folder-outline',
            tone: 'violet',
            onPress: () => navigation.navigate('Tabs', { screen: 'Locker' }),
          },
          {
            label: 'Feedback',
            icon: 'message-alert-outline',
            tone: 'warning',
            onPress: () => navigation.navigate('Feedback'),
          },
        ]}
      />
      <LocationExplanation />
      <DueFollowUps followUps={followUps.items} />
      <RecentQuotations />
    </ScrollScreen>
  );
}
