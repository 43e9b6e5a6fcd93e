import { subDays, subMonths } from 'date-fns';
import inventory from '@/dev/demo/inventory.json';
import { toIsoDate } from '@/lib/format/dates';
import { createAsset } from '@/lib/writes/assetWrites';
import type { AssetType, ComponentInput, CreateAssetTypeRequest } from '@/types/api';

import { commitUpdate } from './commit';
import { addField } from './fields';
import type { Scope } from './router';
import { addAssetType, type ApiState, createId } from './state';

/** Each icon is also the type's name in inventory.json. */
const assetTypes: CreateAssetTypeRequest[] = [
  { icon: 'column', name: 'Column', is_lighting: true },
  { icon: 'pillar', name: 'Feeder pillar', is_lighting: false, is_feeder_pillar: true },
  { icon: 'bollard', name: 'Bollard', is_lighting: true },
  { icon: 'sign', name: 'Lit sign', is_lighting: true },
  { icon: 'tree', name: 'Tree', is_lighting: false },
  { icon: 'manhole', name: 'Manhole', is_lighting: false },
];

const lanterns: ComponentInput[] = [
  {
    kind: 'LED lantern',
    make: 'Aurora Street',
    wattage_w: 42,
    supplier: 'Northlight Supplies',
    guarantee_months: 60,
  },
  {
    kind: 'LED lantern',
    make: 'Aurora Path',
    wattage_w: 24,
    supplier: 'Harbour Electrical',
    guarantee_months: 36,
  },
  {
    kind: 'Sodium lantern',
    make: 'Meridian',
    wattage_w: 70,
    supplier: 'Harbour Electrical',
    guarantee_months: 12,
  },
];

const MAX_LANTERN_AGE_MONTHS = 80;

/** Skips the validation of applyWrite, whose reference check would take quadratic time here. */
export function addDemoInventory(scope: Scope): void {
  const { state, user } = scope;
  const typesByIcon: Record<string, AssetType> = Object.fromEntries(
    assetTypes.map((request) => [request.icon, addDemoAssetType(state, request)]),
  );
  const idsByReference = new Map(inventory.assets.map(({ reference }) => [reference, createId(state)]));
  const occurred_at = subDays(scope.now, 400).toISOString();

  [...idsByReference.values()].forEach((id, index) => {
    const { type, reference, lat, lng, street, location, circuit } = inventory.assets[index];
    const installed_on = toIsoDate(subMonths(occurred_at, index % MAX_LANTERN_AGE_MONTHS));
    const lantern = { ...lanterns[street.length % lanterns.length], id: createId(state), installed_on };
    const payload = {
      id,
      type_id: typesByIcon[type].id,
      reference,
      lat,
      lng,
      street,
      location_description: location,
      circuit_id: circuit && idsByReference.get(circuit),
      custom: { owner: 'City' },
      components: typesByIcon[type].is_lighting ? [lantern] : [],
    };
    commitUpdate(
      scope,
      createAsset(state, {
        kind: 'create_asset',
        payload,
        device_created_id: id,
        occurred_at,
        user_id: user.id,
      }),
    );
  });
}

function addDemoAssetType(state: ApiState, request: CreateAssetTypeRequest): AssetType {
  const defaultCode = state.fault_codes.find(({ code }) => code === (request.is_lighting ? 'OUT' : 'DMG'));
  const assetType = addAssetType(state, { ...request, default_fault_code_id: defaultCode?.id });
  addField(state, assetType.id, { label: 'Owner', kind: 'text' });
  addField(state, assetType.id, { label: 'Last tested', kind: 'date' });
  return assetType;
}
