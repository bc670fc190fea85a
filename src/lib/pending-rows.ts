import type { Event, EventType, ListEventsData, Ticket } from '@/api/generated';
import { getTicketFields, type PendingAction, type PendingPhoto } from '@/lib/pending-action';

/** The fields that only a row derived from a queued action has. */
export interface PendingFields {
  /** The server does not know this row's `id` yet. */
  is_pending?: true;
  /** Replaces `photo_keys` until the photos are uploaded. */
  local_photo_uris?: string[];
}

export type EventRow = Event & PendingFields;
export type TicketRow = Ticket & PendingFields;
export type EventFilter = Omit<NonNullable<ListEventsData['query']>, 'cursor' | 'limit'>;

type PhotoUriResolver = (photo: PendingPhoto) => string;

const EVENT_TYPES: Record<PendingAction['kind'], EventType> = {
  check_out: 'check_out',
  check_in: 'check_in',
  report_problem: 'ticket_opened',
  report_missing: 'tool_missing',
  mark_found: 'tool_found',
};

export const EVENT_DEFAULTS = {
  previous_holder_id: null,
  previous_holder_name: null,
  recipient_id: null,
  recipient_name: null,
  forced: false,
  condition: null,
  note: null,
  photo_keys: [],
  due_at: null,
  ticket_id: null,
  ticket_reporter_id: null,
  ticket_title: null,
  ticket_severity: null,
  ticket_status: null,
} satisfies Partial<Event>;

function selectPhotos(action: PendingAction, purpose: PendingPhoto['purpose']): PendingPhoto[] {
  return action.photos.filter((photo) => photo.purpose === purpose);
}

function createBaseEvent({ client_id, kind, tool, user, occurred_at }: PendingAction): EventRow {
  return {
    ...EVENT_DEFAULTS,
    is_pending: true,
    id: client_id,
    client_id,
    type: EVENT_TYPES[kind],
    tool_id: tool.id,
    tool_name: tool.name,
    tool_asset_tag: tool.asset_tag,
    user_id: user.id,
    user_name: user.display_name,
    holder_id: tool.holder_id,
    holder_name: tool.holder_name,
    occurred_at,
    synced_at: occurred_at,
  };
}

function createToolEvents(action: PendingAction, getPhotoUri: PhotoUriResolver): EventRow[] {
  if (action.kind === 'report_problem') return [];
  const event = { ...createBaseEvent(action), note: action.payload.note || null };
  if (action.kind === 'check_out') {
    const { condition, holder = action.user } = action.payload;
    return [{ ...event, condition, holder_id: holder.id, holder_name: holder.display_name }];
  }
  if (action.kind === 'check_in') {
    const { condition, force = false } = action.payload;
    const photoUris = selectPhotos(action, 'return').map(getPhotoUri);
    return [{ ...event, condition, forced: force, local_photo_uris: photoUris }];
  }
  return [event];
}

function createTicketEvents(action: PendingAction, getPhotoUri: PhotoUriResolver): EventRow[] {
  return createPendingTickets([action], getPhotoUri).map((ticket) => ({
    ...createBaseEvent(action),
    id: `${action.client_id}/ticket`,
    type: 'ticket_opened',
    note: ticket.description || null,
    ticket_reporter_id: ticket.reporter_id,
    ticket_title: ticket.title,
    ticket_severity: ticket.severity,
    ticket_status: ticket.status,
    local_photo_uris: ticket.local_photo_uris,
  }));
}

/** Returns the events that `actions` will append, newest first. */
export function createPendingEvents(
  actions: readonly PendingAction[],
  getPhotoUri: PhotoUriResolver,
): EventRow[] {
  const events = actions.flatMap((action) => [
    ...createToolEvents(action, getPhotoUri),
    ...createTicketEvents(action, getPhotoUri),
  ]);
  return events.reverse();
}

/** Returns the tickets that `actions` will open, newest first. */
export function createPendingTickets(
  actions: readonly PendingAction[],
  getPhotoUri: PhotoUriResolver,
): TicketRow[] {
  const tickets = actions.flatMap((action): TicketRow | [] => {
    const fields = getTicketFields(action);
    if (!fields) return [];
    return {
      ...fields,
      is_pending: true,
      id: action.client_id,
      client_id: action.client_id,
      tool_id: action.tool.id,
      tool_name: action.tool.name,
      tool_asset_tag: action.tool.asset_tag,
      tool_category: action.tool.category,
      reporter_id: action.user.id,
      reporter_name: action.user.display_name,
      assignee_id: null,
      assignee_name: null,
      status: 'open',
      photo_keys: [],
      local_photo_uris: selectPhotos(action, 'ticket').map(getPhotoUri),
      resolution: null,
      created_at: action.occurred_at,
      updated_at: action.occurred_at,
    };
  });
  return tickets.reverse();
}

/** Applies the filter of `GET /events` to one event. */
export function matchesEventFilter(event: Event, { tool, user, from, to }: EventFilter): boolean {
  const time = Date.parse(event.occurred_at);
  if (tool && event.tool_id !== tool) return false;
  if (user && ![event.user_id, event.holder_id, event.previous_holder_id].includes(user))
    return false;
  if (from && time < Date.parse(from)) return false;
  return !to || time < Date.parse(to);
}

/** Puts `pendingRows` first, except those that the server already has because a reply was lost. */
export function prependPendingRows<Row extends { client_id: string }>(
  pendingRows: readonly NoInfer<Row & PendingFields>[],
  serverRows: readonly Row[],
): (Row & PendingFields)[] {
  const syncedIds = new Set(serverRows.map((row) => row.client_id));
  return [...pendingRows.filter((row) => !syncedIds.has(row.client_id)), ...serverRows];
}
