import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';

import type { Tool } from '@/api/generated';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { showOutcomeToast, type SuccessText } from '@/components/status/outcome-toast';
import { showToast } from '@/components/ui/toast';
import { triggerErrorHaptic } from '@/device/haptics';
import { isAccepted, type SubmitOutcome } from '@/sync/submitter';

export type SuccessDescriber = (tool: Tool) => SuccessText;

/** Runs a sheet that submits once: the result, the discard guard and closing. */
export function useSheetSubmission(cachedTool: Tool, hasDraft: boolean) {
  const isOpenRef = useRef(false);
  const [submittedTool, setSubmittedTool] = useState<Tool | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Taps can arrive before the render that disables the button, and each would close a route.
  const isSubmittingRef = useRef(false);
  const { releaseGuard } = useDiscardGuard(hasDraft && submittedTool === null);

  useFocusEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  });

  async function runAndClose(
    submit: () => Promise<SubmitOutcome>,
    describeSuccess: SuccessDescriber,
    closeSheet = goBack,
  ) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmittedTool(cachedTool);
    setErrorMessage(null);

    const outcome = await submit();
    const isOpen = isOpenRef.current;
    if (isAccepted(outcome)) {
      releaseGuard();
      if (isOpen) closeSheet();
      showOutcomeToast(outcome.status, describeSuccess(outcome.tool));
      return;
    }

    isSubmittingRef.current = false;
    setSubmittedTool(null);
    setErrorMessage(outcome.message);
    if (isOpen) triggerErrorHaptic();
    else showToast({ kind: 'error', title: cachedTool.name, message: outcome.message });
  }

  return {
    /** Follows the cache, except during a submission, which the cache already shows as done. */
    tool: submittedTool ?? cachedTool,
    isSubmitting: submittedTool !== null,
    errorMessage,
    runAndClose,
  };
}
