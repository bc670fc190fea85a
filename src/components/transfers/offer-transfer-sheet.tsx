import { useState } from 'react';

import type { Colleague, Tool } from '@/api/generated';
import { ColleagueList } from '@/components/colleagues/colleague-list';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useWriteSheet } from '@/components/tools/use-write-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { Button } from '@/components/ui/button';
import { useColleagues } from '@/hooks/use-colleagues';
import { useIsCommandAvailable } from '@/hooks/use-command-availability';
import { useOfferTransfer } from '@/hooks/use-transfers';

function describeRefusal(tool: Tool): string {
  if (tool.offer_id !== null) return `Already offered to ${tool.offer_recipient_name}`;
  return tool.status === 'needs_repair' ? 'This tool needs repair' : "You don't have this tool";
}

export function OfferTransferSheet({ tool: cachedTool }: { tool: Tool }) {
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

  const title = `Hand over ${tool.name}`;
  if (!isAvailable) {
    return <RefusalSheet tool={tool} title={title} reason={describeRefusal(tool)} />;
  }
  return (
    <ToolSheet
      isFullHeight
      tool={tool}
      title={title}
      detail="yours until accepted"
      footer={
        hasList && (
          <>
            <WriteNotice toolId={tool.id} subject="A handover" errorMessage={errorMessage} />
            <Button
              label={recipient ? `Offer to ${recipient.display_name}` : 'Choose a colleague'}
              icon={recipient ? 'swap-horizontal' : undefined}
              isDisabled={!recipient}
              isLoading={isSubmitting}
              onPress={submitOffer}
            />
          </>
        )
      }
    >
      <ColleagueList selectedId={recipient?.id} onSelect={setRecipient} />
    </ToolSheet>
  );
}
