import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/device/services';
import type { PendingAction } from '@/lib/pending-action';
import type { ToolEntry } from '@/lib/tool-entries';

export type SyncServices = Pick<
  Services,
  'api' | 'appendFile' | 'createUuid' | 'foreground' | 'network' | 'photoStore' | 'storage'
>;

export interface SyncState {
  /** The server's tools with `waitingActions` applied, sorted by name. */
  toolEntries: readonly ToolEntry[];
  /** The whole queue, oldest first. */
  actions: readonly PendingAction[];
  /** Those of `actions` that have not failed. */
  waitingActions: readonly PendingAction[];
  /** Stored entries that do not match `pendingActionSchema`, and so are not in `actions`. */
  unreadableActionIds: readonly string[];
  sendingActionId: string | null;
  /** Whether the server itself answered the latest request. */
  isOnline: boolean;
  /** In epoch milliseconds. Null until the first pull completes. */
  lastSyncedAt: number | null;
  /** Why the latest pull failed, or null. */
  pullError: unknown;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    toolEntries: [],
    actions: [],
    waitingActions: [],
    unreadableActionIds: [],
    sendingActionId: null,
    isOnline: true,
    lastSyncedAt: null,
    pullError: null,
  }));
}
