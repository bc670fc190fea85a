import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { CheckOutFields } from '@/components/check-out/check-out-fields';
import { NotWorkingFooter, type CheckOutSheetProps } from '@/components/check-out/check-out-flow';
import { DueChip } from '@/components/tools/due-chip';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { useAcceptSheet } from '@/components/transfers/use-accept-sheet';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ChipRow } from '@/components/ui/chip';

interface AnswerButtonsProps {
  sheet: ReturnType<typeof useAcceptSheet>;
  onInvalid: () => void;
}

function AnswerButtons({ sheet, onInvalid }: AnswerButtonsProps) {
  const { tool, errorMessage, isDeclining } = sheet;
  const isAccepting = sheet.isSubmitting && !isDeclining;
  return (
    <>
      <WriteNotice toolId={tool.id} subject="A handover" errorMessage={errorMessage} />
      <ButtonRow>
        <Button
          label="Decline"
          variant="neutral"
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={sheet.declineOffer}
        />
        <Button
          label="Accept tool"
          icon="checkmark-circle"
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={() => sheet.acceptOffer(onInvalid)}
        />
      </ButtonRow>
    </>
  );
}

export function AcceptTransferSheet({ tool: cachedTool, onReportProblem }: CheckOutSheetProps) {
  const scrollRef = useRef<ScrollView>(null);
  const sheet = useAcceptSheet(cachedTool);
  const { tool, form } = sheet;

  const title = `Take over ${tool.name}`;
  if (!sheet.isOnOffer) {
    return <RefusalSheet tool={tool} title={title} reason="No longer on offer" />;
  }

  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={`from ${tool.holder_name}`}
      scrollRef={scrollRef}
      footer={
        form.isNotWorking ? (
          <NotWorkingFooter onReportProblem={() => onReportProblem(form.note)} />
        ) : (
          <AnswerButtons sheet={sheet} onInvalid={() => scrollRef.current?.scrollToEnd()} />
        )
      }
    >
      {tool.due_at !== null && (
        <ChipRow>
          <DueChip tool={tool} />
        </ChipRow>
      )}
      <CheckOutFields toolId={tool.id} form={form} />
    </ToolSheet>
  );
}
