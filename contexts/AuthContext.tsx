import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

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
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void authService.syncNow();
      }
    });
    return () => {
      subscription.remove();
      void authService.stop();
    };
  }, [authService]);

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
