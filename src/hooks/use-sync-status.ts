import { useMutation } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { useSyncEngine, useSyncState } from '@/hooks/use-sync-engine';
import type { SyncState } from '@/sync/sync-store';

export interface SyncStatus {
  /** Whether the server answered the latest request. */
  isOnline: boolean;
  /** In epoch milliseconds. */
  lastSyncedAt: number | null;
  /** True until this phone has had every tool once. */
  isFirstLoad: boolean;
  /** Why the first load failed, for `getErrorMessage`. Null once the phone has every tool. */
  loadError: Error | null;
}

function selectSyncStatus({ isOnline, lastSyncedAt, pullError }: SyncState): SyncStatus {
  const isFirstLoad = lastSyncedAt === null;
  const loadError = isFirstLoad && pullError instanceof Error ? pullError : null;
  return { isOnline, lastSyncedAt, isFirstLoad, loadError };
}

export function useSyncStatus(): SyncStatus {
  return useSyncState(useShallow(selectSyncStatus));
}

/** For "Try now" and pull to refresh: replays the queue and pulls. The mutation never fails. */
export function useSyncNow() {
  const engine = useSyncEngine();
  return useMutation({ mutationFn: () => engine.syncNow() });
}
