import { fieldKindLabels, standardFieldLabels } from '@/constants/labels';
import { listVisibleFields } from '@/lib/forms/customValues';
import type {
  AssetType,
  FieldDefinition,
  FieldKind,
  ImportColumn,
  ImportColumnMapping,
  ImportMapping,
  ImportTarget,
} from '@/types/api';

/** What a column is imported as. */
export type Destination = Pick<ImportColumnMapping, 'target' | 'field_key' | 'field_kind'>;

type StandardTarget = Exclude<ImportTarget, 'custom_field' | 'new_field'>;

const targetLabels: Record<StandardTarget, string> = {
  ignore: 'Not imported',
  reference: standardFieldLabels.reference,
  latitude: 'Latitude',
  longitude: 'Longitude',
  easting: 'Easting',
  northing: 'Northing',
  point: standardFieldLabels.position,
  street: standardFieldLabels.street,
  location_description: standardFieldLabels.location_description,
  asset_type: 'Asset type',
  circuit_id: standardFieldLabels.circuit_id,
  lantern_wattage_w: standardFieldLabels.lantern_wattage_w,
  lantern_make: standardFieldLabels.lantern_make,
  lantern_supplier: standardFieldLabels.lantern_supplier,
  lantern_installed_on: standardFieldLabels.lantern_installed_on,
  lantern_guarantee_months: standardFieldLabels.lantern_guarantee_months,
};

/** In the order in which the server prefers them. */
const positionTargetGroups: ImportTarget[][] = [
  ['latitude', 'longitude'],
  ['point'],
  ['easting', 'northing'],
];

export function describeDestination(
  { target, field_key, field_kind = 'text' }: Destination,
  fields: FieldDefinition[],
): string {
  switch (target) {
    case 'custom_field':
      return fields.find(({ key }) => key === field_key)?.label ?? 'Field of another type';
    case 'new_field':
      return `New ${fieldKindLabels[field_kind].toLowerCase()} field`;
    default:
      return targetLabels[target];
  }
}

export function listDestinations(fields: FieldDefinition[], canAddFields: boolean): Destination[] {
  const newFieldKinds = canAddFields ? (Object.keys(fieldKindLabels) as FieldKind[]) : [];
  return [
    ...(Object.keys(targetLabels) as StandardTarget[]).map((target) => ({ target })),
    ...fields.map(({ key }): Destination => ({ target: 'custom_field', field_key: key })),
    ...newFieldKinds.map((kind): Destination => ({ target: 'new_field', field_kind: kind })),
  ];
}

/** The visible fields of the chosen type, or of every type when a column names each row's type. */
export function listMappableFields(
  assetTypes: AssetType[],
  typeId: string,
  mapping: ImportMapping,
): FieldDefinition[] {
  const hasTypeColumn = findColumnName(mapping, 'asset_type') !== undefined;
  const fields = assetTypes.filter(({ id }) => hasTypeColumn || id === typeId).flatMap(listVisibleFields);
  return [...new Map(fields.map((field) => [field.key, field])).values()];
}

export function isSameDestination(first: Destination, second: Destination): boolean {
  return (
    first.target === second.target &&
    first.field_key === second.field_key &&
    first.field_kind === second.field_kind
  );
}

/** Maps a column and drops its answers. Another column with the same destination stops being imported. */
export function assignDestination(
  mapping: ImportMapping,
  columnName: string,
  destination: Destination,
): ImportMapping {
  return mapping.map((item) => {
    const hasDestination = isSameDestination(item, destination);
    if (item.column === columnName) {
      return hasDestination ? item : { column: columnName, ...destination };
    }
    return hasDestination && destination.target !== 'new_field'
      ? { column: item.column, target: 'ignore' }
      : item;
  });
}

/** The columns that have values and are not imported. */
export function listUnusedColumns(mapping: ImportMapping, columns: ImportColumn[]): ImportColumn[] {
  return columns.filter(
    ({ name, sample_values }) =>
      sample_values.length > 0 &&
      mapping.some(({ column, target }) => column === name && target === 'ignore'),
  );
}

export function assignNewFields(mapping: ImportMapping, columns: ImportColumn[]): ImportMapping {
  return columns.reduce(
    (result, { name, suggested_kind }) =>
      assignDestination(result, name, { target: 'new_field', field_kind: suggested_kind }),
    mapping,
  );
}

export function findColumnName(mapping: ImportMapping, target: ImportTarget): string | undefined {
  return mapping.find((item) => item.target === target)?.column;
}

/** The names of the columns that give the position. Empty while no kind of position is complete. */
export function listPositionColumns(mapping: ImportMapping): string[] {
  const columnGroups = positionTargetGroups.map((targets) =>
    targets.map((target) => findColumnName(mapping, target)),
  );
  return columnGroups.find((names) => names.every((name) => name !== undefined)) ?? [];
}

export function listUnmappedRequiredFields(
  mapping: ImportMapping,
  fields: FieldDefinition[],
): FieldDefinition[] {
  return fields.filter(
    ({ required, key }) => required && !mapping.some(({ field_key }) => field_key === key),
  );
}
