import type { ActionRepository } from '@/db/action-repository';
import { isActionFailed, type PendingAction } from '@/lib/pending-action';
import { type ActionPhotos, getFileNames } from '@/sync/action-photos';
import type { SyncStore } from '@/sync/sync-store';

type ActionProgress = Pick<
  PendingAction,
  'photos' | 'is_failed' | 'attempts' | 'reply_count' | 'last_error'
>;

export const NOT_ATTEMPTED = { is_failed: false, attempts: 0, reply_count: 0, last_error: null };

/** The only writer of queued actions: it keeps storage, the store and photo files consistent. */
export class ActionQueue {
  private lastSequence = 0;

  constructor(
    private readonly store: SyncStore,
    private readonly repository: ActionRepository,
    readonly photos: ActionPhotos,
  ) {}

  async loadActions(): Promise<void> {
    const { actions, unreadableActionIds } = await this.repository.loadActions();
    this.lastSequence = Math.max(0, ...actions.map((action) => action.sequence));
    this.setActions(actions);
    this.store.setState({ unreadableActionIds });
    // An unreadable action may own the files that look orphaned.
    if (unreadableActionIds.length === 0) await this.photos.deleteOrphans(actions);
  }

  getActions(): readonly PendingAction[] {
    return this.store.getState().actions;
  }

  findAction(clientId: string): PendingAction | undefined {
    return this.getActions().find((action) => action.client_id === clientId);
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Adds or replaces `action`. Nothing shows or sends it until storage has it. */
  async saveAction(action: PendingAction): Promise<void> {
    await this.repository.saveAction(action);
    this.putAction(action);
  }

  /**
   * Never rejects, so that a full disk cannot stop the queue from draining. Progress that is not
   * stored costs only a repeated request, which is idempotent.
   */
  async recordProgress(clientId: string, progress: Partial<ActionProgress>): Promise<void> {
    const action = this.findAction(clientId);
    if (!action) return;
    const updatedAction = { ...action, ...progress };
    this.putAction(updatedAction);
    await this.repository.saveAction(updatedAction).catch((error: unknown) => {
      console.warn(`Could not store the progress of action ${clientId}`, error);
    });
  }

  /** Deletes `action` and then its photos. If storage fails, it rejects and the action stays. */
  async removeAction(action: PendingAction): Promise<void> {
    // It leaves the store first, so that `recordProgress` cannot write it back meanwhile.
    this.setActions(this.getOtherActions(action));
    try {
      await this.repository.deleteAction(action.client_id);
    } catch (error) {
      this.putAction(action);
      throw error;
    }
    await this.photos.deleteFiles(getFileNames(action));
  }

  /** Their photos are deleted as orphans at the next start. */
  async removeUnreadableActions(): Promise<void> {
    const { unreadableActionIds } = this.store.getState();
    await Promise.all(unreadableActionIds.map((id) => this.repository.deleteAction(id)));
    this.store.setState({ unreadableActionIds: [] });
  }

  private getOtherActions({ client_id }: PendingAction): PendingAction[] {
    return this.getActions().filter((action) => action.client_id !== client_id);
  }

  private putAction(action: PendingAction): void {
    this.setActions([...this.getOtherActions(action), action]);
  }

  private setActions(actions: PendingAction[]): void {
    actions.sort((left, right) => left.sequence - right.sequence);
    const waitingActions = actions.filter((action) => !isActionFailed(action, actions));
    this.store.setState({ actions, waitingActions });
  }
}
