import type * as Schema from '@/api/generated';

import type { FakeDatabase } from '../database';
import { applyFieldAction } from '../field-actions';
import { Refusal, requireRecord } from '../refusal';
import { createPage, defineRoute } from '../route';

import { getActionFields, getTicketPayload, requirePhotoKeys } from './custody';
import { confirmGood, getToolDetail } from './tools';

const NEXT_STATUSES: Record<Schema.TicketStatus, Schema.TicketStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed', 'open'],
  closed: [],
};

function listReadableTickets(database: FakeDatabase, user: Schema.User): Schema.Ticket[] {
  return database.tickets.filter(
    (ticket) => user.role === 'admin' || ticket.reporter_id === user.id,
  );
}

function getTicket(database: FakeDatabase, ticketId: string, user: Schema.User): Schema.Ticket {
  const match = database.tickets.find(({ id }) => id === ticketId);
  const ticket = requireRecord(match, 'Ticket');
  if (listReadableTickets(database, user).includes(ticket)) return ticket;
  throw new Refusal(403, 'forbidden', 'Only the reporter and administrators can open this ticket');
}

function getTicketDetail(database: FakeDatabase, ticket: Schema.Ticket): Schema.TicketDetail {
  return {
    ...ticket,
    tool: getToolDetail(database, ticket.tool_id),
    timeline: database.events.filter(
      (event) => event.ticket_id === ticket.id || event.client_id === ticket.client_id,
    ),
    comments: database.comments.filter((comment) => comment.ticket_id === ticket.id),
  };
}

function recordStatus(
  database: FakeDatabase,
  ticket: Schema.Ticket,
  admin: Schema.CurrentUser,
): void {
  const tool = database.getTool(ticket.tool_id);
  if (ticket.status === 'open') {
    ticket.resolution = null;
    const needsRepair = ticket.severity === 'high' && tool.status !== 'retired';
    if (needsRepair) database.saveTool({ ...tool, status: 'needs_repair' });
  }
  database.addEvent(tool, admin, {
    type: 'ticket_status',
    note: ticket.status === 'resolved' ? ticket.resolution : null,
    ticket_id: ticket.id,
    ticket_reporter_id: ticket.reporter_id,
    ticket_title: ticket.title,
    ticket_severity: ticket.severity,
    ticket_status: ticket.status,
  });
}

export const ticketRoutes = [
  defineRoute<Schema.ListTicketsData, Schema.TicketPage>(
    'GET /tickets',
    ({ database, query, requireUser }) => {
      const tickets = listReadableTickets(database, requireUser()).reverse();
      const matches = tickets.filter((ticket) => !query.status || ticket.status === query.status);
      return createPage(matches, query);
    },
  ),

  defineRoute<Schema.CountTicketsData, Schema.TicketCounts>(
    'GET /tickets/counts',
    ({ database, requireUser }) => {
      const counts = { open: 0, in_progress: 0, resolved: 0, closed: 0 };
      for (const ticket of listReadableTickets(database, requireUser())) counts[ticket.status] += 1;
      return counts;
    },
  ),

  defineRoute<Schema.GetTicketData, Schema.TicketDetail>(
    'GET /tickets/{ticket_id}',
    ({ database, path, requireUser }) =>
      getTicketDetail(database, getTicket(database, path.ticket_id, requireUser())),
  ),

  defineRoute<Schema.CreateTicketData, Schema.TicketDetail>(
    'POST /tickets',
    (context) => {
      const { database, body } = context;
      applyFieldAction(database, {
        ...getActionFields(context),
        kind: 'report_problem',
        toolId: body.tool_id,
        payload: getTicketPayload(body),
        ticketPhotoKeys: requirePhotoKeys(database, body.photo_keys),
      });
      return getTicketDetail(database, requireRecord(database.tickets.at(-1), 'Ticket'));
    },
    201,
  ),

  defineRoute<Schema.UpdateTicketData, Schema.TicketDetail>(
    'PATCH /tickets/{ticket_id}',
    ({ database, path, body: { status, assignee_id, resolution, confirm_good }, requireAdmin }) => {
      const admin = requireAdmin();
      const ticket = getTicket(database, path.ticket_id, admin);
      if (status && !NEXT_STATUSES[ticket.status].includes(status)) {
        throw new Refusal(409, 'invalid_transition', "This ticket can't move to that status");
      }
      if (assignee_id !== undefined) {
        ticket.assignee_name = assignee_id && database.getUser(assignee_id).display_name;
        ticket.assignee_id = assignee_id;
      }
      if (resolution !== undefined) ticket.resolution = resolution || null;
      ticket.status = status ?? ticket.status;
      ticket.updated_at = new Date().toISOString();
      if (status) recordStatus(database, ticket, admin);
      if (confirm_good) confirmGood(database, ticket.tool_id, admin);
      return getTicketDetail(database, ticket);
    },
  ),

  defineRoute<Schema.CreateCommentData, Schema.TicketComment>(
    'POST /tickets/{ticket_id}/comments',
    ({ database, path, body, requireUser }) => {
      const user = requireUser();
      const comment = {
        id: database.createId(),
        ticket_id: getTicket(database, path.ticket_id, user).id,
        author_id: user.id,
        author_name: user.display_name,
        body: body.body,
        created_at: new Date().toISOString(),
      };
      database.comments.push(comment);
      return comment;
    },
    201,
  ),
];
