import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { Colleague, Tool } from '@/api/generated';
import { CheckOutFields, useCheckOutForm } from '@/components/check-out/check-out-fields';
import { NotWorkingFooter, type CheckOutSheetProps } from '@/components/check-out/check-out-flow';
import { HolderField } from '@/components/check-out/holder-field';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSession } from '@/hooks/use-session';
import { describeCheckOutRefusal, describeDueBack, describeLoanPeriod } from '@/lib/custody-text';
import { joinDetails } from '@/lib/text';

function describeCheckOut(tool: Tool, holder: Colleague | undefined) {
  return {
    title: `${tool.name} checked out`,
    message: joinDetails(holder && `To ${holder.display_name}`, describeDueBack(tool, Date.now())),
  };
}

export function CheckOutSheet({ tool: cachedTool, onReportProblem }: CheckOutSheetProps) {
  const { user, isAdmin } = useSession();
  const scrollRef = useRef<ScrollView>(null);
  const [holder, setHolder] = useState<Colleague>();
  const form = useCheckOutForm();
  const sheet = useActionSheet(cachedTool, form.note !== '' && cachedTool.status === 'available');
  const { tool } = sheet;
  const refusal = describeCheckOutRefusal(tool, user.id);

  function submitForm() {
    return form.handleSubmit(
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

  return (
    <ToolSheet
      tool={tool}
      title={title}
      detail={describeLoanPeriod(tool)}
      scrollRef={scrollRef}
      footer={
        form.isNotWorking ? (
          <NotWorkingFooter onReportProblem={() => onReportProblem(form.note)} />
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
      <CheckOutFields toolId={tool.id} form={form} />
    </ToolSheet>
  );
}
