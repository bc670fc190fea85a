import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { getCacheKey } from '@/db/storage-keys';
import type { KeyValueStorage } from '@/device/key-value-storage';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_TEXT_LENGTH = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first page only, and the last data of a query whose refetch failed offline. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently fetched queries that fit in `MAX_TEXT_LENGTH`. */
function serialiseClient(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_TEXT_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > MAX_TEXT_LENGTH) continue;
    if (length > remainingLength) break;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createQueryPersister(storage: KeyValueStorage, userId: string): Persister {
  return createAsyncStoragePersister({
    storage,
    key: getCacheKey(userId, 'queries'),
    serialize: serialiseClient,
  });
}
