import { groupBy } from '@/lib/collections';
import { createRecordMatcher } from '@/lib/tickets/recordSearch';
import { isFaultUnresolved } from '@/lib/writes/deriveAssetStatus';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { Fault, FaultDetail } from '@/types/api';

import { commitUpdate } from './commit';
import { getPage } from './pagination';
import { getCableFault, getFault, listFaults } from './queries';
import { createConflictError, getById } from './refusals';
import { defineRoute } from './router';
import { type ApiState, createId } from './state';
import { applyWrite } from './writes';

export const faultRoutes = [
  defineRoute('get', '/faults', 'read_assets', ({ state }, { query }) => {
    const matchesSearch = createRecordMatcher('F', query.search);
    const matches = listFaults(state).filter(
      (fault) =>
        (query.status ? fault.status === query.status : isFaultUnresolved(fault)) &&
        (!query.priority || fault.priority === query.priority) &&
        (!query.source || fault.source === query.source) &&
        (!query.fault_code_id || fault.fault_code_id === query.fault_code_id) &&
        matchesSearch(fault.number, [getById(state.assets, 'asset', fault.asset_id)]),
    );
    const page = getPage(collapseCableFaults(matches).sort(compareFaults), query);
    return { ...page, items: page.items.map((fault) => toFaultDetail(state, fault)) };
  }),

  defineRoute('get', '/faults/counts', 'read_assets', ({ state }) => {
    const faults = collapseCableFaults(listFaults(state).filter(isFaultUnresolved));
    const openFaults = faults.filter((fault) => fault.status === 'open');
    return {
      open_count: openFaults.length,
      open_p1_count: openFaults.filter((fault) => fault.priority === 'p1').length,
      ticketed_count: faults.length - openFaults.length,
      cable_fault_count: faults.filter((fault) => fault.cable_fault_id).length,
    };
  }),

  defineRoute('get', '/faults/{id}', 'read_assets', ({ state }, { path }) =>
    toFaultDetail(state, getFault(state, path.id)),
  ),

  defineRoute('post', '/faults', 'report_faults', (scope, { body }) => {
    const payload = { ...body, id: body.id ?? createId(scope.state) };
    const { recordId, isDuplicate } = applyWrite(
      scope,
      { kind: 'create_fault', payload },
      body.device_created_id,
    );
    if (isDuplicate) {
      throw createConflictError('already_reported', `fault ${recordId} has the same asset and code`, {
        existing_fault_id: recordId,
      });
    }
    return toFaultDetail(scope.state, getFault(scope.state, recordId));
  }),

  defineRoute('post', '/faults/cancel', 'manage_faults', (scope, { body }) => {
    const faults = body.fault_ids.map((id) => getFault(scope.state, id));
    if (!faults.every(isFaultUnresolved)) {
      throw createConflictError('fault_resolved', 'fault_ids names a fixed or cancelled fault');
    }
    if (faults.some((fault) => fault.cable_fault_id)) {
      throw createConflictError('fault_in_cable_fault', 'fault_ids names a fault of a cable fault');
    }
    commitUpdate(scope, { faults: faults.map((fault) => cancelFaultWithReason(fault, body.reason)) });
  }),
];

export function cancelFaultWithReason(fault: Fault, reason: string): Fault {
  return { ...fault, status: 'cancelled', cancel_reason: reason.trim(), ticket: undefined };
}

function toFaultDetail(state: ApiState, fault: Fault): FaultDetail {
  return {
    ...fault,
    asset: toAssetSummary(getById(state.assets, 'asset', fault.asset_id)),
    cable_fault: fault.cable_fault_id ? getCableFault(state, fault.cable_fault_id) : undefined,
  };
}

function collapseCableFaults(faults: Fault[]): Fault[] {
  return [...groupBy(faults, (fault) => fault.cable_fault_id ?? fault.id).values()].map(([fault]) => fault);
}

function compareFaults(first: Fault, second: Fault): number {
  const oldestFirst = first.raised_at.localeCompare(second.raised_at) || first.number - second.number;
  return isFaultUnresolved(first)
    ? first.status.localeCompare(second.status) ||
        first.priority.localeCompare(second.priority) ||
        oldestFirst
    : -oldestFirst;
}
