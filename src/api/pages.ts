export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
  has_more: boolean;
}

export interface PageParams {
  cursor?: string | null;
  limit?: number;
}

const MAX_PAGE_SIZE = 200;

/** Returns null after the last page. */
export function getNextCursor(page: Page<unknown>): string | null {
  return page.has_more ? page.next_cursor : null;
}

/** For lists that are short enough to search on the phone, such as users. */
export async function fetchAllPages<Item>(
  fetchPage: (params: PageParams) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = getNextCursor(page);
  } while (cursor !== null);
  return items;
}
