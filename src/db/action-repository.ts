import { getQueuePrefix } from '@/db/storage-keys';
import type { KeyValueStorage } from '@/device/key-value-storage';
import { parseJson } from '@/lib/json';
import { type PendingAction, pendingActionSchema } from '@/lib/pending-action';

/** Stores each action under a key of its own, so that no write can damage another action. */
export class ActionRepository {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = getQueuePrefix(userId);
  }

  /** An unreadable entry stays in storage, since a later version of the app may read it. */
  async loadActions(): Promise<{ actions: PendingAction[]; unreadableActionIds: string[] }> {
    const keys = await this.storage.getAllKeys();
    const entries = await this.storage.multiGet(keys.filter((key) => key.startsWith(this.prefix)));
    const actions: PendingAction[] = [];
    const unreadableActionIds: string[] = [];
    for (const [key, text] of entries) {
      const action = parseJson(text, pendingActionSchema);
      if (action) actions.push(action);
      else unreadableActionIds.push(key.slice(this.prefix.length));
    }
    return { actions, unreadableActionIds };
  }

  /** Rejects an action that `loadActions` could not read back. */
  async saveAction(action: PendingAction): Promise<void> {
    const text = JSON.stringify(pendingActionSchema.parse(action));
    await this.storage.setItem(this.prefix + action.client_id, text);
  }

  deleteAction(clientId: string): Promise<void> {
    return this.storage.removeItem(this.prefix + clientId);
  }
}
