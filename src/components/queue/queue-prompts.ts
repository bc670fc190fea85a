import { showDialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';

export function confirmDiscard(message: string): Promise<boolean> {
  return showDialog({
    icon: 'trash',
    title: 'Discard this for good?',
    message,
    confirmLabel: 'Discard it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

export function showStorageError(): void {
  showToast({
    kind: 'error',
    title: "Couldn't save that on your phone",
    message: 'Free up some space and try again.',
  });
}
