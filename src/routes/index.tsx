import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { OverlayHost, Screen } from 'src/components/common';
import {
  CurrentUserContext,
  SessionContext,
  useServices,
} from 'src/hooks/services';
import { useTheme } from 'src/theme';

import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';

function NavigationRoot({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer theme={useTheme().navigation}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}

export function Routes() {
  const { store, accountStore } = useServices().sessionManager;
  const { isRestoring, session } = useStore(store);
  const user = useStore(accountStore, state => state.user);

  if (isRestoring) {
    return <Screen>{null}</Screen>;
  }
  if (!session || !user) {
    return (
      <NavigationRoot>
        <AuthStack />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext value={session}>
      <CurrentUserContext value={user}>
        <QueryClientProvider client={session.queryClient}>
          <NavigationRoot>
            <MainStack />
          </NavigationRoot>
        </QueryClientProvider>
      </CurrentUserContext>
    </SessionContext>
  );
}
