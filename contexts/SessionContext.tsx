import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useState,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/services/api/apiClient';
import type { SessionServices } from '@/services/session/sessionServices';
import type { Account } from '@/services/session/sessionStorage';
import { buildOwnTicketsQuery } from '@/services/session/storeQueries';
import type { Permission } from '@/types/api';

import { useAuthService } from './AuthContext';

const AccountContext = createContext<Account | undefined>(undefined);
const ServicesContext = createContext<SessionServices | undefined>(undefined);

type SessionProviderProps = PropsWithChildren<{
  /** Shown instead of children until the lookups are cached or loaded. */
  renderFallback: (state: { error: Error | null; retry: () => void }) => ReactNode;
}>;

export function SessionProvider(props: SessionProviderProps) {
  const state = useStore(useAuthService().store);
  // Screens can render again between a sign-out and their unmounting, so they keep the last session.
  const [lastSignedInState, setLastSignedInState] = useState(state);
  if (state.status === 'signedIn' && state !== lastSignedInState) {
    setLastSignedInState(state);
  }

  const { account, services } = lastSignedInState;
  if (!account || !services) {
    return null;
  }
  return (
    <ServicesContext key={account.user.id} value={services}>
      <AccountContext value={account}>
        <QueryClientProvider client={services.queryClient}>
          <OfflineDataLoader {...props} />
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}

/** Keeps what offline work needs up to date, whichever screen is open. */
function OfflineDataLoader({ children, renderFallback }: SessionProviderProps) {
  const { lookupsStore, ticketStore } = useSessionServices();
  useQuery(buildOwnTicketsQuery(ticketStore, usePermission('complete_work')));
  const hasLookups = useSyncExternalStore(
    lookupsStore.subscribe,
    () => lookupsStore.getLookups() !== undefined,
  );
  const { error, refetch } = useQuery({ queryKey: ['lookups'], queryFn: lookupsStore.refreshLookups });
  return hasLookups ? children : renderFallback({ error, retry: () => void refetch() });
}

export function useSession(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useSession was called outside SessionProvider');
  }
  return account;
}

export function useSessionServices(): SessionServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useSessionServices was called outside SessionProvider');
  }
  return services;
}

export function usePermission(permission: Permission): boolean {
  return useSession().permissions.includes(permission);
}

export function useApi(): ApiClient {
  return useSessionServices().api;
}
