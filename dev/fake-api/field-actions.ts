import type { CurrentUser, Tool } from '@/api/generated';
import type { ActionDetails, PendingAction, PendingPhoto } from '@/lib/pending-action';
import { createPendingEvents, createPendingTickets, type PendingFields } from '@/lib/pending-rows';
import { predictRefusal, predictTool } from '@/lib/tool-prediction';
import { NOT_ATTEMPTED } from '@/sync/action-queue';

import type { FakeDatabase } from './database';
import { Refusal } from './refusal';

export type FieldAction = ActionDetails & {
  toolId: string;
  user: CurrentUser;
  clientId?: string;
  occurredAt?: string;
  checkoutId?: string | null;
  returnPhotoKeys?: string[];
  ticketPhotoKeys?: string[];
};

function createPhotos(keys: string[] = [], purpose: PendingPhoto['purpose']): PendingPhoto[] {
  return keys.map((key) => ({ client_id: key, purpose, file_name: key, key }));
}

function getPhotoKey(photo: PendingPhoto): string {
  return photo.file_name;
}

function convertToServerRow<Row extends PendingFields>(pendingRow: Row) {
  const { is_pending, local_photo_uris = [], ...row } = pendingRow;
  return { ...row, photo_keys: local_photo_uris };
}

function checkRules(database: FakeDatabase, tool: Tool, action: PendingAction): void {
  const code = predictRefusal(tool, action);
  const messages = {
    already_checked_out: `Already checked out by ${tool.holder_name}`,
    tool_unavailable: tool.status === 'retired' ? 'This tool is retired' : 'This tool needs repair',
    not_holder: 'This tool is not checked out to you',
    stale_action: 'This tool has changed hands since',
  };
  if (code) throw new Refusal(409, code, messages[code], { holder_name: tool.holder_name });
  if (action.kind !== 'check_out') return;

  const hasLaterLoan = database.events.some(
    (event) =>
      event.tool_id === tool.id &&
      event.user_id !== action.user.id &&
      (event.type === 'check_out' || event.type === 'check_in') &&
      event.occurred_at > action.occurred_at,
  );
  if (hasLaterLoan) {
    throw new Refusal(409, 'stale_action', 'Someone else has had this tool since you scanned it');
  }
}

/**
 * Applies a check-out, check-in or report with the app's own prediction functions, and returns the
 * tool. Tests call it to act as another phone.
 */
export function applyFieldAction(database: FakeDatabase, input: FieldAction): Tool {
  const tool = database.getTool(input.toolId);
  const action: PendingAction = {
    ...input,
    ...NOT_ATTEMPTED,
    client_id: input.clientId ?? database.createId(),
    sequence: 0,
    occurred_at: input.occurredAt ?? new Date().toISOString(),
    tool: { ...tool, checkout_id: input.checkoutId ?? null },
    photos: [
      ...createPhotos(input.returnPhotoKeys, 'return'),
      ...createPhotos(input.ticketPhotoKeys, 'ticket'),
    ],
  };
  checkRules(database, tool, action);
  if (action.kind === 'mark_found' && tool.missing_since === null) return tool;

  const savedTool = database.saveTool(predictTool(tool, action));
  const ticketId = database.createId();
  for (const ticket of createPendingTickets([action], getPhotoKey)) {
    database.tickets.push({ ...convertToServerRow(ticket), id: ticketId });
  }
  for (const [index, event] of createPendingEvents([action], getPhotoKey).reverse().entries()) {
    database.events.push({
      ...convertToServerRow(event),
      id: database.createId(),
      client_id: index === 0 ? action.client_id : database.createId(),
      ticket_id: event.type === 'ticket_opened' ? ticketId : null,
      due_at: event.type === 'check_out' ? savedTool.due_at : null,
      synced_at: new Date().toISOString(),
    });
  }
  return savedTool;
}
