import type { Dependencies } from '@/services/dependencies';
import { createSessionStorage } from '@/services/session/sessionStorage';
import type { Session } from '@/types/api';

/** Writes what a sign-in leaves in storage, so the next launch is signed in. */
export async function storeSession(
  { keyValueStore, secureStore }: Pick<Dependencies, 'keyValueStore' | 'secureStore'>,
  serverAddress: string,
  { token, user, permissions }: Session,
) {
  const sessionStorage = createSessionStorage(keyValueStore, secureStore);
  await sessionStorage.saveCredentials({ userId: user.id, serverAddress, token });
  await sessionStorage.saveAccount({ user, permissions });
}
