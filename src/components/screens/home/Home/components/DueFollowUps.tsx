import { useNavigation } from '@react-navigation/native';

import {
  IconCircle,
  ListRow,
  RowGroup,
  SectionHeader,
} from 'src/components/common';
import { FollowUpRow } from 'src/components/screens/followUps/FollowUpRow';
import {
  type FollowUp,
  formatDueDay,
  isFollowUpDue,
} from 'src/components/screens/followUps/followUpStatus';

const MAX_ROW_COUNT = 3;

/** `followUps` are all open follow-ups, earliest first. */
export function DueFollowUps({
  followUps,
}: {
  followUps: readonly FollowUp[];
}) {
  const navigation = useNavigation();
  const [firstFollowUp] = followUps;
  if (!firstFollowUp) {
    return null;
  }
  const dueFollowUps = followUps.filter(isFollowUpDue);
  const openList = () => navigation.navigate('FollowUps');
  // With a backlog, the latest due dates are shown, so that today comes into view.
  const rows = dueFollowUps
    .slice(-MAX_ROW_COUNT)
    .map(followUp => <FollowUpRow key={followUp.id} followUp={followUp} />);

  return (
    <>
      <SectionHeader
        title="Follow-ups"
        action={{ label: 'See all', onPress: openList }}
      />
      <RowGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <ListRow
            leading={<IconCircle icon="check" tone="brand" />}
            title="Nothing due today"
            subtitle={`Next: ${formatDueDay(firstFollowUp)}`}
            hasChevron
            onPress={openList}
          />
        )}
      </RowGroup>
    </>
  );
}
