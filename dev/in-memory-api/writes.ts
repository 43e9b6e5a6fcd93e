import { evaluateWrite } from '@/lib/writes/applyPendingWrites';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { listAffectedIds } from '@/lib/writes/listAffectedIds';
import type { ComponentInput, Permission, SyncKind } from '@/types/api';

import { requirePermission } from './access';
import { type ChangedIds, commitUpdate } from './commit';
import { runOnce } from './idempotency';
import { getActiveAsset, getFault, listActiveAssets } from './queries';
import { createConflictError, createForbiddenError, getById } from './refusals';
import type { Scope } from './router';
import { type ApiState, createId } from './state';

export interface WriteResult extends ChangedIds {
  /** The fault, ticket or asset that the write created or changed, or the fault that it duplicates. */
  recordId: string;
  isDuplicate: boolean;
}

const permissionsByKind: Record<SyncKind, Permission> = {
  create_fault: 'report_faults',
  cancel_fault: 'report_faults',
  add_fault_note: 'report_faults',
  create_own_ticket: 'complete_work',
  start_ticket: 'complete_work',
  unstart_ticket: 'complete_work',
  complete_ticket: 'complete_work',
  create_asset: 'edit_assets',
  update_asset: 'edit_assets',
};

/** Applies write by the rules that the app uses for its queue, for /sync and the direct endpoints alike. */
export function applyWrite(
  scope: Scope,
  write: FieldWrite,
  deviceCreatedId = createId(scope.state),
): WriteResult {
  const { state, user, now } = scope;
  return runOnce(scope, deviceCreatedId, () => {
    requirePermission(user, permissionsByKind[write.kind]);
    validateWrite(scope, write);
    for (const component of listNewComponents(write)) {
      component.id ??= createId(state);
    }
    const pendingWrite = { ...write, device_created_id: deviceCreatedId, occurred_at: now, user_id: user.id };
    const changed = commitUpdate(scope, evaluateWrite(state, pendingWrite, state));

    const named = listAffectedIds(write);
    const [namedId] = [...named.faultIds, ...named.ticketIds, ...named.assetIds];
    const existingFaultId = state.faultIdsByDuplicateId.get(namedId);
    return {
      recordId: existingFaultId ?? namedId,
      isDuplicate: write.kind === 'create_fault' && existingFaultId !== undefined,
      assetIds: [...named.assetIds, ...changed.assetIds],
      ticketIds: [...named.ticketIds, ...changed.ticketIds],
    };
  });
}

function validateWrite(scope: Scope, { kind, payload }: FieldWrite): void {
  const { state } = scope;
  switch (kind) {
    case 'create_fault':
      getActiveAsset(state, payload.asset_id);
      if (payload.fault_code_id) {
        getById(state.fault_codes, 'fault code', payload.fault_code_id);
      }
      break;
    case 'cancel_fault':
      validateUndo(scope, payload.fault_id);
      break;
    case 'add_fault_note':
      getFault(state, state.faultIdsByDuplicateId.get(payload.fault_id) ?? payload.fault_id);
      break;
    case 'create_own_ticket':
      getActiveAsset(state, payload.asset_id);
      break;
    case 'start_ticket':
    case 'unstart_ticket':
    case 'complete_ticket':
      getById(state.tickets, 'ticket', payload.ticket_id);
      break;
    case 'create_asset':
      getById(state.asset_types, 'asset type', payload.type_id);
      validateReference(state, payload.id, payload.reference);
      break;
    case 'update_asset':
      getById(state.assets, 'asset', payload.asset_id);
      validateReference(state, payload.asset_id, payload.reference);
      break;
  }
}

function validateUndo({ state, user }: Scope, faultId: string): void {
  if (state.faultIdsByDuplicateId.has(faultId)) {
    return;
  }
  const fault = getFault(state, faultId);
  if (fault.raised_by !== user.id) {
    throw createForbiddenError(`fault ${faultId} was raised by another user`);
  }
  if (fault.status === 'ticketed') {
    throw createConflictError('fault_ticketed', `fault ${faultId} is on a ticket`);
  }
}

function validateReference(state: ApiState, assetId: string, reference: string | undefined): void {
  const key = reference?.trim().toLowerCase();
  if (
    listActiveAssets(state).some((asset) => asset.id !== assetId && asset.reference.toLowerCase() === key)
  ) {
    throw createConflictError('reference_taken', `reference "${reference}" belongs to another asset`, {
      field_errors: [{ field: 'reference', message: 'belongs to another asset' }],
    });
  }
}

function listNewComponents({ kind, payload }: FieldWrite): ComponentInput[] {
  switch (kind) {
    case 'create_asset':
      return payload.components ?? [];
    case 'update_asset':
      return (payload.component_changes ?? []).flatMap((change) => change.new_component ?? []);
    case 'complete_ticket':
      return payload.work_records
        .flatMap((workRecord) => workRecord.component_changes ?? [])
        .flatMap((change) => change.new_component ?? []);
    default:
      return [];
  }
}
