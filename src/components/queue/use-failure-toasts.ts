import { showToast } from '@/components/ui/toast';
import { useFailureNotices } from '@/hooks/use-queue';
import type { QueueItem } from '@/sync/queue-items';

function showFailureToast({ title, status, reason }: QueueItem): void {
  const verbPhrase = title.charAt(0).toLowerCase() + title.slice(1);
  showToast({
    kind: 'error',
    title: status === 'failed' ? `Couldn't ${verbPhrase}` : `Still trying to ${verbPhrase}`,
    message: `${reason}\nSee Offline queue under More.`,
  });
}

/** Tells the user, on any screen, that a queued action has failed or stalled. */
export function useFailureToasts(): void {
  useFailureNotices(showFailureToast);
}
