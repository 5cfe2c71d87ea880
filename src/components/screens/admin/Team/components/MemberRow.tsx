import { useNavigation } from '@react-navigation/native';

import { Avatar, Badge, ListRow } from 'src/components/common';
import { useCurrentUser } from 'src/hooks/services';
import type { User } from 'src/networking/users';
import { ROLE_LABELS } from 'src/utils/roles';
import { joinParts } from 'src/utils/text';

import { ActiveSwitch } from './ActiveSwitch';
import { InviteStatus } from './InviteStatus';

const ROLE_TONES = { sales: 'brand', manager: 'violet' } as const;

export function MemberRow({ member }: { member: User }) {
  const navigation = useNavigation();
  const { id, name, role, region, active, inviteStatus } = member;
  const isCurrentUser = useCurrentUser().id === id;
  return (
    <>
      <ListRow
        title={name}
        titleColor={active ? 'primary' : 'secondary'}
        subtitle={joinParts(isCurrentUser && 'You', ROLE_LABELS[role], region)}
        leading={
          <Avatar name={name} tone={active ? ROLE_TONES[role] : 'neutral'} />
        }
        footer={!active && <Badge label="Inactive" tone="neutral" />}
        control={<ActiveSwitch member={member} isCurrentUser={isCurrentUser} />}
        onPress={() => navigation.navigate('MemberForm', { userId: id })}
      />
      {active && inviteStatus !== 'joined' && <InviteStatus member={member} />}
    </>
  );
}
