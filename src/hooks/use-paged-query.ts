import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import { getNextCursor, type Page } from '@/api/pages';

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** An infinite query over a keyset-paged list. Its `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
) {
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });

  /** For a list's `onEndReached`. */
  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) return;
    // Cancelling a running refetch would leave the first pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore };
}
