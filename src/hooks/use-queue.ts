import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSyncEngine, useSyncState } from '@/hooks/use-sync-engine';
import type { PendingAction } from '@/lib/pending-action';
import type { ActionQueue } from '@/sync/action-queue';
import { convertToProblemReport, discardAction, retryAction } from '@/sync/failed-actions';
import { createQueueItem, needsAttention, type QueueItem } from '@/sync/queue-items';
import type { SyncState } from '@/sync/sync-store';

export interface QueueCounts {
  /** Every action on the phone, for the sign-out warning. */
  unsentCount: number;
  /** Failed, stalled and unreadable actions, for the badge. */
  attentionCount: number;
}

/** Every readable unsent action, oldest first. */
export function useQueue(): QueueItem[] {
  const { getPhotoUri } = useSyncEngine().queue.photos;
  const actions = useSyncState((state) => state.actions);
  const sendingActionId = useSyncState((state) => state.sendingActionId);
  return actions.map((action) =>
    createQueueItem(action, { actions, sendingActionId }, getPhotoUri),
  );
}

function selectQueueCounts({ actions, unreadableActionIds }: SyncState): QueueCounts {
  const attentionActions = actions.filter((action) => needsAttention(action, actions));
  return {
    unsentCount: actions.length + unreadableActionIds.length,
    attentionCount: attentionActions.length + unreadableActionIds.length,
  };
}

export function useQueueCounts(): QueueCounts {
  return useSyncState(useShallow(selectQueueCounts));
}

export function useUnreadableActionCount(): number {
  return useSyncState((state) => state.unreadableActionIds.length);
}

export function useDiscardUnreadableActions() {
  const { queue } = useSyncEngine();
  return useMutation({ mutationFn: () => queue.removeUnreadableActions() });
}

/** The mutation takes an action's `client_id`, and fails only if the phone's storage does. */
function useQueueCommand(runCommand: (queue: ActionQueue, clientId: string) => Promise<void>) {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: (clientId: string) => runCommand(engine.queue, clientId),
    onSuccess: () => void engine.syncNow(),
  });
}

export function useRetryAction() {
  return useQueueCommand(retryAction);
}

export function useDiscardAction() {
  return useQueueCommand(discardAction);
}

export function useSendAsProblemReport() {
  return useQueueCommand(convertToProblemReport);
}

/** Calls `onFailure` once for each action that fails or stalls after its form has closed. */
export function useFailureNotices(onFailure: (item: QueueItem) => void): void {
  const { notifier, store, queue } = useSyncEngine();
  const handleFailure = useEffectEvent((action: PendingAction) => {
    onFailure(createQueueItem(action, store.getState(), queue.photos.getPhotoUri));
  });
  useEffect(() => notifier.subscribe((action) => handleFailure(action)), [notifier]);
}
