import { router, useLocalSearchParams } from 'expo-router';

import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { parseTicketFilter, TicketFilter } from '@/components/tickets/ticket-filter';
import { TicketList } from '@/components/tickets/ticket-list';
import { openToolList } from '@/components/tools/open-tool-list';
import { IconButton } from '@/components/ui/icon-button';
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
  const repairCount = useToolCounts().needs_repair;
  return (
    <Screen>
      <Header
        title="Tickets"
        subtitle={getSubtitle(isAdmin, repairCount)}
        action={
          isAdmin &&
          repairCount > 0 && (
            <IconButton
              icon="hammer-outline"
              label="Tools that need repair"
              onPress={() => openToolList('needs_repair')}
            />
          )
        }
      />
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <ScreenToolbar>
        <TicketFilter value={filter} onChange={(status) => router.setParams({ status })} />
      </ScreenToolbar>
      <TicketList query={query} filter={filter} />
    </Screen>
  );
}
