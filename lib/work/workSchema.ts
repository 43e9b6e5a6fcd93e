import { z } from 'zod';

import { groupBy } from '@/lib/collections';
import { componentSchema } from '@/lib/forms/componentSchema';
import { createCustomValuesSchema, listVisibleFields } from '@/lib/forms/customValues';
import { createNameSchema, createNumberSchema, createTextSchema } from '@/lib/forms/textSchemas';
import { noteSchema } from '@/lib/tickets/ticketSchemas';
import type { Asset, AssetType, FieldDefinition } from '@/types/api';

import { getEntryKey, type WorkDraft, type WorkEntry } from './workDraft';

/** The API's limit for the component changes, and for the readings, of one work record. */
export const MAX_WORK_ITEM_COUNT = 50;

const MAX_UNIT_LENGTH = 20;

/** What Complete work needs to know of an asset. */
export type WorkAsset = Pick<Asset, 'id' | 'type_id' | 'components' | 'custom'>;

export const readingSchema = z.object({
  name: createNameSchema('Say what was measured.'),
  value: createNumberSchema('Enter a number, such as 230 or 0.35.').pipe(z.number('Enter the value.')),
  unit: createTextSchema(MAX_UNIT_LENGTH),
});

const entrySchema = z.object({
  workType: createNameSchema('Say what work was done.'),
  notes: noteSchema,
  componentChanges: z.array(z.object({ newComponent: componentSchema.nullable() })),
  readings: z.array(readingSchema),
});

/** The custom fields that one entry can update: those of its assets' type, or none when their types differ. */
export function listEditableFields(assets: WorkAsset[], assetTypes: AssetType[]): FieldDefinition[] {
  return listVisibleFields(assetTypes.find((type) => assets.every((asset) => asset.type_id === type.id)));
}

/** A required field that the user did not touch never blocks the work. */
export function listEditedFields(
  entry: WorkEntry,
  assets: WorkAsset[],
  assetTypes: AssetType[],
): FieldDefinition[] {
  return listEditableFields(assets, assetTypes).filter((field) => Object.hasOwn(entry.custom, field.key));
}

/** The assets of draft.assetIds, by the key of the entry that each uses. */
export function groupAssetsByEntry(draft: WorkDraft, assets: WorkAsset[]): Map<string, WorkAsset[]> {
  const includedIds = new Set(draft.assetIds);
  return groupBy(
    assets.filter((asset) => includedIds.has(asset.id)),
    (asset) => getEntryKey(draft, asset.id),
  );
}

/** Validates the entries that draft uses and ignores the others. */
export function createWorkDraftSchema(
  draft: WorkDraft,
  assets: WorkAsset[],
  assetTypes: AssetType[],
): z.ZodType<WorkDraft, WorkDraft> {
  const entrySchemas = [...groupAssetsByEntry(draft, assets)].map(([entryKey, entryAssets]) => {
    const fields = listEditedFields(draft.entries[entryKey], entryAssets, assetTypes);
    return [entryKey, entrySchema.extend({ custom: createCustomValuesSchema(fields) })];
  });
  const usedValuesSchema: z.ZodType = z.object({
    assetIds: z.array(z.string()).min(1, 'Choose at least one asset.'),
    entries: z.object(Object.fromEntries(entrySchemas)),
  });
  return z
    .custom<WorkDraft>()
    .pipe(usedValuesSchema as z.ZodType<unknown, WorkDraft>)
    .transform(() => draft);
}
