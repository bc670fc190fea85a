import type { Tool } from '@/api/generated';
import { TOOL_STATUSES } from '@/constants/appearance';
import { formatDuration } from '@/lib/dates';
import { isToolMissing, isToolOverdue } from '@/lib/tool-state';

/** The label, icon and tone of a tool's status. An overdue tool keeps its label and turns red. */
export function getToolAppearance(tool: Tool, now: number) {
  const appearance = TOOL_STATUSES[isToolMissing(tool) ? 'missing' : tool.status];
  return { ...appearance, tone: isToolOverdue(tool, now) ? 'red' : appearance.tone };
}

/** "2 days overdue", or null for a tool that is not overdue. */
export function formatOverdue(tool: Tool, now: number): string | null {
  if (tool.due_at === null || !isToolOverdue(tool, now)) return null;
  return `${formatDuration(tool.due_at, now)} overdue`;
}
