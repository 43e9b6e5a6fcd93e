import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionServices } from '@/services/session/sessionServices';
import type { Account } from '@/services/session/sessionStorage';

export type SignOutReason = 'expired' | 'deactivated';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Defined while signed in. */
  account?: Account;
  /** Defined while signed in. Each sign-in creates new services. */
  services?: SessionServices;
  /** Why the server ended the last session. Undefined when the user signed out. */
  signOutReason?: SignOutReason;
  /** The build's server address, or else that of the last sign-in. */
  serverAddress?: string;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring' }));
}
