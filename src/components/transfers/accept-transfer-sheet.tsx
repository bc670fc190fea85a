import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Tool } from '@/api/generated';
import { NoteField } from '@/components/forms/note-field';
import { OpenTickets } from '@/components/tickets/open-tickets';
import { ConditionChoice } from '@/components/tools/condition-choice';
import { DueChip } from '@/components/tools/due-chip';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { WriteNotice } from '@/components/tools/write-notice';
import { useAcceptForm } from '@/components/transfers/use-accept-form';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ChipRow } from '@/components/ui/chip';

interface AcceptTransferSheetProps {
  tool: Tool;
  /** Called with the note so far when the user reports a tool that is not working. */
  onReportProblem: (note: string) => void;
}

interface AnswerButtonsProps {
  form: ReturnType<typeof useAcceptForm>;
  onInvalid: () => void;
}

function AnswerButtons({ form, onInvalid }: AnswerButtonsProps) {
  const { tool, errorMessage, isDeclining } = form;
  const isAccepting = form.isSubmitting && !isDeclining;
  return (
    <>
      <WriteNotice toolId={tool.id} subject="A handover" errorMessage={errorMessage} />
      <ButtonRow>
        <Button
          label="Decline"
          variant="neutral"
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={form.declineOffer}
        />
        <Button
          label="Accept tool"
          icon="checkmark-circle"
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={() => form.acceptOffer(onInvalid)}
        />
      </ButtonRow>
    </>
  );
}

export function AcceptTransferSheet({
  tool: cachedTool,
  onReportProblem,
}: AcceptTransferSheetProps) {
  const scrollRef = useRef<ScrollView>(null);
  const form = useAcceptForm(cachedTool);
  const { tool, condition, control, note } = form;

  const title = `Take over ${tool.name}`;
  if (!form.isOnOffer) {
    return <RefusalSheet tool={tool} title={title} reason="No longer on offer" />;
  }

  const isNotWorking = condition.field.value === 'not_working';
  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={`from ${tool.holder_name}`}
      scrollRef={scrollRef}
      footer={
        isNotWorking ? (
          <>
            <ErrorBanner message="A tool that isn't working can't be handed over" />
            <Button label="Report problem" icon="flag" onPress={() => onReportProblem(note)} />
          </>
        ) : (
          <AnswerButtons form={form} onInvalid={() => scrollRef.current?.scrollToEnd()} />
        )
      }
    >
      {tool.due_at !== null && (
        <ChipRow>
          <DueChip tool={tool} />
        </ChipRow>
      )}
      <OpenTickets toolId={tool.id} isInForm />
      <ConditionChoice
        value={condition.field.value}
        onChange={condition.field.onChange}
        error={isNotWorking ? undefined : condition.fieldState.error?.message}
      />
      <NoteField control={control} name="note" />
    </ToolSheet>
  );
}
