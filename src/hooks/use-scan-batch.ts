import { useState } from 'react';

import type { Colleague, Tool } from '@/api/generated';
import { createBatchResult, type BatchResult } from '@/hooks/use-batch-results';
import { useSession } from '@/hooks/use-session';
import { useSubmitAction } from '@/hooks/use-submit-action';
import { useToolsById } from '@/hooks/use-tools';
import { listBatchItems, type BatchEntry, type BatchItem } from '@/lib/scan-batch';

export type ScanBatch = ReturnType<typeof useScanBatch>;

/** The tools scanned in "Several" mode, newest first. */
export function useScanBatch() {
  const { user } = useSession();
  const { submitAction } = useSubmitAction();
  const [entries, setEntries] = useState<BatchEntry[]>([]);
  const [holder, setHolder] = useState<Colleague>();
  const [repeatedToolId, setRepeatedToolId] = useState<string | null>(null);
  // The cache shows a submitted tool as held at once, so the items are frozen until the outcome.
  const [submittedItems, setSubmittedItems] = useState<BatchItem[] | null>(null);
  const tools = useToolsById(entries.map(({ toolId }) => toolId));
  const items = submittedItems ?? listBatchItems(entries, tools, user.id);

  /** Puts `tool` first, and returns whether it was in the batch already. */
  function addTool({ id: toolId }: Tool): { isRepeat: boolean } {
    const isRepeat = items.some(({ tool }) => tool.id === toolId);
    if (items.length === 0) setHolder(undefined);
    setRepeatedToolId(isRepeat ? toolId : null);
    setEntries((current) => {
      const condition = current.find((entry) => entry.toolId === toolId)?.condition ?? 'good';
      const others = current.filter((entry) => entry.toolId !== toolId);
      return [{ toolId, condition, isReturning: false }, ...others];
    });
    return { isRepeat };
  }

  function updateEntries(toolIds: readonly string[], fields: Partial<BatchEntry>) {
    setEntries((current) =>
      current.map((entry) => (toolIds.includes(entry.toolId) ? { ...entry, ...fields } : entry)),
    );
  }

  function removeTool(toolId: string) {
    setEntries((current) => current.filter((entry) => entry.toolId !== toolId));
  }

  /** A tool stays in the batch only if it can still be returned, or could not be stored. */
  async function checkOutItem(item: BatchItem): Promise<BatchResult> {
    const { tool } = item;
    if (item.status === 'held') return { tool, status: 'skipped', reason: item.reason };
    if (item.status !== 'ready') {
      removeTool(tool.id);
      return { tool, status: 'failed', reason: item.reason };
    }
    const payload = { condition: item.condition, holder };
    const outcome = await submitAction({ kind: 'check_out', toolId: tool.id, payload });
    if (outcome.status !== 'not_stored') removeTool(tool.id);
    return createBatchResult(tool, outcome);
  }

  /** Returns a result for every item, whether or not it was ready. */
  async function checkOutItems(): Promise<BatchResult[]> {
    setSubmittedItems(items);
    setRepeatedToolId(null);
    const results = await Promise.all(items.map(checkOutItem));
    setSubmittedItems(null);
    return results;
  }

  return {
    items,
    /** Who the batch is for, if not the user. It lasts until the next batch starts. */
    holder,
    setHolder,
    /** Set while the latest scan was of a tool that is already in the batch. */
    repeatedToolId,
    isSubmitting: submittedItems !== null,
    addTool,
    updateEntries,
    removeTool,
    clearItems: () => setEntries([]),
    checkOutItems,
  };
}
