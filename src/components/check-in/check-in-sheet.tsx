import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { Tool } from '@/api/generated';
import { CheckInButton } from '@/components/check-in/check-in-button';
import { CheckInFields } from '@/components/check-in/check-in-fields';
import { useCheckInDraft, type CheckInInput } from '@/components/check-in/use-check-in-draft';
import { ProblemFields } from '@/components/problems/problem-fields';
import { describeReport } from '@/components/problems/report-problem-sheet';
import { RefusalSheet } from '@/components/tools/refusal-sheet';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { useSession } from '@/hooks/use-session';
import { describeCheckInRefusal, describeReturnLocation } from '@/lib/custody-text';
import { capitalizeText } from '@/lib/text';
import { isToolMissing } from '@/lib/tool-state';

function describeResult(tool: Tool, { payload }: CheckInInput): string {
  if (isToolMissing(tool)) return 'Marked as missing';
  if (tool.status === 'needs_repair') return 'Marked Needs repair';
  if (payload.ticket) return 'Problem reported';
  return capitalizeText(describeReturnLocation(tool) ?? '');
}

export function CheckInSheet({ tool: cachedTool }: { tool: Tool }) {
  const { user, isAdmin } = useSession();
  const scrollRef = useRef<ScrollView>(null);
  // Fixed when the sheet opens, so that a draft can never end a loan that began after it.
  const [holderId] = useState(cachedTool.holder_id ?? user.id);
  const isForced = isAdmin && holderId !== user.id;
  const draft = useCheckInDraft({ toolId: cachedTool.id, isForced, defaultCondition: null });
  const sheet = useActionSheet(cachedTool, !draft.isEmpty);
  const { tool } = sheet;
  const { isProblemStep, hasNextStep } = draft;
  const refusal = describeCheckInRefusal(tool, isForced ? holderId : user.id);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isProblemStep]);

  function submitInput(input: CheckInInput) {
    const { toolId, payload, returnPhotoUris = [], ticketPhotoUris = [] } = input;
    if (refusal && payload.ticket) {
      const photoUris = [...ticketPhotoUris, ...returnPhotoUris].slice(0, MAX_PHOTO_COUNT);
      return sheet.submitAndClose(
        { kind: 'report_problem', toolId, payload: payload.ticket, ticketPhotoUris: photoUris },
        describeReport,
      );
    }
    return sheet.submitAndClose(input, (returnedTool) => ({
      title: `${returnedTool.name} checked in`,
      message: describeResult(returnedTool, input),
    }));
  }

  function submitStep() {
    return draft.submitStep(submitInput, (errors) => {
      if (errors.photoUris ?? errors.title) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    });
  }

  // A fault is still worth reporting when someone else has ended the loan.
  if (refusal && (draft.isEmpty || !(hasNextStep || isProblemStep))) {
    return (
      <RefusalSheet
        tool={tool}
        title={`Check in ${tool.name}`}
        reason={sheet.errorMessage ?? refusal}
      />
    );
  }

  const buttonProps = { isLoading: sheet.isSubmitting, onPress: submitStep };
  return (
    <ToolSheet
      tool={tool}
      {...(isProblemStep
        ? { title: 'Report problem', detail: tool.name, onBack: draft.leaveProblemStep }
        : { title: `Check in ${tool.name}`, detail: describeReturnLocation(tool) })}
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
