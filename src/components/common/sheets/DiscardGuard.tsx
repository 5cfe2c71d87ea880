import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before leaving a screen whose form keeps no draft, such as a password. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setLeaveAction(data.action));

  function leaveScreen() {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return (
    <ConfirmSheet
      title="Discard what you typed?"
      message="Nothing has been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isOpen={leaveAction !== null}
      onClose={() => setLeaveAction(null)}
      onConfirm={leaveScreen}
    />
  );
}
