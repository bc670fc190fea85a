import { getErrorMessage } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { useSheetSubmission, type SuccessDescriber } from '@/components/tools/use-sheet-submission';
import type { SubmitOutcome } from '@/sync/submitter';

async function settleWrite(write: Promise<Tool>): Promise<SubmitOutcome> {
  try {
    return { status: 'synced', tool: await write };
  } catch (error) {
    return { status: 'not_stored', message: getErrorMessage(error) };
  }
}

/** Runs a sheet whose write needs a connection. A failure leaves the sheet open for a retry. */
export function useWriteSheet(cachedTool: Tool, hasDraft: boolean) {
  const { runAndClose, ...sheet } = useSheetSubmission(cachedTool, hasDraft);
  return {
    ...sheet,
    writeAndClose: (sendWrite: () => Promise<Tool>, describeSuccess: SuccessDescriber) =>
      runAndClose(() => settleWrite(sendWrite()), describeSuccess),
  };
}
