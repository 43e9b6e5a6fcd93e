import { compareDesc } from 'date-fns';

import { appendMissing, groupBy, indexById, upsertById } from '@/lib/collections';
import { isTicketOpen, toTicketReference } from '@/lib/tickets/ticketRules';
import type {
  Asset,
  Fault,
  HistoryEntry,
  Ticket,
  TicketAsset,
  TicketReference,
  WorkRecord,
} from '@/types/api';

import { deriveAssetStatus, isFaultUnresolved } from './deriveAssetStatus';
import { type RecordSet, type RecordUpdate, toAssetSummary } from './recordSet';

/** A RecordUpdate, indexed so that saving a ticket of 2,000 assets takes linear time. */
interface IndexedUpdate {
  ticketReferences: Map<string, TicketReference>;
  ticketLinksByAssetId: Map<string, { ticket: Ticket; ticketAsset: TicketAsset }[]>;
  faultsByAssetId: Map<string, Fault[]>;
  workRecordsByAssetId: Map<string, WorkRecord[]>;
}

/**
 * Stores update in records and brings every embedded copy and derived value in line with it.
 * It replaces entries of records without modifying them, and returns the replacements.
 */
export function saveRecords(
  records: RecordSet,
  update: RecordUpdate,
): { assets: Asset[]; tickets: Ticket[] } {
  const { assets = [], tickets = [], ticketReferences = [], faults = [], workRecords = [] } = update;
  assets.forEach((asset) => records.assets.set(asset.id, asset));
  tickets.forEach((ticket) => records.tickets.set(ticket.id, ticket));

  const ticketLinks = tickets.flatMap((ticket) =>
    ticket.assets.map((ticketAsset) => ({ ticket, ticketAsset })),
  );
  const index: IndexedUpdate = {
    ticketReferences: indexById([...tickets, ...ticketReferences].map(toTicketReference)),
    ticketLinksByAssetId: groupBy(ticketLinks, (link) => link.ticketAsset.id),
    faultsByAssetId: groupBy(faults, (fault) => fault.asset_id),
    workRecordsByAssetId: groupBy(workRecords, (workRecord) => workRecord.asset_id),
  };
  const assetIds = new Set([
    ...assets.map((asset) => asset.id),
    ...ticketReferences.flatMap((reference) => listOutstandingAssetIds(records, reference.id)),
    ...index.ticketLinksByAssetId.keys(),
    ...index.faultsByAssetId.keys(),
    ...index.workRecordsByAssetId.keys(),
  ]);

  const savedAssets = [...assetIds]
    .flatMap((id) => records.assets.get(id) ?? [])
    .map((asset) => refreshAsset(asset, index));
  savedAssets.forEach((asset) => records.assets.set(asset.id, asset));

  const savedTickets = [...records.tickets.values()]
    .filter((ticket) => ticket.asset_ids.some((id) => assetIds.has(id)))
    .map((ticket) => refreshTicket(ticket, index, records));
  savedTickets.forEach((ticket) => records.tickets.set(ticket.id, ticket));

  return { assets: savedAssets, tickets: savedTickets };
}

function listOutstandingAssetIds(records: RecordSet, ticketId: string): string[] {
  return [...records.assets.values()]
    .filter((asset) => asset.open_tickets.some((ticket) => ticket.id === ticketId))
    .map((asset) => asset.id);
}

function refreshFault(fault: Fault, update: IndexedUpdate): Fault {
  const ticket = fault.ticket && update.ticketReferences.get(fault.ticket.id);
  return ticket ? { ...fault, ticket } : fault;
}

function refreshAsset(asset: Asset, update: IndexedUpdate): Asset {
  const faults = upsertById(asset.unresolved_faults, update.faultsByAssetId.get(asset.id) ?? []);
  const refreshedAsset: Asset = {
    ...asset,
    unresolved_faults: faults.filter(isFaultUnresolved).map((fault) => refreshFault(fault, update)),
    open_tickets: refreshOpenTickets(asset, update),
    history: refreshHistory(asset, update),
  };
  return { ...refreshedAsset, status: deriveAssetStatus(refreshedAsset) };
}

function refreshOpenTickets(asset: Asset, update: IndexedUpdate): TicketReference[] {
  const links = update.ticketLinksByAssetId.get(asset.id) ?? [];
  const outstandingTickets = links.filter((link) => !link.ticketAsset.done_at).map((link) => link.ticket);
  const doneTicketIds = (update.workRecordsByAssetId.get(asset.id) ?? []).map((record) => record.ticket_id);
  const remainingTickets = asset.open_tickets.filter((ticket) => !doneTicketIds.includes(ticket.id));
  return upsertById(remainingTickets, outstandingTickets)
    .map((ticket) => update.ticketReferences.get(ticket.id) ?? ticket)
    .filter(isTicketOpen);
}

function refreshHistory(asset: Asset, update: IndexedUpdate): HistoryEntry[] {
  const faultEntries = (update.faultsByAssetId.get(asset.id) ?? []).map((fault): HistoryEntry => ({
    id: fault.id,
    kind: 'fault',
    occurred_at: fault.raised_at,
    user_id: fault.raised_by,
    fault,
  }));
  const ticketEntries = (update.ticketLinksByAssetId.get(asset.id) ?? []).map(({ ticket }): HistoryEntry => ({
    id: ticket.id,
    kind: 'ticket',
    occurred_at: ticket.created_at,
    user_id: ticket.created_by,
  }));
  const workEntries = (update.workRecordsByAssetId.get(asset.id) ?? []).map((workRecord): HistoryEntry => ({
    id: workRecord.id,
    kind: 'work',
    occurred_at: workRecord.done_at,
    user_id: workRecord.done_by,
    work_record: workRecord,
  }));
  // The sort is stable, so of the entries of one instant the last one added comes first.
  const oldestFirst = upsertById([...asset.history].reverse(), faultEntries);
  return appendMissing(oldestFirst, [...ticketEntries, ...workEntries])
    .map((entry) => ({
      ...entry,
      fault: entry.fault && refreshFault(entry.fault, update),
      ticket: update.ticketReferences.get(entry.id) ?? entry.ticket,
    }))
    .reverse()
    .sort((first, second) => compareDesc(first.occurred_at, second.occurred_at));
}

function refreshTicket(ticket: Ticket, update: IndexedUpdate, records: RecordSet): Ticket {
  const linkedFaultIds = new Set(ticket.fault_ids);
  const updatedFaults = ticket.asset_ids
    .flatMap((id) => update.faultsByAssetId.get(id) ?? [])
    .filter((fault) => fault.ticket?.id === ticket.id || linkedFaultIds.has(fault.id));
  const faults = upsertById(ticket.faults, updatedFaults).map((fault) => refreshFault(fault, update));
  const faultsByAssetId = groupBy(faults.filter(isFaultUnresolved), (fault) => fault.asset_id);
  const faultsByPriority = faults
    .filter((fault) => fault.status !== 'cancelled')
    .sort((first, second) => first.priority.localeCompare(second.priority));
  const workRecords = ticket.asset_ids
    .flatMap((id) => update.workRecordsByAssetId.get(id) ?? [])
    .filter((workRecord) => workRecord.ticket_id === ticket.id);

  const assets = ticket.assets.map((ticketAsset): TicketAsset => {
    const asset = records.assets.get(ticketAsset.id);
    if (asset) {
      return { ...ticketAsset, ...toAssetSummary(asset) };
    }
    // Without the asset's details, its status can follow only from this ticket.
    const status = deriveAssetStatus({
      status: ticketAsset.status,
      unresolved_faults: faultsByAssetId.get(ticketAsset.id) ?? [],
      open_tickets: ticketAsset.done_at ? [] : [ticket],
    });
    return { ...ticketAsset, status };
  });

  return {
    ...ticket,
    assets,
    first_asset: toAssetSummary(assets.find(({ id }) => id === ticket.first_asset.id) ?? ticket.first_asset),
    done_count: assets.filter((asset) => asset.done_at).length,
    faults,
    fault_ids: faults.map((fault) => fault.id),
    fault_code_ids: [...new Set(faultsByPriority.map((fault) => fault.fault_code_id))],
    work_records: appendMissing(ticket.work_records, workRecords),
  };
}
