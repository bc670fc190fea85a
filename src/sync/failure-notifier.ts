import type { Unsubscribe } from '@/device/subscription';
import type { PendingAction } from '@/lib/pending-action';
import { isActionStalled } from '@/sync/queue-items';
import type { SyncStore } from '@/sync/sync-store';

type FailureListener = (action: PendingAction) => void;

/** Announces an action once when it stalls, and once when it fails. */
export class FailureNotifier {
  /** The actions whose form is still open, and will show a refusal itself. */
  readonly mutedIds = new Set<string>();

  private readonly listeners = new Set<FailureListener>();
  private readonly undeliveredActions: PendingAction[] = [];

  /** Call it after the queue is loaded: what failed in an earlier run was announced then. */
  watchStore(store: SyncStore): void {
    store.subscribe(({ actions }, previousState) => {
      if (actions === previousState.actions) return;
      for (const action of actions.filter((other) => other.is_failed || isActionStalled(other))) {
        const previous = previousState.actions.find(
          (other) => other.client_id === action.client_id,
        );
        if (previous) this.checkAction(action, previous);
      }
    });
  }

  /** Also delivers what failed while nothing was subscribed, as can happen during start-up. */
  subscribe(listener: FailureListener): Unsubscribe {
    this.listeners.add(listener);
    this.undeliveredActions.splice(0).forEach((action) => listener(action));
    return () => this.listeners.delete(listener);
  }

  announceAction(action: PendingAction): void {
    if (this.listeners.size === 0) this.undeliveredActions.push(action);
    this.listeners.forEach((listener) => listener(action));
  }

  private checkAction(action: PendingAction, previous: PendingAction): void {
    const isNew = action.is_failed ? !previous.is_failed : !isActionStalled(previous);
    if (isNew && !this.mutedIds.has(action.client_id)) this.announceAction(action);
  }
}
