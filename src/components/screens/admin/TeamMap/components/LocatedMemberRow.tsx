import { Avatar, Badge, ListRow } from 'src/components/common';
import {
  AGE_TONES,
  getLocationAge,
  type LocatedMember,
} from 'src/components/screens/admin/TeamMap/memberLocations';
import { formatDayTime, formatRelativeTime } from 'src/utils/dates';
import { joinParts } from 'src/utils/text';

interface LocatedMemberRowProps {
  member: LocatedMember;
  now: Date;
  onPress?(): void;
}

export function LocatedMemberRow({
  member,
  now,
  onPress,
}: LocatedMemberRowProps) {
  const { name, region, lastLocation } = member;
  const tone = AGE_TONES[getLocationAge(lastLocation.at, now)];
  return (
    <ListRow
      leading={<Avatar name={name} tone={tone} />}
      title={name}
      subtitle={joinParts(formatDayTime(lastLocation.at), region)}
      subtitleLineCount={2}
      trailing={
        <Badge label={formatRelativeTime(lastLocation.at)} tone={tone} />
      }
      onPress={onPress}
    />
  );
}
