import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';

import type { Tool } from '@/api/generated';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { confirmDecline } from '@/components/transfers/use-offer-commands';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useAcceptTransfer, useEndTransfer } from '@/hooks/use-transfers';
import { formatDayAndTime } from '@/lib/dates';
import { checkOutSchema } from '@/lib/field-forms';

function describeAcceptance({ name, due_at: dueAt }: Tool) {
  return {
    title: `${name} is now yours`,
    message: dueAt ? `Due back ${formatDayAndTime(dueAt, Date.now())}` : undefined,
  };
}

/** The form in which the recipient of an offer accepts or declines it. */
export function useAcceptForm(cachedTool: Tool) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checkOutSchema),
    defaultValues: { condition: null, note: '' },
  });
  const condition = useController({ control, name: 'condition' });
  const note = useWatch({ control, name: 'note' });
  const isAvailable = useIsCommandAvailable(cachedTool, 'accept_transfer');
  const { writeAndClose, ...sheet } = useWriteSheet(cachedTool, note !== '' && isAvailable);
  const { id: toolId, offer_id: offerId } = sheet.tool;
  const acceptTransfer = useAcceptTransfer(toolId);
  const endTransfer = useEndTransfer();

  async function acceptOffer(onInvalid: () => void): Promise<void> {
    if (offerId === null) return;
    await handleSubmit(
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
    control,
    condition,
    note,
    isOnOffer: isAvailable || sheet.isSubmitting,
    isDeclining: endTransfer.isPending,
    acceptOffer,
    declineOffer,
  };
}
