import type { SyncKind, SyncPayloads } from '@/types/api';

type WritePayloads = SyncPayloads & { create_fault: { id: string }; create_asset: { id: string } };

/** A change made in the field. The device sets every id, so that later writes can refer to its records. */
export type FieldWrite<Kind extends SyncKind = SyncKind> = {
  [Name in Kind]: { kind: Name; payload: WritePayloads[Name] };
}[Kind];

export interface WriteMetadata {
  device_created_id: string;
  occurred_at: string;
  user_id: string;
}

/** A write that the server has not acknowledged. */
export type PendingWrite<Kind extends SyncKind = SyncKind> = FieldWrite<Kind> & WriteMetadata;
