import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Tool } from '@/api/generated';
import { CheckInButton } from '@/components/check-in/check-in-button';
import { CheckInFields } from '@/components/check-in/check-in-fields';
import { useCheckInSheet } from '@/components/check-in/use-check-in-sheet';
import { ProblemFields } from '@/components/problems/problem-fields';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { describeReturnLocation } from '@/lib/custody-text';

export function CheckInSheet({ tool: cachedTool }: { tool: Tool }) {
  const scrollRef = useRef<ScrollView>(null);
  const sheet = useCheckInSheet(cachedTool);
  const { tool, draft, isForced, refusal } = sheet;
  const { isProblemStep, hasNextStep } = draft;
  const title = `Check in ${tool.name}`;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isProblemStep]);

  function submitStep() {
    return draft.submitStep(sheet.submitInput, (errors) => {
      if (errors.photoUris ?? errors.title) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    });
  }

  // A fault is still worth reporting when someone else has ended the loan.
  if (refusal && (draft.isEmpty || !(hasNextStep || isProblemStep))) {
    return <RefusalSheet tool={tool} title={title} reason={sheet.errorMessage ?? refusal} />;
  }

  const buttonProps = { isLoading: sheet.isSubmitting, onPress: submitStep };
  return (
    <ToolSheet
      tool={tool}
      {...(isProblemStep
        ? { title: 'Report problem', detail: tool.name, onBack: draft.leaveProblemStep }
        : { title, detail: draft.recordsCondition ? describeReturnLocation(tool) : null })}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorBanner message={sheet.errorMessage ?? refusal} />
          {refusal && isProblemStep ? (
            <Button label="Send as problem report" icon="flag" {...buttonProps} />
          ) : (
            <CheckInButton hasNextStep={hasNextStep} {...buttonProps} />
          )}
        </>
      }
    >
      {isForced && !refusal && !isProblemStep && (
        <Banner tone="blue" icon="shield-checkmark" title={`Checking in for ${tool.holder_name}`} />
      )}
      {isProblemStep ? (
        <ProblemFields toolId={tool.id} control={draft.problemControl} />
      ) : (
        <CheckInFields draft={draft} />
      )}
    </ToolSheet>
  );
}
