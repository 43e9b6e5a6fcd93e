import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useOnForeground } from '@/hooks/useOnForeground';
import { type AuthService, createAuthService } from '@/services/session/authService';
import type { SessionState } from '@/stores/sessionStore';

import { useDependencies } from './DependenciesContext';

export type Auth = Pick<SessionState, 'status' | 'signOutReason' | 'serverAddress'> &
  Pick<AuthService, 'signIn' | 'signOut' | 'replaceSession'>;

const AuthContext = createContext<AuthService | undefined>(undefined);

export function AuthProvider({ children }: PropsWithChildren) {
  const dependencies = useDependencies();
  const [authService] = useState(() => createAuthService(dependencies));

  useEffect(() => {
    void authService.start();
    return () => void authService.stop();
  }, [authService]);
  useOnForeground(authService.syncNow);

  return <AuthContext value={authService}>{children}</AuthContext>;
}

export function useAuthService(): AuthService {
  const authService = use(AuthContext);
  if (!authService) {
    throw new Error('useAuthService was called outside AuthProvider');
  }
  return authService;
}

export function useAuth(): Auth {
  const { store, signIn, signOut, replaceSession } = useAuthService();
  const status = useStore(store, (state) => state.status);
  const signOutReason = useStore(store, (state) => state.signOutReason);
  const serverAddress = useStore(store, (state) => state.serverAddress);
  return { status, signOutReason, serverAddress, signIn, signOut, replaceSession };
}
