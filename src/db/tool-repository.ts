import { z } from 'zod';

import type { Tool } from '@/api/generated';
import { toolSchema } from '@/api/tool-schema';
import { getCacheKey } from '@/db/storage-keys';
import type { KeyValueStorage } from '@/device/key-value-storage';
import { parseJson } from '@/lib/json';

export interface ToolSnapshot {
  /** In order of arrival. Tools are never deleted, so each keeps its index and its chunk. */
  tools: Tool[];
  /** The `GET /tools` cursor, which returns the changes that `tools` may lack. */
  cursor: string | null;
  /** When a pull last reached the final page, in epoch milliseconds. */
  syncedAt: number | null;
}

// Keeps a chunk under 256 KB even when every field is at its longest; Android reads at most 2 MB.
const TOOLS_PER_CHUNK = 50;

const chunkSchema = z.array(toolSchema);

const manifestSchema = z.object({
  tool_count: z.int().nonnegative(),
  cursor: z.string().nullable(),
  synced_at: z.number().nullable(),
});

/** Stores the tools in chunks, and the cursor in a manifest that is written after them. */
export class ToolRepository {
  private readonly manifestKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {
    this.manifestKey = getCacheKey(userId, 'tools');
  }

  /** Returns null if nothing is stored or any part is damaged; the caller then pulls in full. */
  async loadSnapshot(): Promise<ToolSnapshot | null> {
    const snapshot = await this.readSnapshot().catch(() => null);
    // An old cursor must not be paired with the chunks that the full pull is about to write.
    if (!snapshot) await this.storage.removeItem(this.manifestKey);
    return snapshot;
  }

  /**
   * Rewrites the chunks that hold `changedIndexes`. After a crash the cursor is at worst older
   * than the chunks, which only makes the next pull repeat some tools.
   */
  async saveSnapshot(
    { tools, cursor, syncedAt }: ToolSnapshot,
    changedIndexes: readonly number[],
  ): Promise<void> {
    const chunkIndexes = new Set(
      changedIndexes.map((index) => Math.floor(index / TOOLS_PER_CHUNK)),
    );
    const chunks = [...chunkIndexes].map((chunkIndex): [string, string] => {
      const start = chunkIndex * TOOLS_PER_CHUNK;
      const chunk = tools.slice(start, start + TOOLS_PER_CHUNK);
      return [this.getChunkKey(chunkIndex), JSON.stringify(chunk)];
    });
    const manifest = { tool_count: tools.length, cursor, synced_at: syncedAt };
    if (chunks.length > 0) await this.storage.multiSet(chunks);
    await this.storage.setItem(this.manifestKey, JSON.stringify(manifest));
  }

  private async readSnapshot(): Promise<ToolSnapshot | null> {
    const manifest = parseJson(await this.storage.getItem(this.manifestKey), manifestSchema);
    if (!manifest) return null;

    const chunkCount = Math.ceil(manifest.tool_count / TOOLS_PER_CHUNK);
    const keys = Array.from({ length: chunkCount }, (_, index) => this.getChunkKey(index));
    const tools: Tool[] = [];
    for (const [, text] of await this.storage.multiGet(keys)) {
      const chunk = parseJson(text, chunkSchema);
      if (!chunk) return null;
      tools.push(...chunk);
    }
    if (tools.length < manifest.tool_count) return null;
    return { tools, cursor: manifest.cursor, syncedAt: manifest.synced_at };
  }

  private getChunkKey(chunkIndex: number): string {
    return getCacheKey(this.userId, `tools/${chunkIndex}`);
  }
}
