import { PagedList, Screen, ScreenHeader } from 'src/components/common';
import { FollowUpRow } from 'src/components/screens/followUps/FollowUpRow';
import {
  type FollowUp,
  getFollowUpGroup,
} from 'src/components/screens/followUps/followUpStatus';
import { useFollowUps } from 'src/components/screens/followUps/useFollowUps';
import type { ScreenProps } from 'src/routes/types';

function renderFollowUp(followUp: FollowUp) {
  return <FollowUpRow followUp={followUp} />;
}

export function FollowUpsScreen({ navigation }: ScreenProps<'FollowUps'>) {
  const list = useFollowUps();
  return (
    <Screen>
      <ScreenHeader title="Follow-ups" />
      <PagedList
        list={list}
        renderItem={renderFollowUp}
        getSectionTitle={getFollowUpGroup}
        empty={{
          icon: 'calendar-check-outline',
          title: 'No follow-ups',
          message: 'Give an entry a follow-up date and it appears here.',
          action: {
            label: 'Log entry',
            icon: 'plus',
            onPress: () => navigation.navigate('EntryForm'),
          },
        }}
      />
    </Screen>
  );
}
