import { randomUUID } from 'node:crypto';

import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { AssetSummary, CreateFaultPayload } from '@/types/api';

export function buildFaultReport(
  assetId: string,
  fields: Partial<CreateFaultPayload> = {},
): FieldWrite<'create_fault'> {
  return { kind: 'create_fault', payload: { ...fields, id: randomUUID(), asset_id: assetId } };
}

export function buildFaultNote(faultId: string, note: string): FieldWrite {
  return { kind: 'add_fault_note', payload: { fault_id: faultId, note } };
}

export function buildFaultUndo(faultId: string): FieldWrite {
  return { kind: 'cancel_fault', payload: { fault_id: faultId } };
}

/** A new asset with the type and position of template. */
export function buildNewAsset(
  { type_id, lat, lng }: AssetSummary,
  reference: string,
): FieldWrite<'create_asset'> {
  return {
    kind: 'create_asset',
    payload: { id: randomUUID(), type_id, lat, lng, reference, street: 'High Street' },
  };
}

/** One work record that installs a 40 W lantern. */
export function buildCompletion(
  ticketId: string,
  assetId: string,
  notes = '',
): FieldWrite<'complete_ticket'> {
  const component_changes = [{ new_component: { id: randomUUID(), kind: 'Lantern', wattage_w: 40 } }];
  const workRecord = {
    id: randomUUID(),
    asset_id: assetId,
    work_type: 'Lantern replaced',
    notes,
    component_changes,
  };
  return { kind: 'complete_ticket', payload: { ticket_id: ticketId, work_records: [workRecord] } };
}
