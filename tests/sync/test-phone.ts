import { randomUUID } from 'node:crypto';

import type { CurrentUser } from '@/api/generated';
import type { ApiConnection } from '@/device/api-connection';
import type { PendingAction } from '@/lib/pending-action';
import { createQueueItem } from '@/sync/queue-items';
import type { ActionInput } from '@/sync/submitter';
import { SyncEngine } from '@/sync/sync-engine';

import type { FakeApi } from '../../dev/fake-api';
import {
  createMemoryPhotoStore,
  createMemoryStorage,
  createMonitor,
} from '../support/memory-stores';

/** Lets every promise settle, and runs the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The real sync engine on storage that outlives it, with a way to crash it between two steps. */
export class TestPhone {
  readonly storage = createMemoryStorage();
  readonly photoStore = createMemoryPhotoStore();
  readonly network = createMonitor();
  readonly foreground = { ...createMonitor(), isForeground: () => true };
  readonly notices: PendingAction[] = [];
  readonly onSynced = jest.fn();
  readonly onSessionEnd = jest.fn();

  /** Called after each request and each write to storage or a file; true ends the process there. */
  shouldCrash: (step: string) => boolean = () => false;
  process = { isAlive: false };
  engine: SyncEngine;

  constructor(
    private readonly fakeApi: FakeApi,
    readonly user: CurrentUser,
  ) {
    this.engine = this.createEngine();
  }

  /** Kills the running process, if any, and starts a new one on the same storage. */
  async startApp() {
    this.killApp();
    this.process = { isAlive: true };
    this.shouldCrash = () => false;
    this.engine = this.createEngine();
    await this.engine.load();
    this.engine.notifier.subscribe((action) => this.notices.push(action));
    this.engine.start();
    await advanceTime();
  }

  killApp() {
    this.process.isAlive = false;
    void this.engine.stop();
  }

  submitAction(input: ActionInput, replacedActionId?: string) {
    return this.engine.submitter.submitAction(input, { user: this.user, replacedActionId });
  }

  getTool(toolId: string) {
    return this.engine.tools.getTool(toolId);
  }

  getTools() {
    return this.engine.store.getState().toolEntries.map((entry) => entry.tool);
  }

  getQueue() {
    const state = this.engine.store.getState();
    const { getPhotoUri } = this.engine.queue.photos;
    return state.actions.map((action) => createQueueItem(action, state, getPhotoUri));
  }

  getActionId(index = 0) {
    return this.getQueue()[index]!.action.client_id;
  }

  private createEngine() {
    const { storage, photoStore, network, foreground, process } = this;
    const { connection } = this.fakeApi;

    // A dead process starts no further step, and never sees the result of its last one.
    const addCrashPoint =
      <Args extends unknown[], Result>(
        runStep: (...args: Args) => Promise<Result>,
        describeStep: (...args: Args) => string,
      ) =>
      async (...args: Args): Promise<Result> => {
        if (!process.isAlive) return new Promise(() => {});
        const result = await runStep(...args);
        if (process.isAlive && this.shouldCrash(describeStep(...args))) this.killApp();
        return process.isAlive ? result : new Promise(() => {});
      };

    const api: ApiConnection = {
      ...connection,
      adapter: addCrashPoint(connection.adapter, ({ method, url }) => `${method} ${url}`),
    };
    return new SyncEngine({
      userId: this.user.id,
      token: this.fakeApi.database.addToken(this.user.email),
      onSynced: this.onSynced,
      onSessionEnd: this.onSessionEnd,
      services: {
        api,
        network,
        foreground,
        createUuid: randomUUID,
        appendFile: async (form, name, file) => form.append(name, file.uri),
        storage: {
          ...storage,
          setItem: addCrashPoint(
            (key, value) => storage.setItem(key, value),
            (key) => `setItem ${key}`,
          ),
          removeItem: addCrashPoint(
            (key) => storage.removeItem(key),
            (key) => `removeItem ${key}`,
          ),
          multiSet: addCrashPoint(
            (entries: [string, string][]) => storage.multiSet(entries),
            () => 'multiSet',
          ),
        },
        photoStore: {
          ...photoStore,
          savePhoto: addCrashPoint(
            (userId: string, uri: string) => photoStore.savePhoto(userId, uri),
            () => 'savePhoto',
          ),
          deletePhoto: addCrashPoint(photoStore.deletePhoto, () => 'deletePhoto'),
        },
      },
    });
  }
}
