import { PagedList, Screen, ScreenHeader } from 'src/components/common';
import { ShareRow } from 'src/components/screens/locker/components/ShareRow';
import { useShareList } from 'src/hooks/shares';
import type { Share } from 'src/networking/shares';
import type { ScreenProps } from 'src/routes/types';

function renderShare(share: Share) {
  return <ShareRow share={share} />;
}

export function ShareHistoryScreen({ route }: ScreenProps<'ShareHistory'>) {
  const list = useShareList(route.params.storageId);
  return (
    <Screen>
      <ScreenHeader title="Share history" />
      <PagedList
        list={list}
        renderItem={renderShare}
        empty={{
          icon: 'share-variant-outline',
          title: 'Not shared yet',
          message: 'Links to this file appear here.',
        }}
      />
    </Screen>
  );
}
