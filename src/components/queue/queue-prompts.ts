import { showDialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { formatCount } from '@/lib/text';

export function confirmActionDiscard(message: string): Promise<boolean> {
  return showDialog({
    icon: 'trash',
    title: 'Discard this for good?',
    message,
    confirmLabel: 'Discard it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

/** Asks only if a check-in has more photos than a ticket holds. */
export async function confirmPhotoLimit(photoCount: number): Promise<boolean> {
  if (photoCount <= MAX_PHOTO_COUNT) return true;
  const excessPhotos = formatCount(photoCount - MAX_PHOTO_COUNT, 'return photo');
  return showDialog({
    icon: 'images',
    title: `Send with ${MAX_PHOTO_COUNT} of ${photoCount} photos?`,
    message: `That's all a report can hold, so ${excessPhotos} will be deleted.`,
    confirmLabel: 'Send report',
  });
}

export function showStorageError(): void {
  showToast({
    kind: 'error',
    title: "Couldn't save that on your phone",
    message: 'Free up some space and try again.',
  });
}
