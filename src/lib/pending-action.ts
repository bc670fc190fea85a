import { z } from 'zod';

const noteSchema = z.string().optional();
const userSchema = z.object({ id: z.string(), display_name: z.string() });

const ticketFieldsSchema = z.object({
  title: z.string(),
  description: z.string(),
  severity: z.enum(['low', 'medium', 'high']),
});

export const actionDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('check_out'),
    payload: z.object({
      condition: z.enum(['good', 'issue']),
      note: noteSchema,
      /** Set when an admin checks the tool out to someone else. */
      holder: userSchema.optional(),
    }),
  }),
  z.object({
    kind: z.literal('check_in'),
    payload: z.object({
      /** Null only for a forced check-in without a photo. */
      condition: z.enum(['good', 'issue', 'not_working']).nullable(),
      note: noteSchema,
      ticket: ticketFieldsSchema.optional(),
      force: z.boolean().optional(),
      is_back: z.boolean().optional(),
    }),
  }),
  z.object({ kind: z.literal('report_problem'), payload: ticketFieldsSchema }),
  z.object({ kind: z.literal('report_missing'), payload: z.object({ note: z.string() }) }),
  z.object({ kind: z.literal('mark_found'), payload: z.object({ note: noteSchema }) }),
]);

const pendingPhotoSchema = z.object({
  /** Makes the upload idempotent. */
  client_id: z.string(),
  purpose: z.enum(['return', 'ticket']),
  file_name: z.string(),
  /** The media key, once uploaded. */
  key: z.string().nullable(),
});

/** The stored format. Queued actions outlive app updates, so a change must still read old ones. */
export const pendingActionSchema = actionDetailsSchema.and(
  z.object({
    client_id: z.string(),
    /** Orders the queue; `occurred_at` cannot, because the clock may be set back. */
    sequence: z.number(),
    occurred_at: z.string(),
    user: userSchema.extend({ role: z.enum(['admin', 'employee']) }),
    /** The tool as the user saw it. `checkout_id` names the loan that the action is about. */
    tool: z.object({
      id: z.string(),
      name: z.string(),
      asset_tag: z.string(),
      category: z.string().nullable(),
      checkout_id: z.string().nullable(),
      holder_id: z.string().nullable(),
      holder_name: z.string().nullable(),
    }),
    photos: z.array(pendingPhotoSchema),
    is_failed: z.boolean(),
    attempts: z.number(),
    /** The number of `attempts` that got a reply, such as a 503. */
    reply_count: z.number(),
    /** Written for the user. */
    last_error: z.string().nullable(),
  }),
);

export type ActionDetails = z.infer<typeof actionDetailsSchema>;
export type PendingAction = z.infer<typeof pendingActionSchema>;
export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

/** Returns the fields of the ticket that `action` opens, if it opens one. */
export function getTicketFields(action: ActionDetails): TicketFields | undefined {
  if (action.kind === 'report_problem') return action.payload;
  return action.kind === 'check_in' ? action.payload.ticket : undefined;
}

/** Returns the queued check-out whose loan `action` is about. If that fails, so does `action`. */
export function findParentCheckOut(
  action: PendingAction,
  queue: readonly PendingAction[],
): PendingAction | undefined {
  if (action.kind !== 'check_in' && action.kind !== 'report_missing') return undefined;
  return queue.find((other) => other.client_id === action.tool.checkout_id);
}

/** The failure of a parent check-out is derived, not stored, so a crash cannot separate the two. */
export function isActionFailed(action: PendingAction, queue: readonly PendingAction[]): boolean {
  return action.is_failed || findParentCheckOut(action, queue)?.is_failed === true;
}
