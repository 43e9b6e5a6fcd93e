import type { KeyValueStore, SecureStore } from '@/services/dependencies';
import type { Session } from '@/types/api';

const ACCOUNT_KEY = 'session:v1:account';
const LAST_SERVER_ADDRESS_KEY = 'session:v1:last-server-address';
const SERVER_ADDRESS_KEY_PREFIX = 'session:v1:server-address:';
const TOKEN_KEY_PREFIX = 'token.v1.';

export type Account = Omit<Session, 'token'>;

export interface Credentials {
  userId: string;
  serverAddress: string;
  token: string;
}

export interface SessionStorage {
  /** The signed-in user. */
  readAccount: () => Promise<Account | undefined>;
  saveAccount: (account: Account) => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** The credentials of the signed-in user, and of signed-out users whose uploads are unfinished. */
  listCredentials: () => Promise<Credentials[]>;
  saveCredentials: (credentials: Credentials) => Promise<void>;
  deleteCredentials: (userId: string) => Promise<void>;
  readLastServerAddress: () => Promise<string | undefined>;
}

/** Tokens are found only through keyValueStore, because the iOS keychain outlives an uninstalled app. */
export function createSessionStorage(keyValueStore: KeyValueStore, secureStore: SecureStore): SessionStorage {
  async function readCredentials(userId: string): Promise<Credentials | undefined> {
    const serverAddress = await keyValueStore.getItem(SERVER_ADDRESS_KEY_PREFIX + userId);
    const token = await secureStore.getItem(TOKEN_KEY_PREFIX + userId);
    return serverAddress !== null && token !== null ? { userId, serverAddress, token } : undefined;
  }

  return {
    async readAccount() {
      const json = await keyValueStore.getItem(ACCOUNT_KEY);
      return json === null ? undefined : JSON.parse(json);
    },
    saveAccount: (account) => keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account)),
    deleteAccount: () => keyValueStore.removeItem(ACCOUNT_KEY),
    async listCredentials() {
      const userIds = (await keyValueStore.getAllKeys())
        .filter((key) => key.startsWith(SERVER_ADDRESS_KEY_PREFIX))
        .map((key) => key.slice(SERVER_ADDRESS_KEY_PREFIX.length));
      return (await Promise.all(userIds.map(readCredentials))).filter((entry) => entry !== undefined);
    },
    async saveCredentials({ userId, serverAddress, token }) {
      await keyValueStore.setItem(SERVER_ADDRESS_KEY_PREFIX + userId, serverAddress);
      await keyValueStore.setItem(LAST_SERVER_ADDRESS_KEY, serverAddress);
      await secureStore.setItem(TOKEN_KEY_PREFIX + userId, token);
    },
    async deleteCredentials(userId) {
      await secureStore.removeItem(TOKEN_KEY_PREFIX + userId);
      await keyValueStore.removeItem(SERVER_ADDRESS_KEY_PREFIX + userId);
    },
    readLastServerAddress: async () => (await keyValueStore.getItem(LAST_SERVER_ADDRESS_KEY)) ?? undefined,
  };
}
