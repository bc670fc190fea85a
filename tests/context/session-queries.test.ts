import { QueryObserver } from '@tanstack/react-query';

import { SessionQueries } from '@/context/session-queries';
import { createQueryPersister } from '@/db/query-persister';

import { createMemoryStorage } from '../support/memory-stores';

it("refetches a query whose first fetch was running when the server's data changed", async () => {
  const queries = new SessionQueries(createQueryPersister(createMemoryStorage(), 'maya'));
  let serverStatus = 'open';
  const observer = new QueryObserver(queries.client, {
    queryKey: ['ticket'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 1000, serverStatus)),
  });
  observer.subscribe(jest.fn());

  serverStatus = 'resolved';
  void queries.refreshQueries(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(observer.getCurrentResult().data).toBe('resolved');
});
