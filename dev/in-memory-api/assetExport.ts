import { assetStatusLabels } from '@/constants/labels';
import { calculateLoad, listActiveComponents } from '@/lib/assets/components';
import { listVisibleFields } from '@/lib/forms/customValues';
import { isLantern } from '@/lib/writes/components';
import type { Asset, Component, FieldValue } from '@/types/api';

import { encodeCsv } from './csv';
import { sortByReference } from './queries';
import { getById } from './refusals';
import { defineRoute } from './router';
import type { ApiState } from './state';

type Column = [header: string, getValue: (asset: Asset, state: ApiState) => FieldValue | undefined];

const standardColumns: Column[] = [
  ['Reference', (asset) => asset.reference],
  ['Asset type', (asset, state) => getById(state.asset_types, 'asset type', asset.type_id).name],
  ['Asset status', (asset) => assetStatusLabels[asset.status]],
  ['Street', (asset) => asset.street],
  ['Location description', (asset) => asset.location_description],
  ['Latitude', (asset) => asset.lat],
  ['Longitude', (asset) => asset.lng],
  ['Circuit', (asset) => asset.circuit_reference],
  ['Wattage (W)', (asset) => calculateLoad(asset.components)],
  ['Lantern make', (asset) => getLanternValue(asset, 'make')],
  ['Lantern supplier', (asset) => getLanternValue(asset, 'supplier')],
  ['Lantern install date', (asset) => getLanternValue(asset, 'installed_on')],
  ['Lantern guarantee (months)', (asset) => getLanternValue(asset, 'guarantee_months')],
];

export const assetExportRoutes = [
  defineRoute('post', '/assets/export', 'read_assets', ({ state }, { body }) => {
    const assets = sortByReference(body.asset_ids.map((id) => getById(state.assets, 'asset', id))).filter(
      (asset) => asset.status !== 'removed',
    );
    const fields = state.asset_types
      .filter((assetType) => assets.some((asset) => asset.type_id === assetType.id))
      .flatMap(listVisibleFields);
    const labelsByKey = new Map(fields.map((field) => [field.key, field.label]));
    const columns = [
      ...standardColumns,
      ...[...labelsByKey].map(([key, label]): Column => [label, (asset) => asset.custom[key]]),
    ];
    return encodeCsv([
      columns.map(([header]) => header),
      ...assets.map((asset) => columns.map(([, getValue]) => getValue(asset, state))),
    ]);
  }),
];

/** Returns undefined unless the active lanterns agree. */
function getLanternValue(asset: Asset, property: keyof Component): FieldValue | undefined {
  const lanterns = listActiveComponents(asset.components).filter(isLantern);
  const [value, ...otherValues] = new Set(lanterns.map((lantern) => lantern[property]));
  return otherValues.length === 0 ? value : undefined;
}
