import type * as Schema from '@/api/generated';

import type { FakeDatabase } from '../database';
import { applyFieldAction } from '../field-actions';
import { createFieldRefusal, Refusal } from '../refusal';
import { defineRoute, type RouteContext } from '../route';

interface FieldActionRequest {
  url: string;
  body: { client_id: string; occurred_at?: string | null; checkout_id?: string | null };
}

export function getActionFields({
  body,
  requireUser,
  correctTime,
}: RouteContext<FieldActionRequest>) {
  return {
    user: requireUser(),
    clientId: body.client_id,
    occurredAt: correctTime(body.occurred_at),
    checkoutId: body.checkout_id,
  };
}

export function requirePhotoKeys(database: FakeDatabase, keys: string[] = []): string[] {
  if (keys.every((key) => database.photoKeys.has(key))) return keys;
  throw new Refusal(400, 'photo_unavailable', 'A photo is no longer on the server');
}

function checkOutToColleague(database: FakeDatabase, toolId: string, userId: string): void {
  const colleague = database.users.find((user) => user.active && user.id !== userId);
  applyFieldAction(database, {
    kind: 'check_out',
    payload: { condition: 'good' },
    toolId,
    user: colleague ?? database.addUser({ display_name: 'Sam Okafor' }),
  });
}

function validateCheckIn({
  photo_keys,
  force,
  note,
  condition,
  ticket,
}: Schema.CheckInRequest): void {
  if (!photo_keys?.length && !(force && note)) {
    throw createFieldRefusal('photo_keys', 'Add a return photo');
  }
  if (condition && condition !== 'good' && !ticket) {
    throw createFieldRefusal('ticket', 'Describe the problem');
  }
}

export function getTicketPayload({ title, description = '', severity }: Schema.ProblemReport) {
  return { title, description, severity };
}

export const custodyRoutes = [
  defineRoute<Schema.UploadPhotoData, Schema.UploadPhotoResponse>(
    'POST /media',
    ({ database, requireUser }) => {
      requireUser();
      const key = `photo-${database.createId()}`;
      database.photoKeys.add(key);
      return { key };
    },
    201,
  ),

  defineRoute<Schema.CheckOutToolData, Schema.Tool>(
    'POST /tools/{tool_id}/check-out',
    (context) => {
      const { database, switches, body, path } = context;
      const fields = getActionFields(context);
      if (body.condition === 'not_working') {
        throw createFieldRefusal('condition', "A tool that is not working can't be taken");
      }
      const holder = database.getUser(body.holder_id ?? fields.user.id);
      if (holder !== fields.user) context.requireAdmin();
      if (switches.hasConflict) checkOutToColleague(database, path.tool_id, fields.user.id);
      return applyFieldAction(database, {
        ...fields,
        kind: 'check_out',
        toolId: path.tool_id,
        payload: { condition: body.condition, note: body.note ?? '', holder },
      });
    },
  ),

  defineRoute<Schema.CheckInToolData, Schema.Tool>('POST /tools/{tool_id}/check-in', (context) => {
    const { database, body, path } = context;
    const { condition = null, note, force, is_back, ticket } = body;
    if (force) context.requireAdmin();
    validateCheckIn(body);
    return applyFieldAction(database, {
      ...getActionFields(context),
      kind: 'check_in',
      toolId: path.tool_id,
      payload: {
        condition,
        note: note ?? '',
        force,
        is_back,
        ticket: ticket ? getTicketPayload(ticket) : undefined,
      },
      returnPhotoKeys: requirePhotoKeys(database, body.photo_keys),
      ticketPhotoKeys: requirePhotoKeys(database, ticket?.photo_keys),
    });
  }),

  defineRoute<Schema.ReportToolMissingData, Schema.Tool>(
    'POST /tools/{tool_id}/report-missing',
    (context) =>
      applyFieldAction(context.database, {
        ...getActionFields(context),
        kind: 'report_missing',
        toolId: context.path.tool_id,
        payload: { note: context.body.note },
      }),
  ),

  defineRoute<Schema.MarkToolFoundData, Schema.Tool>(
    'POST /tools/{tool_id}/mark-found',
    (context) =>
      applyFieldAction(context.database, {
        ...getActionFields(context),
        kind: 'mark_found',
        toolId: context.path.tool_id,
        payload: { note: context.body.note ?? '' },
      }),
  ),
];
