import { toCalendarDate } from '@/lib/format/dates';
import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import { isUnderGuarantee } from '@/lib/writes/components';
import type { RecordUpdate } from '@/lib/writes/recordSet';
import { saveRecords } from '@/lib/writes/saveRecords';
import type { Fault } from '@/types/api';

import { publishEvent } from './events';
import { getById } from './refusals';
import type { Scope } from './router';
import { type ApiState, createId } from './state';

const MAX_EVENT_ASSET_IDS = 20;

export interface ChangedIds {
  assetIds: string[];
  ticketIds: string[];
}

/** Saves update with what only the server adds: numbers, guarantee claims, versions and a live event. */
export function commitUpdate({ state, now }: Scope, update: RecordUpdate): ChangedIds {
  update.faults?.forEach((fault) => updateClaims(state, fault));
  const saved = saveRecords(state, {
    ...update,
    faults: update.faults?.map((fault) => allocateNumber(state, 'fault', fault)),
    tickets: update.tickets?.map((ticket) => allocateNumber(state, 'ticket', ticket)),
  });
  saved.tickets.forEach((ticket) => state.tickets.set(ticket.id, { ...ticket, version: ticket.version + 1 }));
  saveRecords(state, {
    assets: saved.assets.map((asset) => ({ ...asset, version: asset.version + 1, updated_at: now })),
  });

  const assetIds = saved.assets.map((asset) => asset.id);
  if (assetIds.length > 0) {
    publishEvent(state, {
      topics: ['assets', 'faults', 'tickets', 'cable_faults', 'claims', 'lookups'],
      asset_ids: assetIds.length <= MAX_EVENT_ASSET_IDS ? assetIds : undefined,
    });
  }
  return { assetIds, ticketIds: saved.tickets.map((ticket) => ticket.id) };
}

function allocateNumber<Item extends { number: number }>(
  state: ApiState,
  counter: 'fault' | 'ticket',
  record: Item,
): Item {
  return record.number === UNASSIGNED_NUMBER ? { ...record, number: ++state.counters[counter] } : record;
}

/** A new fault flags a claim for each component under guarantee. Cancelling it deletes the undecided ones. */
function updateClaims(state: ApiState, fault: Fault): void {
  if (fault.status === 'cancelled') {
    state.claims = state.claims.filter((claim) => claim.fault_id !== fault.id || claim.status !== 'flagged');
  }
  const faultCode = getById(state.fault_codes, 'fault code', fault.fault_code_id);
  if (fault.number !== UNASSIGNED_NUMBER || !faultCode.check_guarantees) {
    return;
  }
  const raisedOn = toCalendarDate(fault.raised_at, state.organisation.time_zone);
  for (const component of getById(state.assets, 'asset', fault.asset_id).components) {
    if (isUnderGuarantee(component, raisedOn)) {
      state.claims.push({
        id: createId(state),
        assetId: fault.asset_id,
        component_id: component.id,
        fault_id: fault.id,
        supplier: component.supplier,
        status: 'flagged',
        reason: '',
        created_at: fault.raised_at,
      });
    }
  }
}
