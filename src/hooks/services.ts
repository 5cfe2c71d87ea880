import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';

import type { User } from 'src/networking/users';
import type { Services } from 'src/services';
import type { Session } from 'src/services/session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const CurrentUserContext = createContext<User | null>(null);

function requireProvider<Value>(value: Value | null, name: string): Value {
  if (!value) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useServices(): Services {
  return requireProvider(useContext(ServicesContext), 'ServicesContext');
}

export function useSession(): Session {
  return requireProvider(useContext(SessionContext), 'SessionContext');
}

export function useCurrentUser(): User {
  return requireProvider(useContext(CurrentUserContext), 'CurrentUserContext');
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
