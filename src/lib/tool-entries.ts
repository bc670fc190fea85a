import type { Tool } from '@/api/generated';
import { foldText } from '@/lib/search-text';

/** A tool with the keys that sorting and search need, computed once per version of the tool. */
export interface ToolEntry {
  tool: Tool;
  sortKey: string;
  searchText: string;
}

const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 12;

/**
 * Builds a unique key that `<` orders by name and then tag, with "Drill 2" before "Drill 10".
 * Intl.Collator would do this too, but Hermes calls into the platform for each comparison.
 */
function createSortKey(tool: Tool): string {
  const text = foldText(`${tool.name}\n${tool.asset_tag}`);
  const paddedText = text.replace(NUMBER_PATTERN, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
  return [paddedText, tool.id].join('\n');
}

function createSearchText({ name, asset_tag, manufacturer, model, serial_number }: Tool): string {
  return foldText([name, asset_tag, manufacturer, model, serial_number].join('\n'));
}

/** Sorts before it allocates the entries, so that a search reads memory in order. */
function createSortedEntries(tools: readonly Tool[]): ToolEntry[] {
  return tools
    .map((tool) => ({ tool, sortKey: createSortKey(tool) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ tool, sortKey }) => ({ tool, sortKey, searchText: createSearchText(tool) }));
}

/** Returns the index of the first entry whose key is not below `sortKey`. */
function findSortedIndex(entries: readonly ToolEntry[], sortKey: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const entry = entries[middle];
    if (entry && entry.sortKey < sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges two sorted lists. Hermes' sort would gain nothing from their being sorted. */
function mergeEntries(entries: ToolEntry[], newEntries: ToolEntry[]): ToolEntry[] {
  const mergedEntries: ToolEntry[] = [];
  let start = 0;
  for (const newEntry of newEntries) {
    const end = findSortedIndex(entries, newEntry.sortKey);
    for (const entry of entries.slice(start, end)) mergedEntries.push(entry);
    mergedEntries.push(newEntry);
    start = end;
  }
  return mergedEntries.concat(entries.slice(start));
}

/** Returns a sorted copy of the sorted `entries` in which `tools` are replaced or added. */
export function updateToolEntries(
  entries: readonly ToolEntry[],
  tools: readonly Tool[],
): ToolEntry[] {
  const updatedEntries = entries.slice();
  const movedEntries: ToolEntry[] = [];
  for (const entry of createSortedEntries(tools)) {
    const index = findSortedIndex(entries, entry.sortKey);
    if (entries[index]?.sortKey === entry.sortKey) updatedEntries[index] = entry;
    else movedEntries.push(entry);
  }
  if (movedEntries.length === 0) return updatedEntries;

  // These tools are new or renamed.
  const movedIds = new Set(movedEntries.map((entry) => entry.tool.id));
  const keptEntries = updatedEntries.filter((entry) => !movedIds.has(entry.tool.id));
  return mergeEntries(keptEntries, movedEntries);
}
