import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from 'src/platform';

export function createConnectivity(): Connectivity {
  // The reachability probe polls a Google host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;

      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        // `null` means unknown, in which case requests must be attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });

      // iOS delivers no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            void NetInfo.refresh();
          }
        },
      );

      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
