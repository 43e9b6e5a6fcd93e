import { createSerialExecutor } from '@/lib/async/serialExecutor';
import { createApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';
import type { Dependencies, KeyValueStore } from '@/services/dependencies';
import { createDurableStore } from '@/services/offline-cache/durableStore';
import { deleteCachedData } from '@/services/offline-cache/offlineCache';
import { createSessionStore, type SessionStore, type SignOutReason } from '@/stores/sessionStore';
import type { Session, SignInRequest } from '@/types/api';

import { type Author, openAuthor } from './author';
import { startSessionServices } from './sessionServices';
import { type Account, createSessionStorage, type Credentials } from './sessionStorage';

export type AuthDependencies = Pick<
  Dependencies,
  'apiBaseUrl' | 'transport' | 'connectivity' | 'keyValueStore' | 'secureStore' | 'fileStore' | 'createId'
>;

export interface SignInInput extends SignInRequest {
  /** Required in a build without a server address. */
  serverAddress?: string;
}

export interface AuthService {
  store: SessionStore;
  /** keyValueStore, with writes that evict cached data when storage is full. */
  durableStore: KeyValueStore;
  /** Restores the stored session without waiting for a request, and resumes every user's uploads. */
  start: () => Promise<void>;
  /** Stops all background work and leaves the stored session as it is. */
  stop: () => Promise<void>;
  /** Sends and fetches now what would otherwise wait for a timer. */
  syncNow: () => Promise<void>;
  /** Rejects with ApiError or ConnectionError. */
  signIn: (input: SignInInput) => Promise<void>;
  signOut: () => Promise<void>;
  /** Adopts a newer token, user and permissions of the signed-in user. */
  replaceSession: (session: Session) => Promise<void>;
}

export function createAuthService(dependencies: AuthDependencies): AuthService {
  const { apiBaseUrl, connectivity, fileStore, keyValueStore, secureStore, transport } = dependencies;
  const store = createSessionStore();
  const durableStore = createDurableStore(
    keyValueStore,
    async () => store.getState().services?.cache.freeSpace() ?? false,
  );
  const sessionStorage = createSessionStorage(durableStore, secureStore);
  const authorsByUserId = new Map<string, Author>();
  const runSerially = createSerialExecutor();
  let signedInAuthor: Author | undefined;
  let unsubscribeFromConnectivity = () => {};

  const drainQueues = () => authorsByUserId.forEach((author) => author.uploader.drainQueue());

  async function addAuthor(credentials: Credentials): Promise<Author> {
    const author = await openAuthor(credentials, { ...dependencies, keyValueStore: durableStore });
    author.queue.store.subscribe(() => void runSerially(removeFinishedAuthors));
    authorsByUserId.set(credentials.userId, author);
    return author;
  }

  /** A signed-out user's token stays on the device only while it has something to upload. */
  async function removeFinishedAuthors(): Promise<void> {
    for (const [userId, author] of authorsByUserId) {
      if (author !== signedInAuthor && !(await author.queue.hasUploads())) {
        author.uploader.stop();
        authorsByUserId.delete(userId);
        await sessionStorage.deleteCredentials(userId);
      }
    }
  }

  async function openSession(account: Account, author: Author): Promise<void> {
    const services = await startSessionServices({ dependencies, author, renewSession });
    services.lookupsStore.subscribe(() => {
      const { user } = store.getState().account ?? account;
      const listedUser = services.lookupsStore.getLookups()?.users.find(({ id }) => id === user.id);
      if (listedUser?.role !== user.role || listedUser.display_name !== user.display_name) {
        void renewSession();
      }
    });
    signedInAuthor = author;
    const { serverAddress } = author.credentials;
    store.setState({ status: 'signedIn', account, services, serverAddress, signOutReason: undefined });
  }

  async function closeSession(signOutReason?: SignOutReason): Promise<void> {
    const { services } = store.getState();
    if (!services) {
      return;
    }
    await sessionStorage.deleteAccount();
    signedInAuthor = undefined;
    store.setState({ status: 'signedOut', account: undefined, services: undefined, signOutReason });
    await services.cache.destroy().finally(services.stop);
    // A file that cannot be deleted must not fail the sign-out, or the sign-in that follows it.
    await fileStore.deleteCachedFiles().catch(() => {});
    await removeFinishedAuthors();
  }

  async function restoreSession(): Promise<void> {
    store.setState({ serverAddress: apiBaseUrl ?? (await sessionStorage.readLastServerAddress()) });
    for (const credentials of await sessionStorage.listCredentials()) {
      await addAuthor({ ...credentials, serverAddress: apiBaseUrl ?? credentials.serverAddress });
    }
    const account = await sessionStorage.readAccount();
    const author = account && authorsByUserId.get(account.user.id);
    if (author) {
      await openSession(account, author);
      void renewSession();
    } else {
      store.setState({ status: 'signedOut' });
      // The app can be killed part of the way through a sign-out.
      await deleteCachedData(keyValueStore);
    }
    unsubscribeFromConnectivity = connectivity.subscribe(drainQueues);
    await removeFinishedAuthors();
  }

  async function saveSession({ token, ...account }: Session, serverAddress: string): Promise<Author> {
    const credentials = { userId: account.user.id, serverAddress, token };
    const author = authorsByUserId.get(credentials.userId) ?? (await addAuthor(credentials));
    author.credentials = credentials;
    await sessionStorage.saveCredentials(credentials);
    await sessionStorage.saveAccount(account);
    return author;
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
      await openSession(
        { user: session.user, permissions: session.permissions },
        await saveSession(session, baseUrl),
      );
      drainQueues();
    });
  }

  async function adoptSession(session: Session): Promise<void> {
    if (signedInAuthor?.credentials.userId === session.user.id) {
      await saveSession(session, signedInAuthor.credentials.serverAddress);
      store.setState({ account: { user: session.user, permissions: session.permissions } });
      drainQueues();
    }
  }

  /**
   * Exchanges the token for a new one, or signs out if the server refuses it. Any other 401 only prompts
   * this check, because its request may have carried a token that a password change has since replaced.
   */
  async function renewSession(): Promise<void> {
    if (!signedInAuthor) {
      return;
    }
    const sentCredentials = signedInAuthor.credentials;
    const runIfCurrent = (task: () => Promise<void>) =>
      runSerially(async () => (signedInAuthor?.credentials === sentCredentials ? task() : undefined));
    try {
      const session = await signedInAuthor.createApi().post('/auth/refresh');
      await runIfCurrent(() => adoptSession(session));
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        const reason = error.body.code === 'user_deactivated' ? 'deactivated' : 'expired';
        await runIfCurrent(() => closeSession(reason));
      }
    }
  }

  async function stop(): Promise<void> {
    unsubscribeFromConnectivity();
    store.getState().services?.stop();
    authorsByUserId.forEach((author) => author.uploader.stop());
    authorsByUserId.clear();
    signedInAuthor = undefined;
    store.setState(store.getInitialState(), true);
  }

  return {
    store,
    durableStore,
    // Unreadable storage leads to Sign-in rather than to an endless splash screen.
    start: () => runSerially(restoreSession).catch(() => store.setState({ status: 'signedOut' })),
    stop: () => runSerially(stop),
    async syncNow() {
      drainQueues();
      await store.getState().services?.reconnect();
    },
    signIn,
    signOut: () => runSerially(() => closeSession()),
    replaceSession: (session) => runSerially(() => adoptSession(session)),
  };
}
