import type { PendingWrite } from '@/lib/writes/fieldWrite';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';
import type { SyncResponse } from '@/types/api';

import { listCreatedIds, listReferencedIds } from './itemDependencies';

const MAX_BATCH_ITEM_COUNT = 200;
/** In characters. At three bytes each this stays below the server's 5 MB body limit. */
const MAX_BATCH_SIZE = 1_000_000;

const BASE_TIMEOUT_MS = 15_000;
const TIMEOUT_PER_ITEM_MS = 200;
const TIMEOUT_PER_CHARACTER_MS = 0.1;
/** The reply to a write on a ticket holds the details of all its assets, which can be 2,000. */
const TICKET_REPLY_TIMEOUT_MS = 75_000;

const INVALID_BODY_STATUSES = [400, 413, 422];

/**
 * The leading writes that fit in one request. It ends before a write that needs a record created in the same
 * batch, because the server's answer decides whether that write is sent, redirected or blocked.
 */
export function selectBatch(writes: readonly PendingWrite[]): PendingWrite[] {
  const batch: PendingWrite[] = [];
  const createdIds = new Set<string>();
  let size = 0;
  for (const write of writes.slice(0, MAX_BATCH_ITEM_COUNT)) {
    size += JSON.stringify(write).length;
    const isDependent = listReferencedIds(write).some((id) => createdIds.has(id));
    if (batch.length > 0 && (isDependent || size > MAX_BATCH_SIZE)) {
      break;
    }
    batch.push(write);
    listCreatedIds(write).forEach((id) => createdIds.add(id));
  }
  return batch;
}

/**
 * The response may answer only the leading writes. When the server refuses the body as a whole, the batch is
 * halved until the write at fault is alone, and only that one is rejected.
 */
export async function sendBatch(api: ApiClient, batch: PendingWrite[]): Promise<SyncResponse> {
  const items = batch.map(({ device_created_id, kind, occurred_at, payload }) => ({
    device_created_id,
    kind,
    occurred_at,
    payload,
  }));
  const timeoutMs =
    BASE_TIMEOUT_MS +
    (items.some(({ payload }) => 'ticket_id' in payload) ? TICKET_REPLY_TIMEOUT_MS : 0) +
    items.length * TIMEOUT_PER_ITEM_MS +
    JSON.stringify(items).length * TIMEOUT_PER_CHARACTER_MS;
  try {
    return await api.post('/sync', { body: { items }, timeoutMs });
  } catch (error) {
    if (!(error instanceof ApiError && INVALID_BODY_STATUSES.includes(error.status))) {
      throw error;
    }
    if (batch.length > 1) {
      return sendBatch(api, batch.slice(0, Math.ceil(batch.length / 2)));
    }
    const { device_created_id } = batch[0];
    return {
      results: [{ device_created_id, outcome: 'rejected', error: error.body }],
      assets: [],
      tickets: [],
    };
  }
}
