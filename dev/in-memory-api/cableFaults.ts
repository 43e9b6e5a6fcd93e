import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import type { Asset, CableFault, CreateCableFaultRequest, Fault } from '@/types/api';

import { commitUpdate } from './commit';
import { publishTopics } from './events';
import { cancelFaultWithReason } from './faults';
import { runOnce } from './idempotency';
import { getPage } from './pagination';
import {
  getActiveAsset,
  getCableFault,
  getCableFaultCode,
  getOpenCableFault,
  listActiveAssets,
  listFaults,
  requireNoOpenTickets,
} from './queries';
import { createInvalidFieldError, getById, requireAssetLimit } from './refusals';
import { defineRoute, type Scope } from './router';
import { type ApiState, createId, type StoredCableFault } from './state';

export const cableFaultRoutes = [
  defineRoute('get', '/cable-faults', 'read_assets', ({ state }, { query }) => {
    const matches = state.cableFaults.filter(({ status }) =>
      query.status ? status === query.status : status !== 'closed',
    );
    return getPage(matches.map(({ id }) => getCableFault(state, id)).reverse(), query);
  }),

  defineRoute('get', '/cable-faults/{id}', 'read_assets', ({ state }, { path }) =>
    getCableFault(state, path.id),
  ),

  defineRoute('post', '/cable-faults', 'manage_cable_faults', (scope, { body }) =>
    runOnce(scope, body.device_created_id, () => createCableFault(scope, body)),
  ),

  defineRoute('patch', '/cable-faults/{id}', 'manage_cable_faults', (scope, { path, body }) => {
    const { state, now } = scope;
    const cableFault = getOpenCableFault(state, path.id);
    if (body.status === 'closed') {
      requireNoOpenTickets(getCableFault(state, path.id).tickets);
    }
    if (body.asset_ids) {
      replaceAssets(scope, cableFault, includeCircuits(state, body.asset_ids, cableFault.asset_ids));
    }
    cableFault.status = body.status ?? cableFault.status;
    cableFault.section_note = body.section_note?.trim() ?? cableFault.section_note;
    cableFault.authority_ref = body.authority_ref?.trim() ?? cableFault.authority_ref;
    if (body.status === 'closed') {
      cableFault.closed_at = now;
      const faults = listOpenFaults(state, path.id).map((fault): Fault => ({
        ...fault,
        status: 'fixed',
        fixed_at: now,
      }));
      commitUpdate(scope, { faults });
    }
    publishTopics(state, 'cable_faults', 'faults');
    return getCableFault(state, path.id);
  }),
];

export function createCableFault(scope: Scope, request: CreateCableFaultRequest): CableFault {
  const { state, user, now } = scope;
  const assetIds = includeCircuits(state, request.asset_ids, []);
  if (assetIds.length < 2 && !isFeederPillar(state, getActiveAsset(state, assetIds[0]))) {
    throw createInvalidFieldError('asset_ids', 'needs two or more assets, or a feeder pillar');
  }
  const cableFault: StoredCableFault = {
    id: createId(state),
    number: ++state.counters.cableFault,
    status: request.status ?? 'reported',
    section_note: request.section_note?.trim() ?? '',
    authority_ref: request.authority_ref?.trim() ?? '',
    raised_by: user.id,
    raised_at: now,
    asset_ids: [],
  };
  state.cableFaults.push(cableFault);
  replaceAssets(scope, cableFault, assetIds);
  return getCableFault(state, cableFault.id);
}

function isFeederPillar(state: ApiState, asset: Asset): boolean {
  return getById(state.asset_types, 'asset type', asset.type_id).is_feeder_pillar;
}

/** Expands only the pillars that are new, so an asset can be taken off while its pillar stays. */
function includeCircuits(state: ApiState, requestedIds: string[], currentIds: string[]): string[] {
  const addedIds = requestedIds
    .filter((id) => !currentIds.includes(id))
    .map((id) => getActiveAsset(state, id).id);
  const suppliedIds = listActiveAssets(state)
    .filter((asset) => asset.circuit_id && addedIds.includes(asset.circuit_id))
    .map((asset) => asset.id);
  return requireAssetLimit(
    [...new Set([...requestedIds, ...suppliedIds])],
    'asset_ids with its circuits',
    2000,
  );
}

function listOpenFaults(state: ApiState, cableFaultId: string): Fault[] {
  return listFaults(state).filter(
    (fault) => fault.cable_fault_id === cableFaultId && fault.status === 'open',
  );
}

function replaceAssets(scope: Scope, cableFault: StoredCableFault, assetIds: string[]): void {
  const { state, user, now } = scope;
  const faultCode = getCableFaultCode(state);
  const raisedFaults = assetIds
    .filter((id) => !cableFault.asset_ids.includes(id))
    .map((asset_id): Fault => ({
      id: createId(state),
      number: UNASSIGNED_NUMBER,
      asset_id,
      fault_code_id: faultCode.id,
      priority: faultCode.default_priority,
      source: 'staff',
      status: 'open',
      raised_by: user.id,
      raised_at: now,
      cable_fault_id: cableFault.id,
      notes: [],
    }));
  const cancelledFaults = listOpenFaults(state, cableFault.id)
    .filter((fault) => !assetIds.includes(fault.asset_id))
    .map((fault) => cancelFaultWithReason(fault, 'Not affected by the cable fault'));
  cableFault.asset_ids = assetIds;
  commitUpdate(scope, { faults: [...raisedFaults, ...cancelledFaults] });
}
