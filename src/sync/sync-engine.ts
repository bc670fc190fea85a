import { type Api, createApi } from '@/api/api';
import type { ApiError } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { ActionRepository } from '@/db/action-repository';
import { ToolRepository } from '@/db/tool-repository';
import type { Unsubscribe } from '@/device/subscription';
import { throttleCalls } from '@/lib/throttle';
import type { ToolIndex } from '@/lib/tool-index';
import { ActionPhotos } from '@/sync/action-photos';
import { ActionQueue } from '@/sync/action-queue';
import { FailureNotifier } from '@/sync/failure-notifier';
import { Replayer } from '@/sync/replayer';
import { Submitter } from '@/sync/submitter';
import { createSyncStore, type SyncServices } from '@/sync/sync-store';
import { subscribeToTriggers } from '@/sync/sync-triggers';
import { ToolCache } from '@/sync/tool-cache';
import { ToolView } from '@/sync/tool-view';

export interface SyncEngineOptions {
  services: SyncServices;
  userId: string;
  token: string;
  /** After each pull and write. `hasChanged` means that tickets, events or users may be stale. */
  onSynced: (hasChanged: boolean) => void;
  onSessionEnd: (error: ApiError) => void;
}

// A burst of changes causes at most one pull per interval.
const PULL_INTERVAL_MS = 1000;

/** Connects the queue and the tool cache of one signed-in user. See `docs/offline-sync.md`. */
export class SyncEngine {
  readonly store = createSyncStore();
  readonly notifier = new FailureNotifier();
  readonly api: Api;
  readonly queue: ActionQueue;
  readonly tools: ToolIndex;
  readonly submitter: Submitter;

  private readonly cache: ToolCache;
  private readonly replayer: Replayer;
  private readonly abortController = new AbortController();
  private readonly pullThrottle = throttleCalls(() => void this.pullTools(), PULL_INTERVAL_MS);
  private unsubscribeFromTriggers: Unsubscribe | undefined;

  constructor(private readonly options: SyncEngineOptions) {
    const { services, userId, token, onSynced, onSessionEnd } = options;
    const { store, notifier } = this;
    const { signal } = this.abortController;
    const { storage, createUuid } = services;

    const onReachability = (isOnline: boolean) => store.setState({ isOnline });
    const api = createApi(services, { token, signal, onReachability, onSessionEnd });
    const photos = new ActionPhotos(services, userId);
    const queue = new ActionQueue(store, new ActionRepository(storage, userId), photos);
    const view = new ToolView(store, (toolId) => this.cache.getTool(toolId));
    const replayer = new Replayer({
      api,
      queue,
      store,
      signal,
      onAcknowledged: (tool) => this.recordWrite([tool]),
      onFailed: () => this.requestPull(),
    });

    this.api = api;
    this.queue = queue;
    this.tools = view.index;
    this.replayer = replayer;
    this.submitter = new Submitter({
      queue,
      replayer,
      notifier,
      store,
      tools: view.index,
      createUuid,
    });
    this.cache = new ToolCache({
      api,
      store,
      signal,
      repository: new ToolRepository(storage, userId),
      onToolsChanged: (toolIds) => view.refreshTools(toolIds),
      onToolsCleared: () => view.clearTools(),
      onPulled: onSynced,
    });
  }

  /** Reads the stored tools and queue. Makes no request. */
  async load(): Promise<void> {
    await Promise.all([this.cache.loadTools(), this.queue.loadActions()]);
    this.notifier.watchStore(this.store);
  }

  start(): void {
    this.unsubscribeFromTriggers = subscribeToTriggers(this.options.services, this.options.token, {
      onResume: () => void this.syncNow(),
      onPossibleChange: () => this.requestPull(),
      onDisconnect: () => this.store.setState({ isOnline: false }),
    });
  }

  /** Permanently cancels every request and timer. Resolves once nothing more will be cached. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.unsubscribeFromTriggers?.();
    this.pullThrottle.cancel();
    await this.cache.saveTools();
  }

  /** Replays the queue without waiting for the backoff, and pulls. Never rejects. */
  async syncNow(): Promise<void> {
    await Promise.all([this.replayer.replayActions(), this.cache.pullTools()]);
  }

  /** Returns whether the cache is now current. Never rejects. */
  async pullTools(): Promise<boolean> {
    const wasOffline = !this.store.getState().isOnline;
    const isCurrent = await this.cache.pullTools();
    if (isCurrent && wasOffline) void this.replayer.replayActions();
    return isCurrent;
  }

  /** Pulls in the background, at most once per `PULL_INTERVAL_MS`. */
  requestPull(): void {
    if (!this.abortController.signal.aborted) this.pullThrottle.request();
  }

  /** Caches the tools that a write returned, and pulls its other changes. */
  async recordWrite(tools: readonly Tool[]): Promise<void> {
    this.cache.putTools(tools);
    this.options.onSynced(true);
    this.requestPull();
    await this.cache.saveTools();
  }
}
