import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Tool } from '@/api/generated';
import { ProblemFields, useProblemForm } from '@/components/problems/problem-fields';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { ProblemValues } from '@/lib/field-forms';

interface ReportProblemSheetProps {
  tool: Tool;
  defaults?: Partial<ProblemValues>;
}

export function describeReport({ name, status }: Tool) {
  const message = status === 'needs_repair' ? `${name} is marked Needs repair` : name;
  return { title: 'Problem reported', message };
}

export function ReportProblemSheet({ tool, defaults }: ReportProblemSheetProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { control, handleSubmit, hasDraft } = useProblemForm(defaults);
  const { isSubmitting, errorMessage, submitAndClose } = useActionSheet(tool, hasDraft);

  function submitReport({ photoUris, ...payload }: ProblemValues) {
    return submitAndClose(
      { kind: 'report_problem', toolId: tool.id, payload, ticketPhotoUris: photoUris },
      describeReport,
    );
  }

  function submitForm() {
    return handleSubmit(submitReport, () => scrollRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <ToolSheet
      tool={tool}
      title="Report problem"
      detail={tool.name}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Send report" icon="flag" isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ProblemFields toolId={tool.id} control={control} />
    </ToolSheet>
  );
}
