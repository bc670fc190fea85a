import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createQueryPersister } from '@/db/query-persister';

import { createMemoryStorage } from '../support/memory-stores';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

async function saveAndRestore(queryClient: QueryClient, restoringUserId = 'maya') {
  const storage = createMemoryStorage();
  await persistQueryClientSave({ queryClient, persister: createQueryPersister(storage, 'maya') });
  const restoredClient = new QueryClient();
  const persister = createQueryPersister(storage, restoringUserId);
  await persistQueryClientRestore({ queryClient: restoredClient, persister });
  return { restoredClient, storedText: [...storage.values.values()].join('') };
}

it('keeps the newest queries within the size that Android can read', async () => {
  const client = new QueryClient();
  for (let index = 1; index <= 100; index += 1) {
    client.setQueryData([index], '工'.repeat(20_000), { updatedAt: index });
  }

  const { restoredClient, storedText } = await saveAndRestore(client);

  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  expect(restoredClient.getQueryData([100])).toBeDefined();
  expect(restoredClient.getQueryData([1])).toBeUndefined();
});

it('keeps only the first page of a list', async () => {
  const client = new QueryClient();
  client.setQueryData(['events'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const { restoredClient } = await saveAndRestore(client);

  expect(restoredClient.getQueryData(['events'])).toEqual({ pages: ['first'], pageParams: [null] });
});

it("restores nothing of another user's", async () => {
  const client = new QueryClient();
  client.setQueryData(['tickets'], ['private']);

  const { restoredClient } = await saveAndRestore(client, 'luis');

  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});
