import { useStore } from 'zustand';

import { useSessionSelector } from '@/context/data-provider';
import type { SyncEngine } from '@/sync/sync-engine';
import type { SyncState } from '@/sync/sync-store';

export function useSyncEngine(): SyncEngine {
  return useSessionSelector((session) => session.engine);
}

/** `selectValue` must return the same reference for as long as its result is unchanged. */
export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine().store, selectValue);
}
