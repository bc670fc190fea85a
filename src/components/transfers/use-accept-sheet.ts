import type { Tool } from '@/api/generated';
import { useCheckOutForm } from '@/components/check-out/check-out-fields';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { confirmDecline } from '@/components/transfers/use-offer-commands';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useAcceptTransfer, useEndTransfer } from '@/hooks/use-transfers';
import { describeDueBack } from '@/lib/custody-text';

function describeAcceptance(tool: Tool) {
  return { title: `${tool.name} is now yours`, message: describeDueBack(tool, Date.now()) };
}

/** Runs the sheet in which the recipient of an offer accepts or declines it. */
export function useAcceptSheet(cachedTool: Tool) {
  const form = useCheckOutForm();
  const isAvailable = useIsCommandAvailable(cachedTool, 'accept_transfer');
  const { writeAndClose, ...sheet } = useWriteSheet(cachedTool, form.note !== '' && isAvailable);
  const { id: toolId, offer_id: offerId } = sheet.tool;
  const acceptTransfer = useAcceptTransfer(toolId);
  const endTransfer = useEndTransfer();

  async function acceptOffer(onInvalid: () => void): Promise<void> {
    if (offerId === null) return;
    await form.handleSubmit(
      (values) =>
        writeAndClose(
          () => acceptTransfer.mutateAsync({ ...values, offer_id: offerId }),
          describeAcceptance,
        ),
      onInvalid,
    )();
  }

  async function declineOffer(): Promise<void> {
    if (offerId === null || !(await confirmDecline(sheet.tool))) return;
    await writeAndClose(
      () => endTransfer.mutateAsync({ operation: 'declineTransfer', toolId, offerId }),
      () => ({ title: 'Handover declined' }),
    );
  }

  return {
    ...sheet,
    form,
    isOnOffer: isAvailable || sheet.isSubmitting,
    isDeclining: endTransfer.isPending,
    acceptOffer,
    declineOffer,
  };
}
