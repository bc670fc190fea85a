import type { Tool } from '@/api/generated';

export interface ToolCounts {
  /** All tools that are not retired. */
  active: number;
  /** Leaves out missing tools. */
  available: number;
  checked_out: number;
  needs_repair: number;
  retired: number;
  overdue: number;
  missing: number;
  unlabelled: number;
}

/** `now` is in epoch milliseconds. */
export function isToolOverdue(tool: Tool, now: number): boolean {
  return tool.holder_id !== null && tool.due_at !== null && Date.parse(tool.due_at) < now;
}

/** A tool that was written off is retired, and no longer counts as missing. */
export function isToolMissing(tool: Tool): boolean {
  return tool.missing_since !== null && tool.status !== 'retired';
}

export function isToolUnlabelled(tool: Tool): boolean {
  return tool.qr_value === null && tool.status !== 'retired';
}

/** False for a missing tool whose status is `available`, since nobody can collect it. */
export function isCountedUnderStatus(tool: Tool): boolean {
  return tool.status !== 'available' || tool.missing_since === null;
}

export function countTools(entries: readonly { tool: Tool }[], now: number): ToolCounts {
  const counts: ToolCounts = {
    active: 0,
    available: 0,
    checked_out: 0,
    needs_repair: 0,
    retired: 0,
    overdue: 0,
    missing: 0,
    unlabelled: 0,
  };
  for (const { tool } of entries) {
    if (tool.status !== 'retired') counts.active += 1;
    if (isCountedUnderStatus(tool)) counts[tool.status] += 1;
    if (isToolOverdue(tool, now)) counts.overdue += 1;
    if (isToolMissing(tool)) counts.missing += 1;
    if (isToolUnlabelled(tool)) counts.unlabelled += 1;
  }
  return counts;
}
