import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createServices } from 'src/services';
import type { Session } from 'src/services/session';
import type { SessionManager } from 'src/services/sessionManager';

import type { Schemas } from './api/route';
import { createPhone, type Phone } from './createPhone';

interface StartedSession extends Phone {
  sessionManager: SessionManager;
  session: Session;
}

const runningManagers: SessionManager[] = [];

afterEach(() => {
  runningManagers.splice(0).forEach(manager => manager.suspendSession());
});

/** Resumes a session of `user` without screens. It stops after the test. */
export async function startSession(
  user: Schemas['User'],
  arrange?: (phone: Phone) => void,
): Promise<StartedSession> {
  const phone = await createPhone(user);
  arrange?.(phone);
  onlineManager.setOnline(true);
  const { sessionManager } = createServices(phone.device.platform);
  runningManagers.push(sessionManager);
  await sessionManager.restoreSession();
  await waitFor(() => expect(phone.api.sockets.connectedCount).toBe(1));
  const { session } = sessionManager.store.getState();
  if (!session) {
    throw new Error(`No session was restored for user.id=${user.id}`);
  }
  return { ...phone, sessionManager, session };
}
