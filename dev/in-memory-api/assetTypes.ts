import { listActiveAssets } from './queries';
import { createConflictError, getById } from './refusals';
import { defineSettingsRoute, requireUnique } from './settingsRoute';
import { addAssetType } from './state';

export const assetTypeRoutes = [
  defineSettingsRoute('post', '/asset-types', ({ state }, { body }) => {
    requireUnique(state.asset_types, 'name', body, 'asset_type_name_taken');
    return addAssetType(state, body);
  }),

  defineSettingsRoute('patch', '/asset-types/{id}', ({ state }, { path, body: { field_ids, ...patch } }) => {
    const assetType = getById(state.asset_types, 'asset type', path.id);
    requireUnique(state.asset_types, 'name', { ...assetType, ...patch }, 'asset_type_name_taken');
    const suppliesCircuit = listActiveAssets(state).some(
      ({ circuit_id }) => circuit_id && state.assets.get(circuit_id)?.type_id === path.id,
    );
    if (patch.is_feeder_pillar === false && suppliesCircuit) {
      throw createConflictError('feeder_pillar_in_use', `assets of type ${path.id} supply other assets`);
    }
    const fields = field_ids?.map((id, order) => ({ ...getById(assetType.fields, 'field', id), order }));
    return Object.assign(assetType, patch, { fields: fields ?? assetType.fields });
  }),

  defineSettingsRoute('delete', '/asset-types/{id}', ({ state }, { path }) => {
    const assetType = getById(state.asset_types, 'asset type', path.id);
    if ([...state.assets.values()].some((asset) => asset.type_id === path.id)) {
      throw createConflictError('asset_type_in_use', `asset type ${path.id} has assets`);
    }
    state.asset_types = state.asset_types.filter((other) => other !== assetType);
  }),
];
