import { useStore } from 'zustand';

import { confirmCode, logIn, requestResetCode } from 'src/networking/auth';
import { getErrorCodeMessage } from 'src/networking/errorMessages';

import { useServices } from './services';

interface AuthActions {
  signIn(credentials: Parameters<typeof logIn>[1]): Promise<void>;
  /** Sets the password with a reset or invite code, then signs in. */
  redeemCode(redemption: Parameters<typeof confirmCode>[1]): Promise<void>;
  sendResetCode(email: string): Promise<void>;
  signOut(): Promise<void>;
}

export function useAuthActions(): AuthActions {
  const { publicClient, sessionManager } = useServices();
  return {
    signIn: credentials =>
      logIn(publicClient, credentials).then(sessionManager.signIn),
    redeemCode: redemption =>
      confirmCode(publicClient, redemption).then(sessionManager.signIn),
    sendResetCode: email => requestResetCode(publicClient, email),
    signOut: sessionManager.signOut,
  };
}

/** Why the server ended the last session, or `null` when it did not. */
export function useSessionEndMessage(): string | null {
  const { accountStore } = useServices().sessionManager;
  const endReason = useStore(accountStore, state => state.endReason);
  return endReason && getErrorCodeMessage(endReason);
}
