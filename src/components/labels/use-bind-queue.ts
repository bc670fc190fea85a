import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { useLabelMoveDialog } from '@/components/tools/use-label-move-dialog';
import { triggerErrorHaptic, triggerSuccessHaptic } from '@/device/haptics';
import { useUpdateTool } from '@/hooks/use-tool-writes';
import { useTools } from '@/hooks/use-tools';

export type BindQueue = ReturnType<typeof useBindQueue>;

/** Goes through the unlabelled tools, binding each scanned label to the current one. */
export function useBindQueue() {
  const unlabelledTools = useTools({ isUnlabelled: true });
  const confirmLabelMove = useLabelMoveDialog();
  const [isConfirmingMove, setIsConfirmingMove] = useState(false);
  const update = useUpdateTool((refusal) => {
    setIsConfirmingMove(true);
    return confirmLabelMove(refusal).finally(() => setIsConfirmingMove(false));
  });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const [boundTools, setBoundTools] = useState<readonly Tool[]>([]);

  const waitingTools = unlabelledTools.filter((tool) => !skippedIds.includes(tool.id));
  const currentTool = waitingTools.find((tool) => tool.id === selectedId) ?? waitingTools[0];
  const lastBoundTool = boundTools.at(-1);
  // Pins the tool on screen, so that one added by another admin cannot take its label.
  if (currentTool && currentTool.id !== selectedId) setSelectedId(currentTool.id);

  function recordResult(tool: Tool | null) {
    if (!tool) return;
    triggerSuccessHaptic();
    const otherTools = boundTools.filter(
      ({ id, qr_value }) => id !== tool.id && qr_value !== tool.qr_value,
    );
    const isUndone = tool.qr_value === null;
    setBoundTools(isUndone ? otherTools : [...otherTools, tool]);
    if (isUndone) setSelectedId(tool.id);
  }

  function saveLabel(toolId: string | undefined, qrValue: string | null | undefined) {
    if (toolId === undefined || update.isPending) return;
    update.mutate(
      { toolId, fields: { qr_value: qrValue } },
      { onSuccess: recordResult, onError: triggerErrorHaptic },
    );
  }

  function bindLabel(qrValue: string) {
    // The camera often sees the last label again while its tool is being put away.
    if (qrValue !== lastBoundTool?.qr_value) saveLabel(currentTool?.id, qrValue);
  }

  function selectTool(toolId: string) {
    update.reset();
    setSkippedIds(skippedIds.filter((id) => id !== toolId));
    setSelectedId(toolId);
  }

  function skipTool() {
    update.reset();
    if (currentTool) setSkippedIds([...skippedIds, currentTool.id]);
  }

  return {
    currentTool,
    lastBoundTool,
    boundCount: boundTools.length,
    waitingCount: waitingTools.length,
    skippedCount: unlabelledTools.length - waitingTools.length,
    isSaving: update.isPending && !isConfirmingMove,
    errorMessage: update.error && getErrorMessage(update.error),
    selectTool,
    skipTool,
    restoreSkippedTools: () => setSkippedIds([]),
    bindLabel,
    undoLastBinding: () => saveLabel(lastBoundTool?.id, null),
    retrySave: () => saveLabel(update.variables?.toolId, update.variables?.fields.qr_value),
  };
}
