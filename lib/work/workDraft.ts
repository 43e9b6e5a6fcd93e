import type { ComponentDraft } from '@/lib/forms/componentSchema';

/** The values of the Complete work form. A change to this shape needs a new WORK_DRAFT_VERSION. */
export interface WorkDraft {
  /** Becomes the id of the first work record, by which a draft that was already submitted is recognised. */
  id: string;
  /** The assets to record work for. The ticket's other assets stay outstanding. */
  assetIds: string[];
  isSameForAll: boolean;
  /** The entry under SHARED_ENTRY_KEY, and under an asset's id the entry that was edited for it alone. */
  entries: Record<string, WorkEntry>;
  /** Every photo file that was saved for this draft, whether or not an entry still has it. */
  savedFileNames: string[];
  /** The entry for which the camera or gallery is open, or null. */
  pickingEntryKey: string | null;
}

export interface WorkEntry {
  workType: string;
  notes: string;
  componentChanges: ComponentChangeDraft[];
  readings: ReadingDraft[];
  /** The text of the custom fields that the user edited. */
  custom: Record<string, string>;
  needsReturnVisit: boolean;
  photoFileNames: string[];
}

export interface ComponentChangeDraft {
  /** The component to remove from each asset that the entry may cover. Empty for an addition. */
  removedComponentIds: string[];
  /** Null for a removal. */
  newComponent: ComponentDraft | null;
  /** Where the removed components differ. Left blank, each of these keeps the removed component's value. */
  varyingFields: (keyof ComponentDraft)[];
  /** Set on a replacement that came with the choice of a work type. */
  isSuggested?: boolean;
}

export interface ReadingDraft {
  name: string;
  value: string;
  unit: string;
}

export const WORK_DRAFT_VERSION = 1;

export const SHARED_ENTRY_KEY = 'shared';

export function createWorkDraft(id: string, assetIds: string[]): WorkDraft {
  const entry: WorkEntry = {
    workType: '',
    notes: '',
    componentChanges: [],
    readings: [],
    custom: {},
    needsReturnVisit: false,
    photoFileNames: [],
  };
  return {
    id,
    assetIds,
    isSameForAll: true,
    entries: { [SHARED_ENTRY_KEY]: entry },
    savedFileNames: [],
    pickingEntryKey: null,
  };
}

/** An asset uses the shared entry until one is edited for it alone. */
export function getEntryKey(draft: Pick<WorkDraft, 'isSameForAll' | 'entries'>, assetId: string): string {
  return !draft.isSameForAll && assetId in draft.entries ? assetId : SHARED_ENTRY_KEY;
}

/** The assets that have an entry of their own that a submission would not include. */
export function listOmittedEntryKeys({ entries, assetIds, isSameForAll }: WorkDraft): string[] {
  const submittedKeys = new Set([SHARED_ENTRY_KEY, ...(isSameForAll ? [] : assetIds)]);
  return Object.keys(entries).filter((entryKey) => !submittedKeys.has(entryKey));
}

export function getEntry(entries: WorkDraft['entries'], entryKey: string): WorkEntry {
  return entries[entryKey] ?? entries[SHARED_ENTRY_KEY];
}

export function patchEntry(
  entries: WorkDraft['entries'],
  entryKey: string,
  patch: Partial<WorkEntry>,
): WorkDraft['entries'] {
  return { ...entries, [entryKey]: { ...getEntry(entries, entryKey), ...patch } };
}
