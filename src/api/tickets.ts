import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  CreateCommentRequest,
  CreateTicketRequest,
  ListTicketsData,
  TicketComment,
  TicketCounts,
  TicketDetail,
  TicketPage,
  UpdateTicketRequest,
} from '@/api/generated';

export function createTicketApi(http: AxiosInstance) {
  return {
    listTickets: (params: ListTicketsData['query']) =>
      http.get<TicketPage>('/tickets', { params }).then(getResponseData),

    countTickets: () => http.get<TicketCounts>('/tickets/counts').then(getResponseData),

    getTicket: (ticketId: string) =>
      http.get<TicketDetail>(`/tickets/${ticketId}`).then(getResponseData),

    createTicket: (body: CreateTicketRequest) =>
      http.post<TicketDetail>('/tickets', body).then(getResponseData),

    updateTicket: (ticketId: string, body: UpdateTicketRequest) =>
      http.patch<TicketDetail>(`/tickets/${ticketId}`, body).then(getResponseData),

    createComment: (ticketId: string, body: CreateCommentRequest) =>
      http.post<TicketComment>(`/tickets/${ticketId}/comments`, body).then(getResponseData),
  };
}
