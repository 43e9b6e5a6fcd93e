import { indexById } from '@/lib/collections';
import type { Asset, AssetSummary, Ticket } from '@/types/api';

import { createAsset, patchSummaryFields, updateAsset } from './assetWrites';
import { completeTicket } from './completeTicket';
import { addFaultNote, cancelFault, createFault } from './faultWrites';
import type { PendingWrite } from './fieldWrite';
import type { RecordSet, RecordUpdate, WriteLookups } from './recordSet';
import { saveRecords } from './saveRecords';
import { createOwnTicket, startTicket, unstartTicket } from './ticketWrites';

/**
 * Returns serverData as it will be once the server has applied writes, followed by the records that they
 * create. Other records keep their identity, and no version changes. serverData may already contain a write.
 */
export function applyPendingWrites(
  serverData: { assets: readonly Asset[]; tickets: readonly Ticket[] },
  writes: readonly PendingWrite[],
  lookups: WriteLookups,
): { assets: Asset[]; tickets: Ticket[] } {
  const records: RecordSet = {
    assets: indexById(serverData.assets),
    tickets: indexById(serverData.tickets),
    faultIdsByDuplicateId: new Map(),
  };
  for (const write of writes) {
    saveRecords(records, evaluateWrite(records, write, lookups));
  }
  return { assets: [...records.assets.values()], tickets: [...records.tickets.values()] };
}

/** Returns the records that write creates or changes. It skips those that records does not hold. */
export function evaluateWrite(records: RecordSet, write: PendingWrite, lookups: WriteLookups): RecordUpdate {
  switch (write.kind) {
    case 'create_fault':
      return createFault(records, write, lookups);
    case 'cancel_fault':
      return cancelFault(records, write);
    case 'add_fault_note':
      return addFaultNote(records, write);
    case 'create_own_ticket':
      return createOwnTicket(records, write, lookups);
    case 'start_ticket':
      return startTicket(records, write);
    case 'unstart_ticket':
      return unstartTicket(records, write);
    case 'complete_ticket':
      return completeTicket(records, write, lookups);
    case 'create_asset':
      return createAsset(records, write);
    case 'update_asset':
      return updateAsset(records, write, lookups);
  }
}

/**
 * The closest estimate for an asset whose faults and tickets are not cached.
 * Returns summary itself when no write names the asset.
 */
export function applyPendingWritesToSummary(
  summary: AssetSummary,
  writes: readonly PendingWrite[],
): AssetSummary {
  const isUndone = (faultId: string) =>
    writes.some(({ kind, payload }) => kind === 'cancel_fault' && payload.fault_id === faultId);

  let result = summary;
  for (const { kind, payload } of writes) {
    if (kind === 'create_fault' && payload.asset_id === summary.id && !isUndone(payload.id)) {
      result = { ...result, status: 'faulty' };
    } else if (kind === 'update_asset' && payload.asset_id === summary.id) {
      result = patchSummaryFields(result, payload);
    } else if (kind === 'complete_ticket') {
      const workRecord = payload.work_records.find((record) => record.asset_id === summary.id);
      result = workRecord ? { ...result, status: workRecord.needs_return_visit ? 'faulty' : 'ok' } : result;
    }
  }
  return summary.status === 'removed' ? summary : result;
}
