import type { Tool, ToolStatus } from '@/api/generated';
import { splitSearchWords } from '@/lib/search-text';
import type { ToolEntry } from '@/lib/tool-entries';
import {
  isCountedUnderStatus,
  isToolMissing,
  isToolOverdue,
  isToolUnlabelled,
} from '@/lib/tool-state';

/** A tool must meet every criterion that is set. A false flag is the same as an absent one. */
export interface ToolFilter {
  /** Words to find in the name, tag, manufacturer, model or serial number. */
  query?: string;
  statuses?: readonly ToolStatus[];
  holderId?: string;
  /** The user to whom the tool is offered in a handover. */
  recipientId?: string;
  /** Not retired. */
  isActive?: boolean;
  isOverdue?: boolean;
  isMissing?: boolean;
  isUnlabelled?: boolean;
}

function createPredicates(filter: ToolFilter, now: number): ((tool: Tool) => boolean)[] {
  const { statuses, holderId, recipientId } = filter;
  const predicates: ((tool: Tool) => boolean)[] = [];
  if (statuses) predicates.push((tool) => statuses.includes(tool.status), isCountedUnderStatus);
  if (holderId !== undefined) predicates.push((tool) => tool.holder_id === holderId);
  if (recipientId !== undefined) predicates.push((tool) => tool.offer_recipient_id === recipientId);
  if (filter.isActive) predicates.push((tool) => tool.status !== 'retired');
  if (filter.isOverdue) predicates.push((tool) => isToolOverdue(tool, now));
  if (filter.isMissing) predicates.push(isToolMissing);
  if (filter.isUnlabelled) predicates.push(isToolUnlabelled);
  return predicates;
}

/** Returns the matching tools in the order of `entries`. `now` is in epoch milliseconds. */
export function searchTools(
  entries: readonly ToolEntry[],
  filter: ToolFilter,
  now: number,
): Tool[] {
  let matches = entries;
  for (const word of splitSearchWords(filter.query ?? '')) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  let tools = matches.map((entry) => entry.tool);
  for (const predicate of createPredicates(filter, now)) tools = tools.filter(predicate);
  return tools;
}
