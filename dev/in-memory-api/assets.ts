import type { Asset } from '@/types/api';

import { commitUpdate } from './commit';
import { cancelFaultWithReason } from './faults';
import { getPage } from './pagination';
import { getActiveAsset, listActiveAssets, requireNoOpenTickets, toAssetResponse } from './queries';
import { getById } from './refusals';
import { defineRoute } from './router';
import { type ApiState, createId } from './state';
import { applyWrite } from './writes';

function getAssetResponse(state: ApiState, id: string): Asset {
  return toAssetResponse(getById(state.assets, 'asset', id));
}

export const assetRoutes = [
  defineRoute('get', '/assets/{id}', 'read_assets', ({ state }, { path }) =>
    getAssetResponse(state, path.id),
  ),

  defineRoute('get', '/assets/{id}/history', 'read_assets', ({ state }, { path, query }) =>
    getPage(getById(state.assets, 'asset', path.id).history, query),
  ),

  defineRoute('post', '/assets', 'edit_assets', (scope, { body }) => {
    const id = body.id ?? createId(scope.state);
    applyWrite(scope, { kind: 'create_asset', payload: { ...body, id } });
    return getAssetResponse(scope.state, id);
  }),

  defineRoute('patch', '/assets/{id}', 'edit_assets', (scope, { path, body }) => {
    applyWrite(scope, {
      kind: 'update_asset',
      payload: { ...body, asset_id: getActiveAsset(scope.state, path.id).id },
    });
    return getAssetResponse(scope.state, path.id);
  }),

  defineRoute('delete', '/assets/{id}', 'delete_assets', (scope, { path }) => {
    const asset = getById(scope.state.assets, 'asset', path.id);
    requireNoOpenTickets(asset.open_tickets);
    for (const cableFault of scope.state.cableFaults.filter(({ status }) => status !== 'closed')) {
      cableFault.asset_ids = cableFault.asset_ids.filter((id) => id !== asset.id);
    }
    const disconnectedAssets = listActiveAssets(scope.state)
      .filter(({ circuit_id }) => circuit_id === asset.id)
      .map((supplied) => ({ ...supplied, circuit_id: undefined, circuit_reference: undefined }));
    commitUpdate(scope, {
      assets: [...disconnectedAssets, { ...asset, status: 'removed' }],
      faults: asset.unresolved_faults.map((fault) => cancelFaultWithReason(fault, 'The asset was deleted')),
    });
  }),
];
