import type { Event, TicketStatus } from '@/api/generated';
import { formatDayAndTime } from '@/lib/dates';

const TICKET_VERBS: Record<TicketStatus, string> = {
  open: 'reopened',
  in_progress: 'started work on',
  resolved: 'resolved',
  closed: 'closed',
};

/** What the acting user did, as the words that follow their name. */
export function describeEvent(event: Event, now: number): string {
  switch (event.type) {
    case 'check_out':
      return event.holder_id === event.user_id
        ? 'checked out'
        : `checked out to ${event.holder_name}`;
    case 'check_in':
      return event.holder_id === event.user_id
        ? 'checked in'
        : `checked in for ${event.holder_name}`;
    case 'condition':
      return 'confirmed the condition';
    case 'ticket_opened':
      return `reported “${event.ticket_title}”`;
    case 'ticket_status':
      return `${TICKET_VERBS[event.ticket_status ?? 'open']} “${event.ticket_title}”`;
    case 'tool_created':
      return 'added the tool';
    case 'tool_edited':
      return 'edited the details';
    case 'tool_retired':
      return 'retired the tool';
    case 'tool_missing':
      return 'reported it missing';
    case 'tool_found':
      return 'found it';
    case 'due_changed':
      return event.due_at
        ? `set the due time to ${formatDayAndTime(event.due_at, now)}`
        : 'removed the due time';
    case 'transfer_offered':
      return `offered it to ${event.recipient_name}`;
    case 'transfer_cancelled':
      return `cancelled the handover to ${event.recipient_name}`;
    case 'transfer_declined':
      return 'declined the handover';
    case 'transfer':
      return `took over from ${event.previous_holder_name}`;
  }
}
