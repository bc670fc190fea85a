import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import type {
  Ticket,
  TicketDetail,
  TicketPage,
  TicketStatus,
  UpdateTicketRequest,
} from '@/api/generated';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { usePendingTickets } from '@/hooks/use-pending-rows';
import { prependPendingRows } from '@/lib/pending-rows';
import { appendComment } from '@/lib/ticket-state';

export type TicketChanges = WriteFields<UpdateTicketRequest>;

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

/** Returns the newest copy, since the list of a ticket's earlier status may still hold it. */
function findListedTicket(queryClient: QueryClient, ticketId: string) {
  const copies = queryClient
    .getQueriesData<InfiniteData<TicketPage>>({ queryKey: queryKeys.ticketLists })
    .flatMap(([queryKey, list]) => {
      const data = list?.pages.flatMap((page) => page.items).find(({ id }) => id === ticketId);
      const dataUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? { data, dataUpdatedAt } : [];
    });
  return copies.sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0];
}

/** `ticket` falls back on a cached list's copy, so a listed ticket opens at once and offline. */
export function useTicketDetail(ticketId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.ticketDetail(ticketId),
    queryFn: () => api.getTicket(ticketId),
  });
  const source = query.data ? query : findListedTicket(queryClient, ticketId);
  return {
    ...query,
    ticket: isRefusal(query.error) ? undefined : source?.data,
    dataUpdatedAt: source?.dataUpdatedAt,
  };
}

export function useUpdateTicket(ticket: Ticket) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.ticketDetail(ticket.id);

  /** A refusal usually means that another admin changed the ticket first. */
  function refetchAndRethrow(error: unknown): never {
    if (isRefusal(error)) void queryClient.invalidateQueries({ queryKey });
    throw error;
  }

  return useOnlineWrite(
    async (changes: TicketChanges, { api, clientId }) => {
      const updatedTicket = await api
        .updateTicket(ticket.id, { ...changes, client_id: clientId })
        .catch(refetchAndRethrow);
      queryClient.setQueryData(queryKey, updatedTicket);
      return updatedTicket;
    },
    // The next change must not reuse the `client_id` of a committed one whose reply was lost.
    () => `${ticket.id}/${ticket.updated_at}`,
  );
}

export function useCreateComment(ticketId: string) {
  const queryClient = useQueryClient();
  return useOnlineWrite(async (body: string, { api, clientId }) => {
    const comment = await api.createComment(ticketId, { body, client_id: clientId });
    queryClient.setQueryData<TicketDetail>(
      queryKeys.ticketDetail(ticketId),
      (ticket) => ticket && appendComment(ticket, comment),
    );
  });
}
