import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/ui/toast';

interface ResultTitles {
  success: string;
  failure: string;
}

/** Shows the result of a write that has no form, as a toast. Resolves to whether it succeeded. */
export async function reportWriteResult(
  write: Promise<unknown>,
  titles: ResultTitles,
): Promise<boolean> {
  try {
    await write;
  } catch (error) {
    showToast({ kind: 'error', title: titles.failure, message: getErrorMessage(error) });
    return false;
  }
  showToast({ kind: 'success', title: titles.success });
  return true;
}
