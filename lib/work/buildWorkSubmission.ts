import { componentSchema, toComponentDraft } from '@/lib/forms/componentSchema';
import { createCustomValuesSchema } from '@/lib/forms/customValues';
import type { AssetType, ComponentChange, WorkRecordInput } from '@/types/api';

import type { ComponentChangeDraft, WorkDraft } from './workDraft';
import { groupAssetsByEntry, listEditedFields, readingSchema, type WorkAsset } from './workSchema';

/** Each work record uploads its own copy of a photo, so a large group attaches them to its first assets only. */
export const MAX_ASSETS_SHARING_PHOTOS = 20;

export interface WorkSubmission {
  workRecords: WorkRecordInput[];
  photos: { id: string; workRecordId: string; fileName: string }[];
}

/** Builds one work record for each asset of draft, which must be valid. */
export function buildWorkSubmission(
  draft: WorkDraft,
  assets: WorkAsset[],
  assetTypes: AssetType[],
  createId: () => string,
): WorkSubmission {
  const workRecords: WorkRecordInput[] = [];
  const photos: WorkSubmission['photos'] = [];
  for (const [entryKey, entryAssets] of groupAssetsByEntry(draft, assets)) {
    const entry = draft.entries[entryKey];
    const sharedValues = {
      work_type: entry.workType.trim(),
      notes: entry.notes.trim(),
      readings: entry.readings.map((reading) => readingSchema.parse(reading)),
      custom: createCustomValuesSchema(listEditedFields(entry, entryAssets, assetTypes)).parse(entry.custom),
      needs_return_visit: entry.needsReturnVisit,
    };
    entryAssets.forEach((asset, index) => {
      const id = workRecords.length === 0 ? draft.id : createId();
      const component_changes = entry.componentChanges.flatMap(
        (change) => buildComponentChange(change, asset, createId) ?? [],
      );
      workRecords.push({ ...sharedValues, id, asset_id: asset.id, component_changes });
      if (index < MAX_ASSETS_SHARING_PHOTOS) {
        photos.push(
          ...entry.photoFileNames.map((fileName) => ({ id: createId(), workRecordId: id, fileName })),
        );
      }
    });
  }
  return { workRecords, photos };
}

/** Returns undefined when change removes a component that asset does not have. */
function buildComponentChange(
  change: ComponentChangeDraft,
  asset: WorkAsset,
  createId: () => string,
): ComponentChange | undefined {
  const { removedComponentIds, newComponent, varyingFields } = change;
  const removedComponent = asset.components.find((component) => removedComponentIds.includes(component.id));
  if (removedComponentIds.length > 0 && !removedComponent) {
    return undefined;
  }
  if (!newComponent) {
    return { removed_component_id: removedComponent?.id };
  }
  const removedValues = toComponentDraft(removedComponent);
  const keptValues = Object.fromEntries(
    varyingFields.map((field) => [field, newComponent[field].trim() || removedValues[field]]),
  );
  return {
    removed_component_id: removedComponent?.id,
    new_component: { ...componentSchema.parse({ ...newComponent, ...keptValues }), id: createId() },
  };
}
