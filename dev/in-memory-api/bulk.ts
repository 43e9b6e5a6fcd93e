import { MAX_BULK_ASSET_COUNT } from '@/lib/bulk/bulkFields';
import { groupBy } from '@/lib/collections';
import { toFieldText } from '@/lib/forms/customValues';
import type { ChangeOrigin } from '@/lib/writes/assetFields';
import type { Asset, BulkBatch, BulkFilter, BulkUpdateRequest, FieldValue } from '@/types/api';

import { readValues, toDisplayValue, writeValues } from './bulkValues';
import { commitUpdate } from './commit';
import { publishTopics } from './events';
import { getPage } from './pagination';
import { listActiveAssets, sortByReference } from './queries';
import { createConflictError, requireAssetLimit, requireFound } from './refusals';
import { defineRoute } from './router';
import { type ApiState, createId, type StoredValue } from './state';

const UNDO_PERIOD_MS = 24 * 60 * 60 * 1000;

function matchesFilter(
  state: ApiState,
  asset: Asset,
  { type_id, status, street, field_values }: BulkFilter,
): boolean {
  const conditions = Object.entries({ street, ...field_values }).filter(([, value]) => value !== undefined);
  const normaliseValue = (value?: FieldValue) => toFieldText(value).trim().toLowerCase();
  return (
    (!type_id || asset.type_id === type_id) &&
    (!status || asset.status === status) &&
    conditions.every(([key, expectedValue]) =>
      readValues(state, asset, key).some(
        ({ value }) => normaliseValue(value) === normaliseValue(expectedValue),
      ),
    )
  );
}

function planUpdate(state: ApiState, { asset_ids, filter = {}, field_key, new_value }: BulkUpdateRequest) {
  const assets = listActiveAssets(state).filter(
    (asset) => asset_ids?.includes(asset.id) ?? matchesFilter(state, asset, filter),
  );
  requireAssetLimit(assets, 'result of filter', MAX_BULK_ASSET_COUNT);
  // A pillar is not put on its own circuit.
  const values = assets.flatMap((asset) =>
    asset.id === new_value ? [] : readValues(state, asset, field_key),
  );
  return {
    assets,
    values,
    changedValues: values.filter(({ value }) => value !== new_value),
    token: JSON.stringify([field_key, new_value, assets.map(({ id, version }) => [id, version])]),
  };
}

function countAssets(values: StoredValue[]): number {
  return new Set(values.map(({ assetId }) => assetId)).size;
}

export const bulkRoutes = [
  defineRoute('get', '/bulk', 'bulk_update_assets', ({ state }, { query }) =>
    getPage(
      state.bulkBatches.map(({ batch }) => batch),
      query,
    ),
  ),

  defineRoute('post', '/bulk/preview', 'bulk_update_assets', ({ state }, { body }) => {
    const { assets, values, changedValues, token } = planUpdate(state, body);
    const includedIds = new Set(values.map(({ assetId }) => assetId));
    const skippedAssets = assets.filter(({ id }) => !includedIds.has(id));
    return {
      asset_count: countAssets(values),
      unchanged_count: countAssets(values) - countAssets(changedValues),
      before_values: [...groupBy(values, ({ value }) => value)]
        .map(([value, group]) => ({
          value: toDisplayValue(state, body.field_key, value),
          asset_count: countAssets(group),
        }))
        .sort((first, second) => second.asset_count - first.asset_count)
        .slice(0, 20),
      skipped_count: skippedAssets.length,
      skipped_references: sortByReference(skippedAssets)
        .slice(0, 50)
        .map(({ reference }) => reference),
      preview_token: token,
    };
  }),

  defineRoute('post', '/bulk/apply', 'bulk_update_assets', (scope, { body }) => {
    const { state, user, now } = scope;
    const { changedValues, token } = planUpdate(state, body);
    if (token !== body.preview_token) {
      throw createConflictError('preview_outdated', 'preview_token does not match the current assets');
    }
    if (changedValues.length === 0) {
      throw createConflictError('nothing_to_update', 'new_value changes 0 assets');
    }
    const batch: BulkBatch = {
      id: createId(state),
      field_key: body.field_key,
      new_value: toDisplayValue(state, body.field_key, body.new_value),
      count: countAssets(changedValues),
      applied_by: user.id,
      applied_at: now,
      undo_expires_at: new Date(Date.parse(now) + UNDO_PERIOD_MS).toISOString(),
      undone: false,
    };
    const newValues = changedValues.map((storedValue) => ({ ...storedValue, value: body.new_value }));
    const origin: ChangeOrigin = { id: batch.id, occurred_at: now, user_id: user.id, source: 'bulk_update' };
    const assets = writeValues(state, body.field_key, newValues, origin);
    const resultingVersions = new Map(assets.map(({ id, version }) => [id, version + 1]));
    state.bulkBatches.unshift({ batch, priorValues: changedValues, resultingVersions });
    commitUpdate(scope, { assets });
    publishTopics(state, 'bulk_batches');
    return batch;
  }),

  defineRoute('post', '/bulk/{id}/undo', 'bulk_update_assets', (scope, { path }) => {
    const { state, user, now } = scope;
    const storedBatch = state.bulkBatches.find(({ batch }) => batch.id === path.id);
    const { batch, priorValues, resultingVersions } = requireFound(storedBatch, 'bulk batch', path.id);
    if (batch.undone || now > batch.undo_expires_at) {
      throw createConflictError(
        batch.undone ? 'already_undone' : 'undo_expired',
        `bulk batch ${path.id} can no longer be undone`,
      );
    }
    const references = [...state.assets.values()]
      .filter(({ id, version }) => resultingVersions.has(id) && resultingVersions.get(id) !== version)
      .map(({ reference }) => reference);
    if (references.length > 0) {
      throw createConflictError('assets_changed', `${references.length} assets changed after the batch`, {
        references,
        count: references.length,
      });
    }
    const origin: ChangeOrigin = {
      id: createId(state),
      occurred_at: now,
      user_id: user.id,
      source: 'bulk_undo',
    };
    commitUpdate(scope, { assets: writeValues(state, batch.field_key, priorValues, origin) });
    batch.undone = true;
    publishTopics(state, 'bulk_batches');
    return batch;
  }),
];
