import { useIsOnline, useSession } from './services';

/** Pull to refresh for a screen that combines several resources. */
export function useRefreshAll(): () => Promise<void> {
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  return async () => {
    if (isOnline) {
      await queryClient.refetchQueries({ type: 'active' });
    }
  };
}
