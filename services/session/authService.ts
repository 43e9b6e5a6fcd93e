import { createSerialExecutor } from '@/lib/async/serialExecutor';
import { createApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';
import type { KeyValueStore } from '@/services/dependencies';
import { createDurableStore } from '@/services/offline-cache/durableStore';
import { deleteCachedData } from '@/services/offline-cache/offlineCache';
import { createSessionStore, type SessionStore, type SignOutReason } from '@/stores/sessionStore';
import type { Session, SignInRequest } from '@/types/api';

import { type SessionDependencies, startSessionServices } from './sessionServices';
import { type Account, createSessionStorage, type Credentials } from './sessionStorage';

export interface SignInInput extends SignInRequest {
  /** Required in a build without a server address. */
  serverAddress?: string;
}

export interface AuthService {
  store: SessionStore;
  /** keyValueStore, with writes that evict cached data when storage is full. */
  durableStore: KeyValueStore;
  /** Restores the stored session, without a request. */
  start: () => Promise<void>;
  /** Stops all background work and leaves the stored session as it is. */
  stop: () => Promise<void>;
  /** Rejects with ApiError or ConnectionError. */
  signIn: (input: SignInInput) => Promise<void>;
  signOut: () => Promise<void>;
  /** Adopts a newer token, user and permissions of the signed-in user. */
  replaceSession: (session: Session) => Promise<void>;
}

export function createAuthService(dependencies: SessionDependencies): AuthService {
  const { apiBaseUrl, keyValueStore, secureStore, transport } = dependencies;
  const store = createSessionStore();
  const durableStore = createDurableStore(
    keyValueStore,
    async () => store.getState().services?.cache.freeSpace() ?? false,
  );
  const sessionStorage = createSessionStorage(durableStore, secureStore);
  const runSerially = createSerialExecutor();
  let credentials: Credentials | undefined;

  async function openSession(account: Account, newCredentials: Credentials): Promise<void> {
    credentials = newCredentials;
    const { userId, serverAddress } = newCredentials;
    const services = await startSessionServices({
      dependencies,
      userId,
      serverAddress,
      getToken: () => (credentials?.userId === userId ? credentials.token : undefined),
      renewSession,
    });
    store.setState({ status: 'signedIn', account, services, serverAddress, signOutReason: undefined });
    void renewSession();
  }

  async function closeSession(signOutReason?: SignOutReason): Promise<void> {
    const { services } = store.getState();
    if (!services || !credentials) {
      return;
    }
    const { userId } = credentials;
    await sessionStorage.deleteAccount();
    credentials = undefined;
    services.stop();
    store.setState({ status: 'signedOut', account: undefined, services: undefined, signOutReason });
    await services.cache.destroy();
    await sessionStorage.deleteCredentials(userId);
  }

  async function restoreSession(): Promise<void> {
    store.setState({ serverAddress: apiBaseUrl ?? (await sessionStorage.readLastServerAddress()) });
    const account = await sessionStorage.readAccount();
    const storedCredentials = await sessionStorage.listCredentials();
    const ownCredentials = storedCredentials.find(({ userId }) => userId === account?.user.id);
    if (account && ownCredentials) {
      return openSession(account, ownCredentials);
    }
    store.setState({ status: 'signedOut' });
    // The app can be killed part of the way through a sign-out.
    await deleteCachedData(keyValueStore);
  }

  async function saveSession({ token, ...account }: Session, serverAddress: string): Promise<Credentials> {
    const newCredentials = { userId: account.user.id, serverAddress, token };
    await sessionStorage.saveCredentials(newCredentials);
    await sessionStorage.saveAccount(account);
    return newCredentials;
  }

  async function signIn({ serverAddress: typedAddress, email, password }: SignInInput): Promise<void> {
    const baseUrl = (apiBaseUrl ?? typedAddress)?.trim().replace(/\/+$/, '');
    if (baseUrl === undefined) {
      throw new Error('serverAddress is required when apiBaseUrl is undefined');
    }
    const api = createApiClient({ baseUrl, transport, getToken: () => undefined });
    const session = await api.post('/auth/login', { body: { email, password } });
    await runSerially(async () => {
      await closeSession();
      const { user, permissions } = session;
      await openSession({ user, permissions }, await saveSession(session, baseUrl));
    });
  }

  async function adoptSession(session: Session): Promise<void> {
    if (credentials?.userId === session.user.id) {
      credentials = await saveSession(session, credentials.serverAddress);
      store.setState({ account: { user: session.user, permissions: session.permissions } });
    }
  }

  /**
   * Exchanges the token for a new one, or signs out if the server refuses it. Any other 401 only prompts
   * this check, because its request may have carried a token that a password change has since replaced.
   */
  async function renewSession(): Promise<void> {
    const sentCredentials = credentials;
    if (!sentCredentials) {
      return;
    }
    const { serverAddress: baseUrl, token } = sentCredentials;
    const runIfCurrent = (task: () => Promise<void>) =>
      runSerially(async () => (credentials === sentCredentials ? task() : undefined));
    try {
      const session = await createApiClient({ baseUrl, transport, getToken: () => token }).post(
        '/auth/refresh',
      );
      await runIfCurrent(() => adoptSession(session));
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        await runIfCurrent(() =>
          closeSession(error.body.code === 'user_deactivated' ? 'deactivated' : 'expired'),
        );
      }
    }
  }

  return {
    store,
    durableStore,
    // Unreadable storage leads to Sign-in rather than to an endless splash screen.
    start: () => runSerially(restoreSession).catch(() => store.setState({ status: 'signedOut' })),
    stop: () =>
      runSerially(async () => {
        credentials = undefined;
        store.getState().services?.stop();
      }),
    signIn,
    signOut: () => runSerially(() => closeSession()),
    replaceSession: (session) => runSerially(() => adoptSession(session)),
  };
}
