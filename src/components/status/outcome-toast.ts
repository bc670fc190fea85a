import { showToast } from '@/components/ui/toast';

export interface SuccessText {
  title: string;
  message?: string;
}

/** Reports stored field work, and says so if the server does not have it yet. */
export function showOutcomeToast(status: 'synced' | 'pending', text: SuccessText): void {
  showToast(
    status === 'synced'
      ? { kind: 'success', ...text }
      : { kind: 'pending', title: text.title, message: 'Saved · Pending sync' },
  );
}
