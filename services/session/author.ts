import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import type { Dependencies } from '@/services/dependencies';
import { startUploader, type Uploader } from '@/services/write-queue/uploader';
import { openWriteQueue, type WriteQueue } from '@/services/write-queue/writeQueue';

import type { Credentials } from './sessionStorage';

/** A user whose token is on the device: signed in, or signed out with unfinished uploads. */
export interface Author {
  /** Replaced at each renewal. */
  credentials: Credentials;
  queue: WriteQueue;
  uploader: Uploader;
  createApi: () => ApiClient;
}

export async function openAuthor(
  credentials: Credentials,
  dependencies: Pick<Dependencies, 'transport' | 'keyValueStore' | 'fileStore' | 'createId'>,
): Promise<Author> {
  const { transport, fileStore } = dependencies;

  function createApi(): ApiClient {
    const { serverAddress, token } = author.credentials;
    return createApiClient({ baseUrl: serverAddress, transport, getToken: () => token });
  }

  const queue = await openWriteQueue({ ...dependencies, userId: credentials.userId });
  const uploader = startUploader({ queue, fileStore, getApi: createApi });
  const author: Author = { credentials, queue, uploader, createApi };
  return author;
}
