import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { useQueue } from '@/hooks/use-queue';
import type { QueueItem } from '@/sync/queue-items';
import { isAccepted, type SubmitOutcome } from '@/sync/submitter';

/** The outcome for one tool in a batch check-out or return. */
export interface BatchResult {
  tool: Tool;
  status: 'synced' | 'pending' | 'failed' | 'skipped';
  /** Written for the user; set when the tool failed or was skipped. */
  reason?: string;
  /** The `client_id` of the accepted action. */
  actionId?: string;
}

export function createBatchResult(tool: Tool, outcome: SubmitOutcome): BatchResult {
  return isAccepted(outcome) ? outcome : { tool, status: 'failed', reason: outcome.message };
}

function refreshResult(result: BatchResult, queue: readonly QueueItem[]): BatchResult {
  if (result.status !== 'pending') return result;
  const item = queue.find(({ action }) => action.client_id === result.actionId);
  if (!item) return { ...result, status: 'synced' };
  return item.status === 'failed'
    ? { ...result, status: 'failed', reason: item.reason ?? '' }
    : result;
}

/** A batch's results. A pending one follows the queue until it has synced or failed. */
export function useBatchResults(): [BatchResult[], (results: BatchResult[]) => void] {
  const queue = useQueue();
  const [storedResults, setResults] = useState<BatchResult[]>([]);
  const results = storedResults.map((result) => refreshResult(result, queue));
  // Stored, because a failed action that is later discarded would otherwise look synced.
  if (results.some((result, index) => result !== storedResults[index])) setResults(results);
  return [results, setResults];
}
