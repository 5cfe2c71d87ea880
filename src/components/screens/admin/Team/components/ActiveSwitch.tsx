import { useState } from 'react';

import {
  ConfirmSheet,
  showErrorToast,
  showToast,
  Switch,
} from 'src/components/common';
import { useUpdateUser } from 'src/hooks/users';
import type { User } from 'src/networking/users';

interface ActiveSwitchProps {
  member: User;
  isCurrentUser: boolean;
}

export function ActiveSwitch({ member, isCurrentUser }: ActiveSwitchProps) {
  const { id, name } = member;
  const update = useUpdateUser();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveActive(active: boolean) {
    setIsConfirming(false);
    try {
      await update.mutateAsync({ id, active });
      showToast(`${name} is now ${active ? 'active' : 'inactive'}`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Switch
        label={`Active: ${name}`}
        value={update.isPending ? !!update.variables.active : member.active}
        disabled={update.isPending}
        onChange={active => (active ? saveActive(true) : setIsConfirming(true))}
      />
      <ConfirmSheet
        title={`Deactivate ${name}?`}
        message={
          isCurrentUser
            ? "You'll be signed out, and only another manager can reactivate you."
            : "They'll be signed out and can't sign in again until you reactivate them. Their work is kept."
        }
        confirmLabel="Deactivate"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => saveActive(false)}
      />
    </>
  );
}
