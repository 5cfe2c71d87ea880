import { useState } from 'react';

import { ConfirmSheet, IconCircle, ListRow } from 'src/components/common';
import { useAuthActions } from 'src/hooks/auth';
import { useUnsyncedWriteCount } from 'src/hooks/collections';
import { formatCount } from 'src/utils/text';

function describeSignOut(unsyncedWriteCount: number): string {
  if (unsyncedWriteCount === 0) {
    return "You'll need your password and a connection to sign in again.";
  }
  const subject = formatCount(unsyncedWriteCount, 'change has', 'changes have');
  return `${subject} not synced yet. Unsynced work stays on this phone and is sent the next time you sign in here.`;
}

export function SignOutRow() {
  const { signOut } = useAuthActions();
  const unsyncedWriteCount = useUnsyncedWriteCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title="Sign out"
        titleColor="danger"
        leading={<IconCircle icon="logout" tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Sign out?"
        message={describeSignOut(unsyncedWriteCount)}
        confirmLabel="Sign out"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
      />
    </>
  );
}
