import {
  findParentCheckOut,
  isActionFailed,
  type PendingAction,
  type PendingPhoto,
} from '@/lib/pending-action';
import type { SyncState } from '@/sync/sync-store';

/** One row of the offline queue screen. */
export interface QueueItem {
  action: PendingAction;
  /** Such as "Check in Step Ladder". */
  title: string;
  status: 'waiting' | 'sending' | 'failed';
  /** Failed, or still retrying after many bad replies. Only then can it be discarded. */
  needsAttention: boolean;
  /** Why the latest attempt did not succeed, written for the user. */
  reason: string | null;
  photoUris: string[];
  canSendAsReport: boolean;
  /** The number of other actions that Try again and Discard apply to along with this one. */
  linkedActionCount: number;
}

const STALLED_REPLY_COUNT = 5;

function formatTitle({ kind, tool }: PendingAction): string {
  switch (kind) {
    case 'check_out':
      return `Check out ${tool.name}`;
    case 'check_in':
      return `Check in ${tool.name}`;
    case 'report_problem':
      return `Report a problem with ${tool.name}`;
    case 'report_missing':
      return `Report ${tool.name} missing`;
    case 'mark_found':
      return `Mark ${tool.name} as found`;
  }
}

export function getReason(action: PendingAction, queue: readonly PendingAction[]): string | null {
  const parent = findParentCheckOut(action, queue);
  return parent?.is_failed ? `Its check-out failed: ${parent.last_error}` : action.last_error;
}

/** A stalled action is still retried, but blocks the queue, so the user may discard it. */
export function isActionStalled(action: PendingAction): boolean {
  return !action.is_failed && action.reply_count >= STALLED_REPLY_COUNT;
}

export function needsAttention(action: PendingAction, queue: readonly PendingAction[]): boolean {
  return isActionFailed(action, queue) || isActionStalled(action);
}

/** Returns `action` with the rest of its loan if the check-out is still queued, oldest first. */
export function findLinkedActions(
  action: PendingAction,
  queue: readonly PendingAction[],
): PendingAction[] {
  const root = findParentCheckOut(action, queue) ?? action;
  return queue.filter((other) => other === root || findParentCheckOut(other, [root]));
}

export function createQueueItem(
  action: PendingAction,
  { actions, sendingActionId }: Pick<SyncState, 'actions' | 'sendingActionId'>,
  getPhotoUri: (photo: PendingPhoto) => string,
): QueueItem {
  const isFailed = isActionFailed(action, actions);
  const activeStatus = action.client_id === sendingActionId ? 'sending' : 'waiting';
  return {
    action,
    title: formatTitle(action),
    status: isFailed ? 'failed' : activeStatus,
    needsAttention: needsAttention(action, actions),
    reason: getReason(action, actions),
    photoUris: action.photos.map(getPhotoUri),
    canSendAsReport: isFailed && action.kind === 'check_in' && action.payload.ticket !== undefined,
    linkedActionCount: findLinkedActions(action, actions).length - 1,
  };
}
