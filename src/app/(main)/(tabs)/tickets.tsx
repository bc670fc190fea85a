import { router, useLocalSearchParams } from 'expo-router';

import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { parseTicketFilter, TicketFilter } from '@/components/tickets/ticket-filter';
import { TicketList } from '@/components/tickets/ticket-list';
import { Screen, ScreenToolbar } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';
import { useTickets } from '@/hooks/use-tickets';
import { useToolCounts } from '@/hooks/use-tools';
import { formatCount } from '@/lib/text';

function getSubtitle(isAdmin: boolean, repairCount: number): string {
  if (!isAdmin) return "Problems you've reported";
  if (repairCount === 0) return 'Problems your crew has reported';
  return `${formatCount(repairCount, 'tool')} waiting on repairs`;
}

export default function TicketsScreen() {
  const { isAdmin } = useSession();
  const params = useLocalSearchParams<{ status?: string }>();
  const filter = parseTicketFilter(params.status, isAdmin);
  const query = useTickets(filter === 'all' ? undefined : filter);
  const toolCounts = useToolCounts();
  return (
    <Screen>
      <Header title="Tickets" subtitle={getSubtitle(isAdmin, toolCounts.needs_repair)} />
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <ScreenToolbar>
        <TicketFilter value={filter} onChange={(status) => router.setParams({ status })} />
      </ScreenToolbar>
      <TicketList query={query} filter={filter} />
    </Screen>
  );
}
