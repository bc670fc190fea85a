import { router } from 'expo-router';

import type { PendingFields } from '@/lib/pending-rows';

/** A pending ticket has no detail screen until the server has it, and opens the offline queue. */
export function openTicket({ id, is_pending: isPending }: { id: string } & PendingFields): void {
  router.navigate(isPending ? '/queue' : { pathname: '/tickets/[id]', params: { id } });
}
