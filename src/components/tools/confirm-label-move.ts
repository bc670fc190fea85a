import type { ErrorResponse } from '@/api/generated';
import { showDialog } from '@/components/ui/dialog';

export function confirmLabelMove({ tool_name: ownerName }: ErrorResponse): Promise<boolean> {
  return showDialog({
    icon: 'qr-code',
    title: 'Label already in use',
    message: `It's on ${ownerName}. If you move it, that tool will have no label.`,
    confirmLabel: 'Move label',
  });
}
