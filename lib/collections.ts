interface Identified {
  id: string;
}

export function indexById<Item extends Identified>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Replaces the items that share an id with one of updates, in place, and appends the other updates. */
export function upsertById<Item extends Identified>(items: Item[], updates: Item[]): Item[] {
  return [...indexById([...items, ...updates]).values()];
}

export function appendMissing<Item extends Identified>(items: Item[], additions: Item[]): Item[] {
  const itemsById = indexById(items);
  return [...items, ...additions.filter((addition) => !itemsById.has(addition.id))];
}

/** values without value if it is among them, else with it. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Applies to current the additions and removals that turned before into after. */
export function applyListEdit<Value>(current: Value[], before: Value[], after: Value[]): Value[] {
  const [beforeValues, afterValues] = [new Set(before), new Set(after)];
  const keptValues = current.filter((value) => afterValues.has(value) || !beforeValues.has(value));
  const addedValues = after.filter((value) => !beforeValues.has(value));
  return [...new Set([...keptValues, ...addedValues])];
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The properties of after whose values differ from those of before. Arrays and objects are compared as JSON. */
export function pickDifferences<Values extends object>(
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> {
  const entries = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
