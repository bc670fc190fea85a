import type { Tool } from '@/api/generated';

import { foldText } from './search-text';

/** A tool with the keys that sorting and search need, computed once per version of the tool. */
export interface ToolEntry {
  tool: Tool;
  sortKey: string;
  searchText: string;
}

const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 12;

/**
 * Builds a key that `<` orders by name and then tag, with "Drill 2" before "Drill 10".
 * Intl.Collator would do this too, but Hermes calls into the platform for each comparison.
 */
function createSortKey(tool: Tool): string {
  const text = foldText(`${tool.name}\n${tool.asset_tag}`);
  const paddedText = text.replace(NUMBER_PATTERN, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
  return `${paddedText}\n${tool.id}`;
}

export function createToolEntry(tool: Tool): ToolEntry {
  const fields = [tool.name, tool.asset_tag, tool.manufacturer, tool.model, tool.serial_number];
  return { tool, sortKey: createSortKey(tool), searchText: foldText(fields.join('\n')) };
}

function compareEntries(left: ToolEntry, right: ToolEntry): number {
  if (left.sortKey === right.sortKey) return 0;
  return left.sortKey < right.sortKey ? -1 : 1;
}

/** Merges in linear time: Hermes' sort gains nothing from input that is nearly sorted. */
export function mergeToolEntries(
  sortedEntries: readonly ToolEntry[],
  newEntries: readonly ToolEntry[],
): ToolEntry[] {
  const descendingEntries = [...newEntries].sort((left, right) => compareEntries(right, left));
  const mergedEntries: ToolEntry[] = [];
  let newEntry = descendingEntries.pop();
  for (const entry of sortedEntries) {
    while (newEntry && newEntry.sortKey < entry.sortKey) {
      mergedEntries.push(newEntry);
      newEntry = descendingEntries.pop();
    }
    mergedEntries.push(entry);
  }
  return newEntry ? mergedEntries.concat(newEntry, descendingEntries.reverse()) : mergedEntries;
}
