import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { Colleague, Tool } from '@/api/generated';
import { HolderField } from '@/components/check-out/holder-field';
import { NoteField } from '@/components/forms/note-field';
import { OpenTickets } from '@/components/tickets/open-tickets';
import { ConditionChoice } from '@/components/tools/condition-choice';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSession } from '@/hooks/use-session';
import { describeCheckOutRefusal, describeLoanPeriod } from '@/lib/custody-text';
import { formatDayAndTime } from '@/lib/dates';
import { checkOutSchema } from '@/lib/field-forms';
import { joinDetails } from '@/lib/text';

interface CheckOutSheetProps {
  tool: Tool;
  /** Called with the note so far when the user reports a tool that is not working. */
  onReportProblem: (note: string) => void;
}

function describeCheckOut({ name, due_at: dueAt }: Tool, holder: Colleague | undefined) {
  return {
    title: `${name} checked out`,
    message: joinDetails(
      holder && `To ${holder.display_name}`,
      dueAt && `Due back ${formatDayAndTime(dueAt, Date.now())}`,
    ),
  };
}

export function CheckOutSheet({ tool: cachedTool, onReportProblem }: CheckOutSheetProps) {
  const { user, isAdmin } = useSession();
  const scrollRef = useRef<ScrollView>(null);
  const [holder, setHolder] = useState<Colleague>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checkOutSchema),
    defaultValues: { condition: null, note: '' },
  });
  const condition = useController({ control, name: 'condition' });
  const note = useWatch({ control, name: 'note' });
  const sheet = useActionSheet(cachedTool, note !== '');
  const { tool } = sheet;
  const refusal = describeCheckOutRefusal(tool, user.id);

  function submitForm() {
    return handleSubmit(
      (values) =>
        sheet.submitAndClose(
          { kind: 'check_out', toolId: tool.id, payload: { ...values, holder } },
          (checkedOutTool) => describeCheckOut(checkedOutTool, holder),
        ),
      () => scrollRef.current?.scrollToEnd(),
    )();
  }

  const title = `Check out ${tool.name}`;
  if (refusal) return <RefusalSheet tool={tool} title={title} reason={refusal} />;

  const isNotWorking = condition.field.value === 'not_working';
  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={describeLoanPeriod(tool)}
      scrollRef={scrollRef}
      footer={
        isNotWorking ? (
          <>
            <ErrorBanner message="It can't be checked out like this" />
            <Button label="Report problem" icon="flag" onPress={() => onReportProblem(note)} />
          </>
        ) : (
          <>
            <ErrorBanner message={sheet.errorMessage} />
            <Button
              label="Confirm check-out"
              icon="arrow-up-circle"
              isLoading={sheet.isSubmitting}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      {isAdmin && <HolderField holder={holder} onHolderChange={setHolder} />}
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
