import { formatComponentRating, listActiveComponents } from '@/lib/assets/components';
import { groupBy } from '@/lib/collections';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { toComponentDraft } from '@/lib/forms/componentSchema';
import { isLantern } from '@/lib/writes/components';
import type { Asset, Component } from '@/types/api';

import type { ComponentChangeDraft, WorkEntry } from './workDraft';

/** Corresponding components of several assets, such as the first lantern of each. */
export type ComponentSlot = Component[];

const LANTERN_REPLACED = 'Lantern replaced';
const COMPONENT_REPLACED = 'Component replaced';

export const COMMON_WORK_TYPES = [
  LANTERN_REPLACED,
  COMPONENT_REPLACED,
  'Repaired',
  'Made safe',
  'Inspected',
  'Tested',
  'Cleaned',
  'No fault found',
];

/** Matches the active components of assets by their kind and their index among those of that kind. */
export function listComponentSlots(assets: Pick<Asset, 'components'>[]): ComponentSlot[] {
  const keyedComponents = assets.flatMap((asset) => {
    const activeComponents = listActiveComponents(asset.components);
    return [...groupBy(activeComponents, (component) => component.kind.toLowerCase())].flatMap(
      ([kind, components]) =>
        components.map((component, index) => ({ slotKey: `${index} ${kind}`, component })),
    );
  });
  return [...groupBy(keyedComponents, ({ slotKey }) => slotKey).values()].map((slot) =>
    slot.map(({ component }) => component),
  );
}

/** The slots that are fitted to any of assetIds and that no change of entry removes. */
export function listUnchangedSlots(
  slots: ComponentSlot[],
  assetIds: ReadonlySet<string>,
  entry: WorkEntry,
): ComponentSlot[] {
  const removedIds = new Set(entry.componentChanges.flatMap((change) => change.removedComponentIds));
  return slots.filter(
    (slot) =>
      slot.some(({ asset_id }) => assetIds.has(asset_id)) && !slot.some(({ id }) => removedIds.has(id)),
  );
}

export function createAddition(): ComponentChangeDraft {
  return { removedComponentIds: [], newComponent: toComponentDraft(), varyingFields: [] };
}

export function createRemoval(slot: ComponentSlot): ComponentChangeDraft {
  return {
    removedComponentIds: slot.map((component) => component.id),
    newComponent: null,
    varyingFields: [],
  };
}

/** A like-for-like replacement, prefilled with what the components on assetIds have in common. */
function createReplacement(slot: ComponentSlot, assetIds: ReadonlySet<string>): ComponentChangeDraft {
  const drafts = slot
    .filter((component) => assetIds.has(component.asset_id))
    .map((component) => toComponentDraft({ ...component, installed_on: undefined }));
  const varyingFields = (['make', 'wattage_w', 'supplier', 'guarantee_months'] as const).filter((field) =>
    drafts.some((draft) => draft[field] !== drafts[0][field]),
  );
  const blankValues = Object.fromEntries(varyingFields.map((field) => [field, '']));
  return { ...createRemoval(slot), newComponent: { ...drafts[0], ...blankValues }, varyingFields };
}

/** Also sets the work type, unless the user has chosen one. */
export function replaceSlot(entry: WorkEntry, slot: ComponentSlot, assetIds: ReadonlySet<string>): WorkEntry {
  return {
    ...entry,
    workType: entry.workType || (isLantern(slot[0]) ? LANTERN_REPLACED : COMPONENT_REPLACED),
    componentChanges: [...entry.componentChanges, createReplacement(slot, assetIds)],
  };
}

/** "Lantern replaced" also suggests the replacement. Another work type withdraws it, unless it has been edited. */
export function chooseWorkType(
  entry: WorkEntry,
  workType: string,
  slots: ComponentSlot[],
  assetIds: ReadonlySet<string>,
): WorkEntry {
  const suggestions = suggestLanternReplacements(slots, assetIds);
  if (workType === LANTERN_REPLACED) {
    const hasChanges = entry.componentChanges.length > 0;
    return { ...entry, workType, componentChanges: hasChanges ? entry.componentChanges : suggestions };
  }
  const suggestionJsons = new Set(suggestions.map((suggestion) => JSON.stringify(suggestion)));
  const componentChanges = entry.componentChanges.filter(
    (change) => !suggestionJsons.has(JSON.stringify(change)),
  );
  return { ...entry, workType, componentChanges };
}

/** Suggests nothing if an asset has more than one lantern to choose from. */
function suggestLanternReplacements(
  slots: ComponentSlot[],
  assetIds: ReadonlySet<string>,
): ComponentChangeDraft[] {
  const isIncluded = ({ asset_id }: Component) => assetIds.has(asset_id);
  const lanternSlots = slots.filter((slot) => isLantern(slot[0]) && slot.some(isIncluded));
  const lanternAssetIds = lanternSlots
    .flat()
    .filter(isIncluded)
    .map((lantern) => lantern.asset_id);
  const isUnambiguous = new Set(lanternAssetIds).size === lanternAssetIds.length;
  return isUnambiguous
    ? lanternSlots.map((slot) => ({ ...createReplacement(slot, assetIds), isSuggested: true }))
    : [];
}

/** "Philips · 70 W", or for several assets "Various · on 2 of 3 assets". */
export function describeComponents(components: Component[], assetCount: number): string {
  const [rating, ...otherRatings] = new Set(components.map(formatComponentRating));
  return joinDetails(
    otherRatings.length > 0 ? 'Various' : rating,
    components.length < assetCount &&
      `on ${formatNumber(components.length)} of ${formatCount(assetCount, 'asset')}`,
  );
}
