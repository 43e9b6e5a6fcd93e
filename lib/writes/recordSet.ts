import type { Asset, AssetSummary, Fault, Lookups, Ticket, TicketReference, WorkRecord } from '@/types/api';

/** The assets and tickets that writes apply to. On a device it holds only what is cached. */
export interface RecordSet {
  assets: Map<string, Asset>;
  tickets: Map<string, Ticket>;
  /** The id of the existing fault for the id of each report that was its duplicate. */
  faultIdsByDuplicateId: Map<string, string>;
}

/** The records that a rule created or changed. saveRecords updates their embedded copies. */
export interface RecordUpdate {
  assets?: Asset[];
  tickets?: Ticket[];
  /** Changed tickets that are known only from the assets that refer to them. */
  ticketReferences?: TicketReference[];
  faults?: Fault[];
  workRecords?: WorkRecord[];
}

export type WriteLookups = Pick<Lookups, 'organisation' | 'asset_types' | 'fault_codes' | 'users'>;

export function toAssetSummary(asset: AssetSummary): AssetSummary {
  const { id, type_id, reference, lat, lng, street, location_description, status, version } = asset;
  return { id, type_id, reference, lat, lng, street, location_description, status, version };
}

export function findAssetFault(asset: Asset, faultId: string): Fault | undefined {
  return (
    asset.unresolved_faults.find((fault) => fault.id === faultId) ??
    asset.history.find((entry) => entry.id === faultId)?.fault
  );
}

export function findFault(records: RecordSet, faultId: string): Fault | undefined {
  for (const asset of records.assets.values()) {
    const fault = findAssetFault(asset, faultId);
    if (fault) {
      return fault;
    }
  }
  return [...records.tickets.values()].flatMap((ticket) => ticket.faults).find(({ id }) => id === faultId);
}

export function findTicketReference(records: RecordSet, ticketId: string): TicketReference | undefined {
  return (
    records.tickets.get(ticketId) ??
    [...records.assets.values()].flatMap((asset) => asset.open_tickets).find(({ id }) => id === ticketId)
  );
}
