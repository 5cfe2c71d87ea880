import { RecordView } from 'src/components/common';
import { useUser } from 'src/hooks/users';
import type { ScreenProps } from 'src/routes/types';

import { MemberEditor } from './components/MemberEditor';

const EDIT_TITLE = 'Edit member';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>) {
  const userId = route.params?.userId;
  return userId ? (
    <ExistingMemberForm userId={userId} />
  ) : (
    <MemberEditor title="New member" />
  );
}

function ExistingMemberForm({ userId }: { userId: string }) {
  const state = useUser(userId);
  return (
    <RecordView
      state={state}
      title={EDIT_TITLE}
      missingTitle="Member not found"
    >
      {member => <MemberEditor title={EDIT_TITLE} member={member} />}
    </RecordView>
  );
}
