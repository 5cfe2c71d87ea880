import { showToast } from 'src/components/common';
import { useIsOnline } from 'src/hooks/services';
import { getErrorCodeMessage } from 'src/networking/errorMessages';

/** Returns a function that runs `action`, or says that the phone is offline. */
export function useOnlineGuard(action: () => void): () => void {
  return useIsOnline()
    ? action
    : () => showToast(getErrorCodeMessage('offline'), { tone: 'error' });
}
