import { formatDate, toCalendarDate } from '@/lib/format/dates';
import { formatWattage } from '@/lib/format/numbers';
import { formatPosition } from '@/lib/format/text';
import type { AppliedComponentChange, Asset, AssetPatch, Component } from '@/types/api';

import { applyCustomValues, type ChangeOrigin, mergeCustomValues, recordChanges } from './assetFields';
import {
  applyComponentChanges,
  buildComponent,
  correctComponent,
  resolveComponentChanges,
} from './components';
import type { PendingWrite } from './fieldWrite';
import type { RecordSet, RecordUpdate, WriteLookups } from './recordSet';

export function createAsset(records: RecordSet, write: PendingWrite<'create_asset'>): RecordUpdate {
  const { payload } = write;
  if (records.assets.has(payload.id)) {
    return {};
  }
  const asset: Asset = {
    id: payload.id,
    type_id: payload.type_id,
    reference: payload.reference.trim(),
    lat: payload.lat,
    lng: payload.lng,
    street: payload.street?.trim() ?? '',
    location_description: payload.location_description?.trim() || undefined,
    status: 'ok',
    // Below the server's first version, so that the stored asset replaces this one.
    version: 0,
    custom: mergeCustomValues({}, payload.custom ?? {}),
    circuit_id: payload.circuit_id,
    circuit_reference: payload.circuit_id && records.assets.get(payload.circuit_id)?.reference,
    created_at: write.occurred_at,
    updated_at: write.occurred_at,
    components: (payload.components ?? []).map((input) => buildComponent(payload.id, input)),
    unresolved_faults: [],
    open_tickets: [],
    history: [],
  };
  return { assets: [asset] };
}

export function updateAsset(
  records: RecordSet,
  write: PendingWrite<'update_asset'>,
  lookups: WriteLookups,
): RecordUpdate {
  const { payload, device_created_id: id, occurred_at, user_id } = write;
  const storedAsset = records.assets.get(payload.asset_id);
  if (!storedAsset) {
    return {};
  }
  const origin: ChangeOrigin = { id, occurred_at, user_id, source: 'edit' };
  const calendarDate = toCalendarDate(occurred_at, lookups.organisation.time_zone);
  let asset = patchStandardFields(storedAsset, payload, origin, records);
  asset = applyCustomValues(asset, payload.custom ?? {}, origin);
  asset = patchComponents(asset, payload, origin, calendarDate);
  return { assets: [asset] };
}

type SummaryFields = Pick<Asset, 'reference' | 'lat' | 'lng' | 'street' | 'location_description'>;

export function patchSummaryFields<Target extends SummaryFields>(asset: Target, patch: AssetPatch): Target {
  return {
    ...asset,
    reference: patch.reference?.trim() ?? asset.reference,
    lat: patch.lat ?? asset.lat,
    lng: patch.lng ?? asset.lng,
    street: patch.street?.trim() ?? asset.street,
    location_description: (patch.location_description?.trim() ?? asset.location_description) || undefined,
  };
}

export function patchStandardFields(
  before: Asset,
  patch: AssetPatch,
  origin: ChangeOrigin,
  records: RecordSet,
): Asset {
  const after = patchSummaryFields(before, patch);
  if (patch.circuit_id !== undefined && patch.circuit_id !== before.circuit_id) {
    after.circuit_id = patch.circuit_id ?? undefined;
    after.circuit_reference = after.circuit_id && records.assets.get(after.circuit_id)?.reference;
  }
  const changes = [
    { fieldKey: 'reference', before: before.reference, after: after.reference },
    { fieldKey: 'position', before: formatPosition(before), after: formatPosition(after) },
    { fieldKey: 'street', before: before.street, after: after.street },
    {
      fieldKey: 'location_description',
      before: before.location_description,
      after: after.location_description,
    },
    { fieldKey: 'circuit_id', before: before.circuit_reference, after: after.circuit_reference },
  ];
  return recordChanges(after, changes, origin);
}

function patchComponents(asset: Asset, patch: AssetPatch, origin: ChangeOrigin, calendarDate: string): Asset {
  const replacements = resolveComponentChanges(asset, patch.component_changes ?? [], calendarDate);
  // A correction replaces a component with one that has the same id.
  const corrections = (patch.component_corrections ?? []).map((correction): AppliedComponentChange => {
    const component = asset.components.find(({ id }) => id === correction.id);
    return {
      removed_component: component,
      new_component: component && correctComponent(component, correction),
    };
  });
  const componentChanges = [...replacements, ...corrections].filter(
    ({ new_component }) => !new_component || !asset.components.includes(new_component),
  );
  const changes = componentChanges.map(({ removed_component, new_component }, index) => ({
    fieldKey: 'component',
    before: removed_component && formatComponentValue(removed_component),
    after: new_component && formatComponentValue(new_component),
    index,
  }));
  return recordChanges(applyComponentChanges(asset, componentChanges), changes, origin);
}

/** The text that the server stores in history for a component. */
function formatComponentValue(component: Component): string {
  const { kind, make, wattage_w, supplier, installed_on, guarantee_months } = component;
  const parts = [
    kind,
    make,
    wattage_w !== undefined && formatWattage(wattage_w),
    supplier,
    installed_on && `installed ${formatDate(installed_on)}`,
    guarantee_months > 0 && `${guarantee_months}-month guarantee`,
  ];
  return parts.filter(Boolean).join(', ');
}
