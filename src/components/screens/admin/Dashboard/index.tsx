import { useNavigation } from '@react-navigation/native';

import { ScrollScreen, ShortcutRow, TabHeader } from 'src/components/common';
import { AccountButton } from 'src/components/screens/shared/AccountButton';
import { ConnectionBanner } from 'src/components/screens/shared/ConnectionBanner';
import { useDashboard } from 'src/hooks/dashboard';
import { getErrorMessage } from 'src/networking/errorMessages';

import { LiveCard } from './components/LiveCard';

export function DashboardScreen() {
  const navigation = useNavigation();
  const { data, error, refetch } = useDashboard();

  return (
    <ScrollScreen
      onRefresh={refetch}
      header={<TabHeader title="Dashboard" actions={<AccountButton />} />}
    >
      <ConnectionBanner
        errorMessage={error && getErrorMessage(error)}
        onRetry={refetch}
      />
      <LiveCard today={data?.today} />
      <ShortcutRow
        shortcuts={[
          {
            label: 'Team',
            icon: 'account-multiple-outline',
            tone: 'brand',
            onPress: () => navigation.navigate('Team'),
          },
          {
            label: 'Entries',
            icon: 'notebook-outline',
            tone: 'info',
            onPress: () => navigation.navigate('EntriesReview'),
          },
        ]}
      />
    </ScrollScreen>
  );
}
