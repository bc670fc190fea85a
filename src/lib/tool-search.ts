import type { Tool, ToolStatus } from '@/api/generated';

import { createTextMatcher } from './search-text';
import type { ToolEntry } from './tool-entries';
import { isCountedUnderStatus, isToolMissing, isToolOverdue, isToolUnlabelled } from './tool-state';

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

function matchesState(tool: Tool, filter: ToolFilter, now: number): boolean {
  const { statuses, holderId, recipientId } = filter;
  if (statuses && !(statuses.includes(tool.status) && isCountedUnderStatus(tool))) return false;
  if (holderId !== undefined && tool.holder_id !== holderId) return false;
  if (recipientId !== undefined && tool.offer_recipient_id !== recipientId) return false;
  if (filter.isActive && tool.status === 'retired') return false;
  if (filter.isOverdue && !isToolOverdue(tool, now)) return false;
  if (filter.isMissing && !isToolMissing(tool)) return false;
  return !filter.isUnlabelled || isToolUnlabelled(tool);
}

/** Returns the matching tools in the order of `entries`. `now` is in epoch milliseconds. */
export function searchTools(
  entries: readonly ToolEntry[],
  filter: ToolFilter,
  now: number,
): Tool[] {
  const matchesQuery = createTextMatcher(filter.query ?? '');
  const tools: Tool[] = [];
  for (const { tool, searchText } of entries) {
    if (matchesQuery(searchText) && matchesState(tool, filter, now)) tools.push(tool);
  }
  return tools;
}
