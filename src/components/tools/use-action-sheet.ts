import type { Tool } from '@/api/generated';
import { useSheetSubmission, type SuccessDescriber } from '@/components/tools/use-sheet-submission';
import { useSubmitAction } from '@/hooks/use-submit-action';
import type { ActionInput } from '@/sync/submitter';

/** Runs a sheet that submits one queued action. */
export function useActionSheet(cachedTool: Tool, hasDraft: boolean) {
  const { submitAction } = useSubmitAction();
  const { runAndClose, ...sheet } = useSheetSubmission(cachedTool, hasDraft);
  return {
    ...sheet,
    submitAndClose: (
      input: ActionInput,
      describeSuccess: SuccessDescriber,
      closeSheet?: () => void,
    ) => runAndClose(() => submitAction(input), describeSuccess, closeSheet),
  };
}
