import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/hooks/use-session';
import { useSyncEngine } from '@/hooks/use-sync-engine';
import type { ActionInput, SubmitOutcome } from '@/sync/submitter';

/** Submits field work from one form, online or not. `submitAction` never rejects. */
export function useSubmitAction() {
  const { submitter } = useSyncEngine();
  const { user } = useSession();
  const [submittingCount, setSubmittingCount] = useState(0);
  const keptActionIds = useRef(new Map<string, string>());
  const formSignal = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    formSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  async function submitAction(input: ActionInput): Promise<SubmitOutcome> {
    setSubmittingCount((count) => count + 1);
    const draftKey = `${input.kind}/${input.toolId}`;
    const replacedActionId = keptActionIds.current.get(draftKey);
    const outcome = await submitter.submitAction(input, {
      user,
      replacedActionId,
      formSignal: formSignal.current,
    });
    if (outcome.status === 'refused' && outcome.keptActionId !== null) {
      keptActionIds.current.set(draftKey, outcome.keptActionId);
    }
    setSubmittingCount((count) => count - 1);
    return outcome;
  }

  return { submitAction, isSubmitting: submittingCount > 0 };
}
