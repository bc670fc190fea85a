import type { TicketStatus } from '@/api/generated';
import type { EventFilter } from '@/lib/pending-rows';

/** Each session has a query cache of its own, so no key names the user. */
export const queryKeys = {
  account: ['account'],
  toolDetail: (toolId: string) => ['tools', toolId],
  toolEvents: (toolId: string) => ['tools', toolId, 'events'],
  events: (filter: EventFilter) => ['events', filter],
  ticketLists: ['tickets', 'list'],
  tickets: (status?: TicketStatus) => ['tickets', 'list', { status }],
  ticketCounts: ['tickets', 'counts'],
  ticketDetail: (ticketId: string) => ['tickets', ticketId],
  colleagues: ['colleagues'],
  users: ['users'],
  userDetail: (userId: string) => ['users', userId],
  invites: ['invites'],
  exportRowCounts: (filter: EventFilter) => ['exports', filter],
};
