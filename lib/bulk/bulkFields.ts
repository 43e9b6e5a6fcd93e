import { z } from 'zod';

import { standardFieldLabels } from '@/constants/labels';
import { groupBy } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import { formatValueByKey } from '@/lib/format/text';
import { guaranteeMonthsSchema, wattageSchema } from '@/lib/forms/componentSchema';
import { createFieldValueSchema, type FieldRule, listVisibleFields } from '@/lib/forms/customValues';
import { createTextSchema, MAX_DESCRIPTION_LENGTH } from '@/lib/forms/textSchemas';
import type { AssetType, BulkBatch, FieldKind, FieldValue, StandardFieldKey } from '@/types/api';

export const MAX_BULK_ASSET_COUNT = 5000;

/** A value that a bulk update can filter by and set. */
export interface BulkField extends FieldRule {
  key: string;
  /** Which assets have the field. */
  description: string;
  /** Removed options, which a filter can find but an update cannot set. */
  formerOptions?: string[];
  schema: z.ZodType<FieldValue, string>;
}

const standardTextSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).transform((text) => text || null);

function createStandardField(
  key: StandardFieldKey,
  kind: FieldKind,
  schema: BulkField['schema'] = standardTextSchema,
): BulkField {
  const description = key.startsWith('lantern_') ? 'Installed lanterns' : 'All asset types';
  return { key, kind, schema, description, label: standardFieldLabels[key], options: [], required: false };
}

const standardFields = [
  createStandardField('street', 'text'),
  createStandardField('circuit_id', 'text'),
  createStandardField('lantern_wattage_w', 'number', wattageSchema),
  createStandardField('lantern_make', 'text'),
  createStandardField('lantern_supplier', 'text'),
  createStandardField('lantern_installed_on', 'date'),
  createStandardField('lantern_guarantee_months', 'number', guaranteeMonthsSchema),
];

/** The custom fields of assetTypes, with one entry for those that share a key, and then the standard fields. */
export function listBulkFields(assetTypes: AssetType[]): BulkField[] {
  const definitions = assetTypes.flatMap((assetType) =>
    listVisibleFields(assetType).map((field) => ({ ...field, typeName: assetType.name })),
  );
  const customFields = [...groupBy(definitions, ({ key }) => key).values()].map((group): BulkField => {
    const { key, label, kind } = group[0];
    return {
      key,
      label,
      kind,
      options: [...new Set(group.flatMap(({ options }) => options))],
      formerOptions: group.flatMap(({ former_options = [] }) => former_options),
      required: group.every(({ required }) => required),
      description: group.map(({ typeName }) => typeName).join(', '),
      schema: createFieldValueSchema({ kind, required: false }),
    };
  });
  return [...customFields, ...standardFields];
}

export function includeFormerOptions(field: BulkField): BulkField {
  return { ...field, options: [...new Set([...field.options, ...(field.formerOptions ?? [])])] };
}

/** "Owner set to Council" or "Owner cleared". */
export function describeBatch({ field_key, new_value }: BulkBatch, assetTypes: AssetType[]): string {
  const field = [...standardFields, ...assetTypes.flatMap(({ fields }) => fields)].find(
    ({ key }) => key === field_key,
  );
  const label = field?.label ?? 'A deleted field';
  const valueText = formatValueByKey(field_key, new_value, field?.kind);
  return valueText === undefined ? `${label} cleared` : `${label} set to ${valueText}`;
}

const MAX_NAMED_REFERENCE_COUNT = 10;

/** "C-1, C-2 and 48 more". */
export function formatReferences(references: string[], totalCount: number): string {
  const namedReferences = references.slice(0, MAX_NAMED_REFERENCE_COUNT);
  const otherCount = totalCount - namedReferences.length;
  return namedReferences.join(', ') + (otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '');
}
