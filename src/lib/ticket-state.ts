import type { Event, TicketComment, TicketDetail, TicketStatus } from '@/api/generated';

export const TICKET_STATUS_ORDER: readonly TicketStatus[] = [
  'open',
  'in_progress',
  'resolved',
  'closed',
];

type TimelineEntry = Event | TicketComment;

export function isComment(entry: TimelineEntry): entry is TicketComment {
  return 'body' in entry;
}

function getEntryTime(entry: TimelineEntry): number {
  return Date.parse(isComment(entry) ? entry.created_at : entry.occurred_at);
}

/** The ticket's events and comments, oldest first. */
export function listTimelineEntries({ timeline, comments }: TicketDetail): TimelineEntry[] {
  return [...timeline, ...comments].sort((left, right) => getEntryTime(left) - getEntryTime(right));
}

/** Adds `comment` once, even if a refetch has already brought it. */
export function appendComment(ticket: TicketDetail, comment: TicketComment): TicketDetail {
  const otherComments = ticket.comments.filter(({ id }) => id !== comment.id);
  return { ...ticket, comments: [...otherComments, comment] };
}

export function countOtherOpenTickets(ticket: TicketDetail): number {
  return ticket.tool.open_tickets.filter(({ id }) => id !== ticket.id).length;
}

/** True if the tool is recorded as faulty, and `ticket` is its last open one. */
export function canConfirmGoodOnResolve(ticket: TicketDetail): boolean {
  const { status, last_condition: condition } = ticket.tool;
  const isFaulty = status === 'needs_repair' || (status !== 'retired' && condition === 'issue');
  return isFaulty && countOtherOpenTickets(ticket) === 0;
}
