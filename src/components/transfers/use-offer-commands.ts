import type { Tool } from '@/api/generated';
import { reportWriteResult } from '@/components/status/report-write-result';
import { showDialog } from '@/components/ui/dialog';
import { useEndTransfer } from '@/hooks/use-transfers';

export function confirmDecline(tool: Tool): Promise<boolean> {
  return showDialog({
    icon: 'swap-horizontal',
    title: `Decline ${tool.name}?`,
    message: `It stays checked out to ${tool.holder_name}.`,
    confirmLabel: 'Yes, decline',
    isDestructive: true,
  });
}

/** Ends the open offer of `tool`, and reports the result as a toast. Neither function rejects. */
export function useOfferCommands(tool: Tool) {
  const { mutateAsync: endTransfer } = useEndTransfer();
  const { id: toolId, offer_id: offerId } = tool;

  async function cancelOffer(): Promise<void> {
    if (offerId === null) return;
    await reportWriteResult(endTransfer({ operation: 'cancelTransfer', toolId, offerId }), {
      success: 'Handover cancelled',
      failure: "Couldn't cancel the handover",
    });
  }

  async function declineOffer(): Promise<void> {
    if (offerId === null || !(await confirmDecline(tool))) return;
    await reportWriteResult(endTransfer({ operation: 'declineTransfer', toolId, offerId }), {
      success: 'Handover declined',
      failure: "Couldn't decline the handover",
    });
  }

  return { cancelOffer, declineOffer };
}
