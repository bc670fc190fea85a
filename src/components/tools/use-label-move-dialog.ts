import type { ErrorResponse } from '@/api/generated';
import { showDialog } from '@/components/ui/dialog';
import { useSyncEngine } from '@/hooks/use-sync-engine';

/** Returns a function that asks whether to take a label from the tool that a refusal names. */
export function useLabelMoveDialog(): (refusal: ErrorResponse) => Promise<boolean> {
  const { tools } = useSyncEngine();
  return ({ tool_id: ownerId, tool_name: ownerName }) => {
    const ownerTag = ownerId && tools.getTool(ownerId)?.asset_tag;
    const ownerText = ownerTag ? `${ownerName} (${ownerTag})` : ownerName;
    return showDialog({
      icon: 'qr-code',
      title: 'Label already in use',
      message: `It's on ${ownerText}. If you move it, that tool will have no label.`,
      confirmLabel: 'Move label',
    });
  };
}
