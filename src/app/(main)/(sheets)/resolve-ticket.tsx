import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/nav/go-back';
import { Sheet } from '@/components/nav/sheet';
import { LoadFallback } from '@/components/status/load-fallback';
import { ResolveTicketForm } from '@/components/tickets/resolve-ticket-form';
import { useTicketDetail } from '@/hooks/use-tickets';

export default function ResolveTicketRoute() {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const { data: ticket, error, refetch } = useTicketDetail(ticketId);
  if (ticket) return <ResolveTicketForm ticket={ticket} />;
  return (
    <Sheet title="Resolve ticket" onClose={goBack}>
      <LoadFallback subject="this ticket" error={error} onRetry={refetch} skeletonRowCount={3} />
    </Sheet>
  );
}
