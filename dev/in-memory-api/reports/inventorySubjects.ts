import { assetStatusLabels } from '@/constants/labels';
import { calculateLoad, listActiveComponents } from '@/lib/assets/components';
import { sumValues } from '@/lib/collections';
import { listVisibleFields } from '@/lib/forms/customValues';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { EnergyBasis, ReportColumn } from '@/types/api';

import { listActiveAssets } from '../queries';
import { getById } from '../refusals';
import type { ApiState } from '../state';
import { defineChoice, defineColumn, defineCount, type ReportRecord, type Subject } from './subject';

export function listAssetFields(state: ApiState, typeId: string | undefined): ReportColumn[] {
  const customFields = state.asset_types
    .filter((assetType) => !typeId || assetType.id === typeId)
    .flatMap(listVisibleFields)
    .map(({ key, label, kind, options }) => ({
      ...defineColumn(`custom.${key}`, label, kind),
      options: options.map((option) => ({ value: option, label: option })),
    }));
  return [
    defineColumn('reference', 'Asset'),
    defineChoice(
      'type',
      'Asset type',
      Object.fromEntries(state.asset_types.map(({ id, name }) => [id, name])),
    ),
    defineColumn('street', 'Street'),
    ...new Map(customFields.map((field) => [field.key, field])).values(),
  ];
}

/** A record with values and the fields of its asset. */
export function createRecord(
  state: ApiState,
  id: string,
  assetId: string,
  values: ReportRecord['values'],
): ReportRecord {
  const asset = getById(state.assets, 'asset', assetId);
  const customValues = Object.entries(asset.custom).map(([key, value]) => [`custom.${key}`, value]);
  const assetValues = { reference: asset.reference, type: asset.type_id, street: asset.street };
  return {
    id,
    assets: [toAssetSummary(asset)],
    values: { ...assetValues, ...Object.fromEntries(customValues), ...values },
  };
}

export function buildAssetSubject(state: ApiState, typeId?: string): Subject {
  return {
    records: listActiveAssets(state).map((asset) =>
      createRecord(state, asset.id, asset.id, {
        status: asset.status,
        wattage_w: calculateLoad(asset.components),
      }),
    ),
    fields: [
      ...listAssetFields(state, typeId),
      defineChoice('status', 'Status', assetStatusLabels),
      { ...defineColumn('wattage_w', 'Wattage (W)', 'number'), empty_label: 'Unknown' },
    ],
    defaultColumns: ['reference', 'type', 'street', 'status'],
    measures: [
      defineCount('count', 'Assets'),
      defineCount('faulty_count', 'Faulty', ({ status }) => status === 'faulty'),
      defineCount('in_work_count', 'In work', ({ status }) => status === 'in_work'),
    ],
  };
}

export function buildEnergySubject(state: ApiState, basis: EnergyBasis): Subject {
  const assets = buildAssetSubject(state);
  function calculateKwh(records: ReportRecord[]): number {
    const watts = sumValues(records.map(({ values }) => Number(values.wattage_w ?? 0)));
    return (watts * basis.annual_burning_hours * basis.day_count) / (1000 * 365);
  }
  const cost = {
    column: defineColumn('total_cost', 'Cost', 'money'),
    calculate: (records: ReportRecord[]) => (calculateKwh(records) * Number(basis.price_per_kwh)).toFixed(2),
  };
  return {
    ...assets,
    records: assets.records.filter(
      ({ values }) => getById(state.asset_types, 'type', String(values.type)).is_lighting,
    ),
    measures: [
      { column: defineColumn('total_kwh', 'Energy (kWh)', 'number'), calculate: calculateKwh },
      ...(basis.price_per_kwh ? [cost] : []),
      defineCount('count', 'Lights'),
      defineCount('unknown_count', 'Unknown wattage', ({ wattage_w }) => wattage_w === undefined),
    ],
  };
}

export function buildComponentSubject(state: ApiState, typeId?: string): Subject {
  return {
    records: listActiveAssets(state)
      .flatMap((asset) => listActiveComponents(asset.components))
      .map(({ asset_id, kind, make, installed_on }) =>
        createRecord(state, asset_id, asset_id, { component_kind: kind, make, installed_on }),
      ),
    fields: [
      defineColumn('component_kind', 'Component'),
      defineColumn('make', 'Make'),
      defineColumn('installed_on', 'Installed', 'date'),
      ...listAssetFields(state, typeId),
    ],
    defaultColumns: ['reference', 'component_kind', 'make', 'installed_on'],
    measures: [defineCount('count', 'Components')],
  };
}
