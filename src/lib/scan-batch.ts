import type { Condition, Tool } from '@/api/generated';
import { describeCheckOutRefusal } from '@/lib/custody-text';
import { isToolMissing } from '@/lib/tool-state';

/** What the user has entered for one scanned tool. */
export interface BatchEntry {
  toolId: string;
  condition: Condition;
  /** Set once the tool is sent to Return all. It leaves the batch when it is checked in. */
  isReturning: boolean;
}

export type BatchItem =
  | { status: 'ready'; tool: Tool; condition: 'good' | 'issue' }
  /** A `held` tool is the user's own, and can be returned. */
  | {
      status: 'held' | 'unavailable' | 'not_working';
      tool: Tool;
      reason: string;
      hint?: string | null;
    };

/** The command that a single scan would offer for a tool that cannot be checked out. */
function describeOtherCommand(tool: Tool, userId: string): string | null {
  if (isToolMissing(tool)) return 'Missing · tap to mark as found';
  return tool.offer_recipient_id === userId ? 'Offered to you · tap to accept' : null;
}

function createBatchItem(tool: Tool, condition: Condition, userId: string): BatchItem {
  const reason = describeCheckOutRefusal(tool, userId);
  if (reason && tool.holder_id === userId) return { status: 'held', tool, reason };
  if (reason)
    return { status: 'unavailable', tool, reason, hint: describeOtherCommand(tool, userId) };
  if (condition === 'not_working') return { status: condition, tool, reason: 'Not working' };
  return { status: 'ready', tool, condition };
}

/** Combines `entries` with the current state of `tools`, keeping the order of `entries`. */
export function listBatchItems(
  entries: readonly BatchEntry[],
  tools: readonly Tool[],
  userId: string,
): BatchItem[] {
  return entries.flatMap(({ toolId, condition, isReturning }) => {
    const tool = tools.find(({ id }) => id === toolId);
    if (!tool || (isReturning && tool.holder_id !== userId)) return [];
    return createBatchItem(tool, condition, userId);
  });
}
