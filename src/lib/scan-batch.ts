import type { Condition, Tool } from '@/api/generated';

import { describeCheckOutRefusal } from './custody-text';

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
  | { status: 'held' | 'unavailable' | 'not_working'; tool: Tool; reason: string };

function createBatchItem(tool: Tool, condition: Condition, userId: string): BatchItem {
  const reason = describeCheckOutRefusal(tool, userId);
  if (reason) return { status: tool.holder_id === userId ? 'held' : 'unavailable', tool, reason };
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
