import { type ReactNode, useState } from 'react';

import { formatNumber } from '@/lib/format/numbers';

import { Button } from './Button';

const INITIAL_ITEM_COUNT = 12;
const EXPANSION_ITEM_COUNT = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Must set a key. */
  renderItem: (item: Item) => ReactNode;
}

/** The first items of a list inside a scrolling page, with a button that shows more. */
export function ExpandableList<Item>({ items, renderItem }: ExpandableListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - visibleCount, EXPANSION_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          label={`Show ${formatNumber(nextCount)} more`}
          variant="ghost"
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
