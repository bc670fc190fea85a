import { QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Unsubscribe } from '@/device/subscription';
import { coalesceCalls } from '@/lib/coalesce';

export function createQueryClient(): QueryClient {
  // Offline, a request fails at once rather than pausing; the next pull refetches a failed query.
  // Nothing is collected, since last-seen data is all that a phone without signal can show.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** One user's tickets, events and other server data apart from tools, kept across restarts. */
export class SessionQueries {
  readonly client = createQueryClient();

  private unsubscribeFromClient: Unsubscribe | undefined;

  // Invalidating cancels a running refetch, so a stream of changes must wait for it to finish.
  private readonly invalidateAll = coalesceCalls(() => this.invalidateQueries());

  constructor(private readonly persister: Persister) {}

  async load(): Promise<void> {
    const options = { queryClient: this.client, persister: this.persister };
    // A damaged cache is deleted before the restore rejects.
    await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
    this.unsubscribeFromClient = persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
  }

  /** Refetches the queries on screen: all if the server's data changed, otherwise failed ones. */
  async refreshQueries(hasChanged: boolean): Promise<void> {
    if (hasChanged) return this.invalidateAll();
    return this.client.refetchQueries(
      { type: 'active', predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  stop(): void {
    this.unsubscribeFromClient?.();
  }

  /** Also cancels a save that is waiting for the persister's throttle. */
  async deleteStoredQueries(): Promise<void> {
    await this.persister.removeClient();
  }

  private async invalidateQueries(): Promise<void> {
    // Invalidation reuses a query's first fetch, whose response may be older than the change.
    const loadingQueries = this.client
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined });
    await this.client.invalidateQueries();
    await this.client.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
  }
}
