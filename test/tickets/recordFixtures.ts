import { applyPendingWrites } from '@/lib/writes/applyPendingWrites';
import type { FieldWrite, PendingWrite } from '@/lib/writes/fieldWrite';
import type { WriteLookups } from '@/lib/writes/recordSet';
import type { Asset, SyncKind, Ticket } from '@/types/api';

export const lookups = {
  organisation: { time_zone: 'Europe/London' },
  asset_types: [
    {
      id: 'column',
      default_fault_code_id: 'out',
      fields: [
        { key: 'owner', label: 'Owner', kind: 'text', required: true },
        { key: 'height', label: 'Height', kind: 'number', required: false },
      ],
    },
  ],
  fault_codes: [
    { id: 'out', default_priority: 'p2' },
    { id: 'door', default_priority: 'p1' },
  ],
  users: [
    { id: 'operative', role: 'operative' },
    { id: 'clerk', role: 'clerk' },
  ],
} as WriteLookups;

let writeCount = 0;

export function buildWrite<Kind extends SyncKind>(
  kind: Kind,
  payload: FieldWrite<Kind>['payload'],
  metadata = {},
) {
  const device_created_id = `write-${++writeCount}`;
  return {
    kind,
    payload,
    device_created_id,
    occurred_at: '2027-06-01T10:00:00.000Z',
    user_id: 'operative',
    ...metadata,
  } as PendingWrite;
}

export function applyWrites(records: { assets: Asset[]; tickets: Ticket[] }, ...writes: PendingWrite[]) {
  return applyPendingWrites(records, writes, lookups);
}

/** A column whose lantern has the id "<id>-lantern". */
export function buildColumn(id: string, wattage = 70): Asset {
  const components = [
    { id: `${id}-lantern`, kind: 'Lantern', make: 'Aurora', wattage_w: wattage, guarantee_months: 24 },
  ];
  const payload = {
    id,
    type_id: 'column',
    reference: id,
    lat: 51.5,
    lng: -0.1,
    street: 'High Street',
    components,
  };
  return applyWrites({ assets: [], tickets: [] }, buildWrite('create_asset', payload)).assets[0];
}
