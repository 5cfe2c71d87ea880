import { useNavigation } from '@react-navigation/native';

import {
  Card,
  ConnectionBanner,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Text,
} from 'src/components/common';
import { ShareRow } from 'src/components/screens/locker/components/ShareRow';
import { useShareList } from 'src/hooks/shares';

const RECENT_SHARE_COUNT = 3;

export function RecentShares({ storageId }: { storageId: string }) {
  const navigation = useNavigation();
  const { items, isLoading, isOffline, errorMessage, refresh } =
    useShareList(storageId);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('ShareHistory', { storageId }),
  };

  function renderContent() {
    if (items.length > 0) {
      return (
        <RowGroup>
          {items.slice(0, RECENT_SHARE_COUNT).map(share => (
            <ShareRow key={share.id} share={share} />
          ))}
        </RowGroup>
      );
    }
    if (isLoading) {
      return <SkeletonRows rowCount={1} />;
    }
    if (errorMessage) {
      return <ConnectionBanner errorMessage={errorMessage} onRetry={refresh} />;
    }
    return (
      <Card>
        <Text color="tertiary">
          {isOffline
            ? "You're offline. Connect to see who has this file."
            : 'Share this file to see when your customer opens it.'}
        </Text>
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title="Share history"
        action={items.length > RECENT_SHARE_COUNT ? seeAllAction : undefined}
      />
      {renderContent()}
    </>
  );
}
