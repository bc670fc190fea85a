import type { Api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Tool, ToolPage } from '@/api/generated';
import type { ToolRepository, ToolSnapshot } from '@/db/tool-repository';
import { coalesceCalls } from '@/lib/coalesce';
import type { SyncStore } from '@/sync/sync-store';

interface ToolCacheOptions {
  api: Api;
  repository: ToolRepository;
  store: SyncStore;
  signal: AbortSignal;
  onToolsChanged: (toolIds: string[]) => void;
  onToolsCleared: () => void;
  /** `hasChanged` is true if any of the organisation's data changed since the previous pull. */
  onPulled: (hasChanged: boolean) => void;
}

const PAGE_SIZE = 1000;

function createEmptySnapshot(): ToolSnapshot {
  return { tools: [], cursor: null, syncedAt: null };
}

/** The server's copy of every tool, without any pending action, in memory and in storage. */
export class ToolCache {
  private snapshot = createEmptySnapshot();
  private readonly indexesById = new Map<string, number>();
  private readonly unsavedIndexes = new Set<number>();
  private organisationRevision: number | null = null;

  constructor(private readonly options: ToolCacheOptions) {}

  /** Fetches the changes since the cursor. Never rejects: it returns false and sets `pullError`. */
  readonly pullTools = coalesceCalls(() => this.pullAllPages());

  /** Never rejects: the cache works from memory, and the next save writes what this one missed. */
  readonly saveTools = coalesceCalls(() => this.saveChanges());

  async loadTools(): Promise<void> {
    const { repository, store, onToolsChanged } = this.options;
    this.snapshot = (await repository.loadSnapshot()) ?? this.snapshot;
    this.snapshot.tools.forEach((tool, index) => this.indexesById.set(tool.id, index));
    onToolsChanged([...this.indexesById.keys()]);
    store.setState({ lastSyncedAt: this.snapshot.syncedAt });
  }

  getTool(toolId: string): Tool | undefined {
    const index = this.indexesById.get(toolId);
    return index === undefined ? undefined : this.snapshot.tools[index];
  }

  /** Keeps the higher revision of each tool, because a replayed response can be old. */
  putTools(tools: readonly Tool[]): void {
    const changedIds: string[] = [];
    for (const tool of tools) {
      const cachedTool = this.getTool(tool.id);
      if (cachedTool && cachedTool.revision >= tool.revision) continue;
      const index = this.indexesById.get(tool.id) ?? this.snapshot.tools.length;
      this.snapshot.tools[index] = tool;
      this.indexesById.set(tool.id, index);
      this.unsavedIndexes.add(index);
      changedIds.push(tool.id);
    }
    this.options.onToolsChanged(changedIds);
  }

  private async pullAllPages(): Promise<boolean> {
    const { store, onPulled } = this.options;
    let page: ToolPage;
    try {
      do {
        page = await this.fetchPage();
        this.putTools(page.items);
        this.snapshot.cursor = page.next_cursor;
        if (!page.has_more) this.snapshot.syncedAt = Date.now();
        await this.saveTools();
      } while (page.has_more);
    } catch (error) {
      store.setState({ pullError: error });
      return false;
    }
    store.setState({ lastSyncedAt: this.snapshot.syncedAt, pullError: null });
    onPulled(page.revision !== this.organisationRevision);
    this.organisationRevision = page.revision;
    return true;
  }

  private async fetchPage(): Promise<ToolPage> {
    const { api } = this.options;
    try {
      return await api.listTools({ cursor: this.snapshot.cursor, limit: PAGE_SIZE });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) throw error;
      // A server restored from a backup has lower revisions than the cache, and may lack tools.
      await this.clearTools();
      return api.listTools({ limit: PAGE_SIZE });
    }
  }

  private async clearTools(): Promise<void> {
    this.snapshot = createEmptySnapshot();
    this.indexesById.clear();
    this.options.store.setState({ lastSyncedAt: null });
    this.options.onToolsCleared();
    await this.saveTools();
  }

  private async saveChanges(): Promise<void> {
    // Sign-out deletes the cache, and a late reply must not write it back.
    if (this.options.signal.aborted) return;
    const indexes = [...this.unsavedIndexes];
    this.unsavedIndexes.clear();
    try {
      await this.options.repository.saveSnapshot(this.snapshot, indexes);
    } catch (error) {
      indexes.forEach((index) => this.unsavedIndexes.add(index));
      console.warn(`Could not store ${indexes.length} changed tools`, error);
    }
  }
}
