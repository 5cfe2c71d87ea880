import { useStore } from 'zustand';

import type { LocationPermission } from 'src/platform';

import { useSession } from './services';

interface LocationAccess {
  /** `null` until the permission has been read. */
  permission: LocationPermission | null;
  /** True until the user has answered the one-time explanation. */
  needsExplanation: boolean;
  dismissExplanation(): void;
  /** Shows the system prompt, or the system settings when it cannot appear. */
  changePermission(): Promise<void>;
}

export function useLocationAccess(): LocationAccess {
  const { store, changePermission } = useSession().locationSharing;
  const permission = useStore(store, state => state.permission);
  const hasSeenExplanation = useStore(store, state => state.hasSeenExplanation);
  return {
    permission,
    needsExplanation: permission === 'requestable' && !hasSeenExplanation,
    dismissExplanation: () => store.setState({ hasSeenExplanation: true }),
    changePermission,
  };
}
