import { standardFieldLabels } from '@/constants/labels';
import { listActiveComponents } from '@/lib/assets/components';
import { upsertById } from '@/lib/collections';
import { listVisibleFields } from '@/lib/forms/customValues';
import { applyCustomValues, type ChangeOrigin, recordChanges } from '@/lib/writes/assetFields';
import { patchStandardFields } from '@/lib/writes/assetWrites';
import { buildComponent, isLantern } from '@/lib/writes/components';
import type { Asset, FieldValue } from '@/types/api';

import { getById } from './refusals';
import type { ApiState, StoredValue } from './state';

const LANTERN_PREFIX = 'lantern_';

type LanternProperty = 'wattage_w' | 'make' | 'supplier' | 'installed_on' | 'guarantee_months';

function toLanternProperty(key: string): LanternProperty | undefined {
  return key in standardFieldLabels && key.startsWith(LANTERN_PREFIX)
    ? (key.slice(LANTERN_PREFIX.length) as LanternProperty)
    : undefined;
}

/** Returns nothing when asset lacks the field with key. */
export function readValues(state: ApiState, asset: Asset, key: string): StoredValue[] {
  const assetId = asset.id;
  if (key === 'street' || key === 'circuit_id') {
    return [{ assetId, value: asset[key] || null }];
  }
  const property = toLanternProperty(key);
  if (property) {
    return listActiveComponents(asset.components)
      .filter(isLantern)
      .map((lantern) => ({
        assetId,
        componentId: lantern.id,
        value: property === 'wattage_w' ? (lantern.wattage_w ?? null) : lantern[property] || null,
      }));
  }
  const fields = listVisibleFields(getById(state.asset_types, 'asset type', asset.type_id));
  return fields.some((field) => field.key === key) ? [{ assetId, value: asset.custom[key] ?? null }] : [];
}

/** A circuit is shown as its pillar's reference. */
export function toDisplayValue(state: ApiState, key: string, value: FieldValue): FieldValue {
  return key === 'circuit_id' && value !== null
    ? getById(state.assets, 'asset', String(value)).reference
    : value;
}

/** Returns the assets of values with those values stored and recorded in their history. */
export function writeValues(
  state: ApiState,
  key: string,
  values: StoredValue[],
  origin: ChangeOrigin,
): Asset[] {
  const assets = new Map<string, Asset>();
  for (const storedValue of values) {
    const asset = assets.get(storedValue.assetId) ?? getById(state.assets, 'asset', storedValue.assetId);
    assets.set(asset.id, writeValue(state, asset, key, storedValue, origin));
  }
  return [...assets.values()];
}

function writeValue(
  state: ApiState,
  asset: Asset,
  key: string,
  { componentId, value }: StoredValue,
  origin: ChangeOrigin,
): Asset {
  if (key === 'street' || key === 'circuit_id') {
    return patchStandardFields(asset, { [key]: key === 'street' ? (value ?? '') : value }, origin, state);
  }
  const property = toLanternProperty(key);
  if (!property || !componentId) {
    return applyCustomValues(asset, { [key]: value }, origin);
  }
  const lantern = getById(asset.components, 'component', componentId);
  const components = upsertById(asset.components, [
    buildComponent(asset.id, { ...lantern, [property]: value ?? undefined }),
  ]);
  const change = {
    fieldKey: key,
    before: lantern[property],
    after: value,
    index: asset.components.indexOf(lantern),
  };
  return recordChanges({ ...asset, components }, [change], origin);
}
