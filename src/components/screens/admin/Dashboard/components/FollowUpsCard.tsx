import { useNavigation } from '@react-navigation/native';

import { Badge } from 'src/components/common';
import type { Dashboard } from 'src/networking/dashboard';
import { getRecentDayRange } from 'src/utils/dates';
import { formatNumber } from 'src/utils/text';

import { MemberRanking } from './MemberRanking';
import { EmptyReport, ReportCard } from './ReportCard';

const TITLE = 'Overdue follow-ups';

export function FollowUpsCard({
  members,
}: {
  members: Dashboard['overdueFollowUps'];
}) {
  const { navigate } = useNavigation();
  if (members.length === 0) {
    return (
      <ReportCard title={TITLE}>
        <EmptyReport
          icon="calendar-check-outline"
          message="Nobody has an overdue follow-up."
        />
      </ReportCard>
    );
  }

  const totalCount = members.reduce(
    (sum, { overdueCount }) => sum + overdueCount,
    0,
  );
  return (
    <ReportCard
      title={TITLE}
      caption="Due before today and not done"
      accessory={<Badge label={formatNumber(totalCount)} tone="danger" />}
    >
      <MemberRanking
        title={TITLE}
        tone="danger"
        members={members.map(member => ({
          ...member,
          value: member.overdueCount,
          valueLabel: `${formatNumber(member.overdueCount)} overdue`,
        }))}
        onMemberPress={ownerId =>
          navigate('EntriesReview', {
            ownerId,
            followUpBefore: getRecentDayRange(1).startAt,
          })
        }
      />
    </ReportCard>
  );
}
