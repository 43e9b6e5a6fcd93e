import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import type { Asset, Fault } from '@/types/api';

import type { PendingWrite, WriteMetadata } from './fieldWrite';
import { findDuplicateFault } from './findDuplicateFault';
import { findAssetFault, findFault, type RecordSet, type RecordUpdate, type WriteLookups } from './recordSet';

export function createFault(
  records: RecordSet,
  write: PendingWrite<'create_fault'>,
  lookups: WriteLookups,
): RecordUpdate {
  const { payload } = write;
  const asset = records.assets.get(payload.asset_id);
  const assetType = lookups.asset_types.find((type) => type.id === asset?.type_id);
  const faultCodeId = payload.fault_code_id ?? assetType?.default_fault_code_id;
  const faultCode = lookups.fault_codes.find((code) => code.id === faultCodeId);
  if (!asset || !faultCode || findAssetFault(asset, payload.id)) {
    return {};
  }

  const existingFault = findDuplicateFault(asset, faultCode.id, write.occurred_at);
  if (existingFault) {
    records.faultIdsByDuplicateId.set(payload.id, existingFault.id);
    return payload.note ? { faults: [appendNote(existingFault, payload.note, write)] } : {};
  }

  const ticket = findJoinedTicket(asset, faultCode.id);
  const isClerk = lookups.users.some((user) => user.id === write.user_id && user.role === 'clerk');
  const fault: Fault = {
    id: payload.id,
    number: UNASSIGNED_NUMBER,
    asset_id: asset.id,
    fault_code_id: faultCode.id,
    priority: faultCode.default_priority,
    source: isClerk ? 'public' : (payload.source ?? 'staff'),
    status: ticket ? 'ticketed' : 'open',
    raised_by: write.user_id,
    raised_at: write.occurred_at,
    notes: [],
    ticket,
  };
  return { faults: [appendNote(fault, payload.note ?? '', write)] };
}

/** A later repeat joins the ticket that holds the same code, so that one repair clears both. */
export function findJoinedTicket(
  asset: Pick<Asset, 'unresolved_faults'>,
  faultCodeId: string,
): Fault['ticket'] {
  return asset.unresolved_faults.find(
    (fault) => fault.fault_code_id === faultCodeId && fault.status === 'ticketed',
  )?.ticket;
}

/** The Undo of a duplicate report finds no fault with its id, and so does nothing. */
export function cancelFault(records: RecordSet, write: PendingWrite<'cancel_fault'>): RecordUpdate {
  const fault = findFault(records, write.payload.fault_id);
  return fault?.status === 'open' ? { faults: [{ ...fault, status: 'cancelled' }] } : {};
}

export function addFaultNote(records: RecordSet, write: PendingWrite<'add_fault_note'>): RecordUpdate {
  const { fault_id, note } = write.payload;
  const fault = findFault(records, records.faultIdsByDuplicateId.get(fault_id) ?? fault_id);
  return fault ? { faults: [appendNote(fault, note, write)] } : {};
}

function appendNote(fault: Fault, note: string, write: WriteMetadata): Fault {
  const text = note.trim();
  // The server gives a note its own id, so a note that it has stored is recognised by author and text.
  const isStored = fault.notes.some((stored) => stored.created_by === write.user_id && stored.text === text);
  if (!text || isStored) {
    return fault;
  }
  const { device_created_id: id, user_id: created_by, occurred_at: created_at } = write;
  return { ...fault, notes: [...fault.notes, { id, text, created_by, created_at }] };
}
