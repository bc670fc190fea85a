import { LoadFallback } from '@/components/status/load-fallback';
import { NoTickets } from '@/components/tickets/no-tickets';
import { TicketCard } from '@/components/tickets/ticket-card';
import type { TicketFilterValue } from '@/components/tickets/ticket-filter';
import { CardList } from '@/components/ui/list';
import { ScreenBody } from '@/components/ui/screen';
import { useSyncNow } from '@/hooks/use-sync-status';
import type { useTickets } from '@/hooks/use-tickets';

interface TicketListProps {
  query: ReturnType<typeof useTickets>;
  filter: TicketFilterValue;
}

export function TicketList({ query, filter }: TicketListProps) {
  const { mutateAsync: syncNow } = useSyncNow();
  const refreshTickets = () => Promise.all([syncNow(), query.refetch()]);
  const showsStatus = filter === 'all';

  // Pending tickets are on the phone, and show even when the server's cannot be loaded.
  if (!query.data) {
    return (
      <ScreenBody onRefresh={refreshTickets}>
        {query.tickets.map((ticket) => (
          <TicketCard key={ticket.id} ticket={ticket} showsStatus={showsStatus} />
        ))}
        <LoadFallback subject="the tickets" error={query.error} onRetry={refreshTickets} />
      </ScreenBody>
    );
  }
  if (query.tickets.length === 0) {
    return (
      <ScreenBody onRefresh={refreshTickets}>
        <NoTickets filter={filter} />
      </ScreenBody>
    );
  }
  return (
    <CardList
      scrollResetKey={filter}
      data={query.tickets}
      renderItem={({ item }) => <TicketCard ticket={item} showsStatus={showsStatus} />}
      onRefresh={refreshTickets}
      onEndReached={query.loadMore}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
