import { useState } from 'react';

import type { Colleague, Tool } from '@/api/generated';
import { ColleagueList } from '@/components/colleagues/colleague-list';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { UnavailableSheet } from '@/components/tools/unavailable-sheet';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { Button } from '@/components/ui/button';
import { useColleagues } from '@/hooks/use-colleagues';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useOfferTransfer } from '@/hooks/use-transfers';

export function HandOverSheet({ tool: cachedTool }: { tool: Tool }) {
  const [recipient, setRecipient] = useState<Colleague | null>(null);
  const { tool, isSubmitting, errorMessage, writeAndClose } = useWriteSheet(cachedTool, false);
  const { mutateAsync: offerTransfer } = useOfferTransfer(tool.id);
  const isAvailable = useIsCommandAvailable(tool, 'offer_transfer');
  // A list that could not be loaded already says that the phone is offline.
  const hasList = useColleagues().data !== undefined;

  async function submitOffer() {
    if (!recipient) return;
    await writeAndClose(
      () => offerTransfer(recipient.id),
      () => ({
        title: `${tool.name} offered`,
        message: `It's yours until ${recipient.display_name} accepts.`,
      }),
    );
  }

  if (!isAvailable) {
    return (
      <UnavailableSheet
        tool={tool}
        title="Can't hand this over"
        message={
          tool.offer_id === null
            ? "You can only hand over a tool that you have with you, and that doesn't need repair."
            : `It's already offered to ${tool.offer_recipient_name}.`
        }
      />
    );
  }
  return (
    <ToolSheet
      isFullHeight
      tool={tool}
      title={`Hand over ${tool.name}`}
      detail="yours until accepted"
      footer={
        <>
          {hasList && (
            <WriteNotice toolId={tool.id} subject="A handover" errorMessage={errorMessage} />
          )}
          <Button
            label={recipient ? `Offer to ${recipient.display_name}` : 'Choose a colleague'}
            icon={recipient ? 'swap-horizontal' : undefined}
            isDisabled={!recipient}
            isLoading={isSubmitting}
            onPress={submitOffer}
          />
        </>
      }
    >
      <ColleagueList selectedId={recipient?.id} onSelect={setRecipient} />
    </ToolSheet>
  );
}
