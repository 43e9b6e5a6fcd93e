import type { Asset, ChangeSource, FieldValue, FieldValues, HistoryEntry } from '@/types/api';

/** Who changed fields, when and how. id is that of the write, work record or batch. */
export interface ChangeOrigin extends Pick<HistoryEntry, 'id' | 'occurred_at' | 'user_id'> {
  source: ChangeSource;
}

export interface ValueChange {
  fieldKey: string;
  before: FieldValue | undefined;
  after: FieldValue | undefined;
  /** Distinguishes the changes of one origin that share fieldKey. */
  index?: number;
}

export function buildChangeId(originId: string, key: string | number): string {
  return `${originId}:${key}`;
}

/** Adds the changes whose values differ to the history of asset. */
export function recordChanges(asset: Asset, changes: ValueChange[], origin: ChangeOrigin): Asset {
  const { occurred_at, user_id, source } = origin;
  const entries = changes.flatMap((change): HistoryEntry[] => {
    const [before, after] = [normaliseValue(change.before), normaliseValue(change.after)];
    if (before === after) {
      return [];
    }
    const id = buildChangeId(origin.id, change.index ?? change.fieldKey);
    return [
      {
        id,
        kind: 'change',
        occurred_at,
        user_id,
        change: { field_key: change.fieldKey, before, after, source },
      },
    ];
  });
  return { ...asset, history: [...entries, ...asset.history] };
}

/** A null or blank value clears its field. */
export function mergeCustomValues(currentValues: FieldValues, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries({ ...currentValues, ...values })
      .map(([key, value]) => [key, normaliseValue(value)])
      .filter(([, value]) => value !== null),
  );
}

export function applyCustomValues(asset: Asset, values: FieldValues, origin: ChangeOrigin): Asset {
  const changes = Object.entries(values).map(([fieldKey, after]) => ({
    fieldKey,
    before: asset.custom[fieldKey],
    after,
  }));
  return recordChanges({ ...asset, custom: mergeCustomValues(asset.custom, values) }, changes, origin);
}

function normaliseValue(value: FieldValue | undefined): FieldValue {
  return typeof value === 'string' ? value.trim() || null : (value ?? null);
}
