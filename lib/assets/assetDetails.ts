import { formatWattage } from '@/lib/format/numbers';
import { formatFieldValue, formatPosition } from '@/lib/format/text';
import { listVisibleFields } from '@/lib/forms/customValues';
import type { Asset, AssetType, FieldDefinition } from '@/types/api';

import { calculateLoad } from './components';

export interface AssetDetail {
  label: string;
  value: string;
  color?: 'warning' | 'tertiary';
  columnSpan?: number;
}

const LABEL_WITH_UNIT = /^(.+) \((mm|cm|m|km|kg|W|kW|V|A|lux)\)$/;

/** Turns "Height (m)" and "8" into "Height" and "8 m". */
function moveUnitToValue(label: string, value: string): AssetDetail {
  const match = LABEL_WITH_UNIT.exec(label);
  return match ? { label: match[1], value: `${value} ${match[2]}` } : { label, value };
}

function describeCustomField(asset: Asset, { key, label, kind, required }: FieldDefinition): AssetDetail {
  const value = Object.hasOwn(asset.custom, key) ? formatFieldValue(asset.custom[key], kind) : undefined;
  if (value !== undefined) {
    return kind === 'number' ? moveUnitToValue(label, value) : { label, value };
  }
  return required
    ? { label, value: 'Missing', color: 'warning' }
    : { label, value: 'Not set', color: 'tertiary' };
}

/** Every field of an asset, most useful first: optional fields without a value come last. */
export function listAssetDetails(asset: Asset, assetType: AssetType | undefined): AssetDetail[] {
  const details: AssetDetail[] = [];
  const load = calculateLoad(asset.components);
  if (load !== undefined) {
    details.push({ label: 'Load', value: formatWattage(load) });
  } else if (assetType?.is_lighting) {
    details.push({ label: 'Load', value: 'Unknown', color: 'tertiary' });
  }

  const customDetails = listVisibleFields(assetType).map((field) => describeCustomField(asset, field));
  details.push(...customDetails.filter(({ color }) => color !== 'tertiary'));
  if (asset.circuit_reference) {
    details.push({ label: 'Circuit', value: asset.circuit_reference });
  }
  details.push({ label: 'Position', value: formatPosition(asset), columnSpan: 2 });
  return [...details, ...customDetails.filter(({ color }) => color === 'tertiary')];
}
