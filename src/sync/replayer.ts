import type { Api } from '@/api/api';
import { ApiError, getErrorText, isRefusal, isSessionEnd } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { coalesceCalls } from '@/lib/coalesce';
import type { PendingAction } from '@/lib/pending-action';
import type { ActionQueue } from '@/sync/action-queue';
import { MissingPhotoError, sendAction } from '@/sync/send-action';
import type { SyncStore } from '@/sync/sync-store';

interface ReplayerOptions {
  api: Api;
  queue: ActionQueue;
  store: SyncStore;
  signal: AbortSignal;
  /** Awaited before the action leaves the queue, so its effect is never missing from storage. */
  onAcknowledged: (tool: Tool) => Promise<void>;
  onFailed: () => void;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each attempt. The jitter keeps phones from retrying simultaneously. */
export function getRetryDelay(attempts: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** attempts);
  return (maxDelay / 2) * (1 + Math.random());
}

/** Sends the waiting actions one at a time, in order. */
export class Replayer {
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ReplayerOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Resolves when no action is waiting, or the first one must wait for a retry. Never rejects. */
  readonly replayActions = coalesceCalls(() => this.drainQueue());

  private async drainQueue(): Promise<void> {
    const { store, signal } = this.options;
    clearTimeout(this.retryTimer);
    while (!signal.aborted) {
      const action = store.getState().waitingActions[0];
      if (!action) return;

      store.setState({ sendingActionId: action.client_id });
      const isSettled = await this.attemptAction(action);
      store.setState({ sendingActionId: null });

      if (!isSettled && !signal.aborted) {
        const delay = getRetryDelay(action.attempts + 1);
        this.retryTimer = setTimeout(() => void this.replayActions(), delay);
        return;
      }
    }
  }

  /** Returns true if the action was acknowledged or failed, so that the next one can be sent. */
  private async attemptAction(action: PendingAction): Promise<boolean> {
    const { api, queue, signal, onAcknowledged } = this.options;
    try {
      await onAcknowledged(await sendAction(api, queue, action));
      await queue.removeAction(action);
      return true;
    } catch (error) {
      // The action waits, untouched, until its user signs in again.
      if (signal.aborted || isSessionEnd(error)) return false;
      return this.recordError(action, error);
    }
  }

  private async recordError(action: PendingAction, error: unknown): Promise<boolean> {
    const isPhotoMissing = error instanceof MissingPhotoError;
    const isFailed = isPhotoMissing || isRefusal(error);
    const isUnanswered = error instanceof ApiError && error.status === null;
    await this.options.queue.recordProgress(action.client_id, {
      is_failed: isFailed,
      attempts: action.attempts + 1,
      reply_count: action.reply_count + (isUnanswered ? 0 : 1),
      last_error: isPhotoMissing ? error.reason : getErrorText(error).cause,
      ...(isPhotoMissing && { photos: error.remainingPhotos }),
    });
    if (isFailed) this.options.onFailed();
    return isFailed;
  }
}
