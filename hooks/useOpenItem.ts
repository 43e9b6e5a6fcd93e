import { useState } from 'react';

/**
 * The item whose detail is open beside a list. It starts as the first item of each listKey and then changes
 * only on request, so a live update cannot swap the record that the user is acting on.
 */
export function useOpenItem<Item>(
  firstItem: Item | undefined,
  listKey: string,
): [Item | undefined, (item: Item) => void] {
  const [opened, setOpened] = useState<{ item: Item; listKey: string }>();
  const isCurrent = opened?.listKey === listKey;
  if (!isCurrent && firstItem !== undefined) {
    setOpened({ item: firstItem, listKey });
  }
  return [isCurrent ? opened.item : firstItem, (item) => setOpened({ item, listKey })];
}
