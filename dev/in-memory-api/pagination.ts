const DEFAULT_PAGE_SIZE = 50;

/** The cursor is the index of the page's first item. */
export function getPage<Item>(
  items: Item[],
  { cursor = '0', limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number },
): { items: Item[]; next_cursor?: string } {
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : undefined,
  };
}
