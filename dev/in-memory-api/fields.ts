import { standardFieldLabels } from '@/constants/labels';
import type { CreateFieldRequest, FieldDefinition } from '@/types/api';

import { createConflictError, getById } from './refusals';
import { defineSettingsRoute, requireUnique } from './settingsRoute';
import { type ApiState, createId } from './state';

export function addField(state: ApiState, assetTypeId: string, request: CreateFieldRequest): FieldDefinition {
  const { fields } = getById(state.asset_types, 'asset type', assetTypeId);
  requireUnique(fields, 'label', request, 'field_label_taken');
  const field: FieldDefinition = {
    id: createId(state),
    asset_type_id: assetTypeId,
    key: deriveFieldKey(state, request.label),
    options: [],
    required: false,
    hidden: false,
    order: fields.length,
    ...request,
  };
  fields.push(field);
  return field;
}

function listFields(state: ApiState): FieldDefinition[] {
  return state.asset_types.flatMap((assetType) => assetType.fields);
}

/** Fields share a key only when they share a label. */
function deriveFieldKey(state: ApiState, label: string): string {
  const fields = listFields(state);
  const key =
    label
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('_') ?? 'field';
  const isTaken = key in standardFieldLabels || fields.some((field) => field.key === key);
  return (
    fields.find((field) => field.label === label)?.key ?? (isTaken ? `${key}_${state.counters.id}` : key)
  );
}

function requireNoValues(state: ApiState, { asset_type_id, key }: FieldDefinition): void {
  if ([...state.assets.values()].some((asset) => asset.type_id === asset_type_id && key in asset.custom)) {
    throw createConflictError('field_has_values', `assets hold values for field "${key}"`);
  }
}

export const fieldRoutes = [
  defineSettingsRoute('post', '/asset-types/{id}/fields', ({ state }, { path, body }) =>
    addField(state, path.id, body),
  ),

  defineSettingsRoute('patch', '/fields/{id}', ({ state }, { path, body }) => {
    const field = getById(listFields(state), 'field', path.id);
    const { fields } = getById(state.asset_types, 'asset type', field.asset_type_id);
    requireUnique(fields, 'label', { ...field, ...body }, 'field_label_taken');
    if (body.kind && body.kind !== field.kind) {
      requireNoValues(state, field);
    }
    return Object.assign(field, body);
  }),

  defineSettingsRoute('delete', '/fields/{id}', ({ state }, { path }) => {
    const field = getById(listFields(state), 'field', path.id);
    requireNoValues(state, field);
    const assetType = getById(state.asset_types, 'asset type', field.asset_type_id);
    assetType.fields = assetType.fields.filter((other) => other !== field);
  }),
];
