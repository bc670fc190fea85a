import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { TicketDetail, TicketStatus, UpdateTicketRequest } from '@/api/generated';
import { queryKeys } from '@/api/query-keys';
import { prependPendingRows } from '@/lib/pending-rows';

import { useApi } from './use-api';
import { useOnlineWrite, type WriteFields } from './use-online-write';
import { usePagedQuery } from './use-paged-query';
import { usePendingTickets } from './use-pending-rows';

/** All tickets for an admin, and their own for an employee. `tickets` has the pending ones first. */
export function useTickets(status: TicketStatus | undefined) {
  const api = useApi();
  const query = usePagedQuery(queryKeys.tickets(status), (cursor) =>
    api.listTickets({ status, cursor }),
  );
  const pendingTickets = usePendingTickets().filter(
    (ticket) => status === undefined || ticket.status === status,
  );
  return { ...query, tickets: prependPendingRows(pendingTickets, query.data ?? []) };
}

/** The number of the user's visible tickets in each status, without the pending ones. */
export function useTicketCounts() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.ticketCounts, queryFn: () => api.countTickets() });
}

export function useTicketDetail(ticketId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ticketDetail(ticketId),
    queryFn: () => api.getTicket(ticketId),
  });
}

export function useUpdateTicket(ticketId: string) {
  const queryClient = useQueryClient();
  return useOnlineWrite(async (fields: WriteFields<UpdateTicketRequest>, { api, clientId }) => {
    const ticket = await api.updateTicket(ticketId, { ...fields, client_id: clientId });
    queryClient.setQueryData<TicketDetail>(queryKeys.ticketDetail(ticketId), ticket);
    return ticket;
  });
}
