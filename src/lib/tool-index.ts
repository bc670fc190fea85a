import type { Tool } from '@/api/generated';
import { isAscii } from '@/lib/search-text';
import { type ToolEntry, updateToolEntries } from '@/lib/tool-entries';

function normaliseTag(tag: string): string {
  return (isAscii(tag) ? tag : tag.normalize('NFC')).trim().toLowerCase();
}

/**
 * Finds a tool by a key that is unique on the server. When a key moves, the cache can receive the
 * new owner before the old one's update, so a key lists both and the higher revision wins.
 */
class UniqueKeyIndex {
  private readonly toolsByKey = new Map<string, Tool[]>();

  constructor(private readonly getKey: (tool: Tool) => string | null) {}

  addTool(tool: Tool): void {
    const key = this.getKey(tool);
    if (key === null) return;
    const others = this.toolsByKey.get(key);
    const tools = others
      ? [...others, tool].sort((left, right) => right.revision - left.revision)
      : [tool];
    this.toolsByKey.set(key, tools);
  }

  removeTool(tool: Tool): void {
    const key = this.getKey(tool);
    if (key === null) return;
    const others = this.toolsByKey.get(key)?.filter((other) => other !== tool);
    this.toolsByKey.set(key, others ?? []);
  }

  clearTools(): void {
    this.toolsByKey.clear();
  }

  findTool(key: string): Tool | undefined {
    return this.toolsByKey.get(key)?.[0];
  }
}

/** Keeps tools sorted by name, and finds one by id, label or tag in constant time. */
export class ToolIndex {
  /** Replaced on each change and never mutated; an unchanged tool keeps its identity. */
  entries: readonly ToolEntry[] = [];

  private readonly toolsById = new Map<string, Tool>();
  private readonly labels = new UniqueKeyIndex((tool) => tool.qr_value);
  private readonly tags = new UniqueKeyIndex((tool) => normaliseTag(tool.asset_tag));

  /** Adds or replaces `tools`, whose ids must be distinct. */
  putTools(tools: readonly Tool[]): void {
    const changedTools = tools.filter((tool) => tool !== this.toolsById.get(tool.id));
    if (changedTools.length === 0) return;

    for (const tool of changedTools) {
      const previous = this.toolsById.get(tool.id);
      if (previous) {
        this.labels.removeTool(previous);
        this.tags.removeTool(previous);
      }
      this.toolsById.set(tool.id, tool);
      this.labels.addTool(tool);
      this.tags.addTool(tool);
    }
    this.entries = updateToolEntries(this.entries, changedTools);
  }

  clearTools(): void {
    this.entries = [];
    this.toolsById.clear();
    this.labels.clearTools();
    this.tags.clearTools();
  }

  getTool(toolId: string): Tool | undefined {
    return this.toolsById.get(toolId);
  }

  /** A label matches exactly. */
  findByLabel(label: string): Tool | undefined {
    return this.labels.findTool(label);
  }

  /** Tries `text` as an asset tag, ignoring case, and then as a label. */
  findByTypedText(text: string): Tool | undefined {
    return this.tags.findTool(normaliseTag(text)) ?? this.findByLabel(text.trim());
  }
}
