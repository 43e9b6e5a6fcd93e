import { buildChangeId } from './assetFields';
import type { FieldWrite, PendingWrite } from './fieldWrite';

export interface AffectedIds {
  assetIds: string[];
  ticketIds: string[];
  faultIds: string[];
}

/** The records that the payload of write names. */
export function listAffectedIds({ kind, payload }: FieldWrite): AffectedIds {
  const noIds: AffectedIds = { assetIds: [], ticketIds: [], faultIds: [] };
  switch (kind) {
    case 'create_fault':
      return { ...noIds, assetIds: [payload.asset_id], faultIds: [payload.id] };
    case 'cancel_fault':
    case 'add_fault_note':
      return { ...noIds, faultIds: [payload.fault_id] };
    case 'create_own_ticket':
      return { ...noIds, assetIds: [payload.asset_id], ticketIds: [payload.id] };
    case 'start_ticket':
    case 'unstart_ticket':
      return { ...noIds, ticketIds: [payload.ticket_id] };
    case 'complete_ticket':
      return {
        ...noIds,
        assetIds: payload.work_records.map((workRecord) => workRecord.asset_id),
        ticketIds: [payload.ticket_id],
      };
    case 'create_asset':
      return { ...noIds, assetIds: [payload.id] };
    case 'update_asset':
      return { ...noIds, assetIds: [payload.asset_id] };
  }
}

/** The ids of the work and change entries that write can add to an asset's history. */
export function listHistoryEntryIds(write: PendingWrite): string[] {
  if (write.kind === 'complete_ticket') {
    return write.payload.work_records.flatMap(({ id, custom = {} }) => [
      id,
      ...Object.keys(custom).map((key) => buildChangeId(id, key)),
    ]);
  }
  if (write.kind === 'update_asset') {
    const { custom = {}, component_changes = [], component_corrections = [], ...fields } = write.payload;
    const componentIndexes = [...component_changes, ...component_corrections].map((_, index) => index);
    return ['position', ...Object.keys(fields), ...Object.keys(custom), ...componentIndexes].map((key) =>
      buildChangeId(write.device_created_id, key),
    );
  }
  return [];
}
