import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from 'src/platform';

export interface Activity {
  isForeground: boolean;
  isOnline: boolean;
}

function readActivity(): Activity {
  return {
    // iOS is `inactive` behind system prompts, which is still the foreground.
    isForeground: AppState.currentState !== 'background',
    isOnline: onlineManager.isOnline(),
  };
}

/** Calls `listener` now and whenever one of the two values changes. */
export function subscribeToActivity(
  listener: (activity: Activity) => void,
): Unsubscribe {
  let current = readActivity();

  function notifyIfChanged(): void {
    const next = readActivity();
    if (
      next.isForeground !== current.isForeground ||
      next.isOnline !== current.isOnline
    ) {
      current = next;
      listener(next);
    }
  }

  const appStateSubscription = AppState.addEventListener(
    'change',
    notifyIfChanged,
  );
  const unsubscribeFromOnline = onlineManager.subscribe(notifyIfChanged);
  listener(current);
  return () => {
    appStateSubscription.remove();
    unsubscribeFromOnline();
  };
}
