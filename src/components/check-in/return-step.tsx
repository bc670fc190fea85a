import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { CheckInButton } from '@/components/check-in/check-in-button';
import { ReturnCamera } from '@/components/check-in/return-camera';
import { useCheckInDraft, type CheckInInput } from '@/components/check-in/use-check-in-draft';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { ProblemFields } from '@/components/problems/problem-fields';
import { ErrorBanner } from '@/components/ui/banner';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { triggerErrorHaptic, triggerSuccessHaptic } from '@/device/haptics';
import type { BatchResult } from '@/hooks/use-batch-results';
import { useSubmitAction } from '@/hooks/use-submit-action';
import { joinDetails } from '@/lib/text';
import { isAccepted } from '@/sync/submitter';

interface ReturnStepProps {
  title: string;
  tool: Tool;
  onResult: (result: BatchResult) => void;
}

/** Checks in `tool`, then clears itself for the next one. A failed tool can be retried or skipped. */
export function ReturnStep({ title, tool, onResult }: ReturnStepProps) {
  const draft = useCheckInDraft({ toolId: tool.id, isForced: false, defaultCondition: 'good' });
  const { submitAction, isSubmitting } = useSubmitAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const canSkip = !isSubmitting && (draft.isEmpty || errorMessage !== null);
  useDiscardGuard(!draft.isEmpty && !draft.isProblemStep && !isSubmitting);
  usePreventRemove(draft.isProblemStep && !isSubmitting, draft.leaveProblemStep);

  function finishStep(result: BatchResult) {
    draft.resetDraft();
    setErrorMessage(null);
    onResult(result);
  }

  function skipTool() {
    const status = errorMessage === null ? 'skipped' : 'failed';
    finishStep({ tool, status, reason: errorMessage ?? 'Skipped, still with you' });
  }

  async function submitInput(input: CheckInInput) {
    const outcome = await submitAction(input);
    if (isAccepted(outcome)) {
      triggerSuccessHaptic();
      finishStep(outcome);
    } else {
      triggerErrorHaptic();
      setErrorMessage(outcome.message);
    }
  }

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <CheckInButton
        hasNextStep={draft.hasNextStep}
        isLoading={isSubmitting}
        onPress={() => draft.submitStep(submitInput)}
      />
    </>
  );

  if (!draft.isProblemStep) {
    return (
      <ReturnCamera
        title={title}
        tool={tool}
        draft={draft}
        footer={footer}
        onSkip={canSkip ? skipTool : undefined}
        onClose={goBack}
      />
    );
  }
  return (
    <Screen>
      <Header
        title="Report problem"
        subtitle={joinDetails(tool.asset_tag, tool.name)}
        onBack={draft.leaveProblemStep}
      />
      <ScreenBody>
        <ProblemFields toolId={tool.id} control={draft.problemControl} />
      </ScreenBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
