import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { findParentCheckOut, isActionFailed, type PendingPhoto } from '@/lib/pending-action';
import { type ActionQueue, NOT_ATTEMPTED } from '@/sync/action-queue';
import { findLinkedActions } from '@/sync/queue-items';

// Each function here keeps the action's `client_id`. The server stores nothing for a refusal, so
// the id is free; and if a delayed attempt was committed, the id prevents a duplicate.

/** Returns a failed action, and those linked to it, to their positions in the queue. */
export async function retryAction(queue: ActionQueue, clientId: string): Promise<void> {
  const action = queue.findAction(clientId);
  if (!action) return;
  const linkedActions = findLinkedActions(action, queue.getActions());
  for (const failedAction of linkedActions.filter((linked) => linked.is_failed)) {
    const photos = failedAction.photos.map((photo) => queue.photos.renewPhoto(photo));
    await queue.saveAction({ ...failedAction, ...NOT_ATTEMPTED, photos });
  }
}

/** Deletes an action, those linked to it, and their photos. */
export async function discardAction(queue: ActionQueue, clientId: string): Promise<void> {
  const action = queue.findAction(clientId);
  if (!action) return;
  // Newest first: a check-in that outlived its check-out would be sent.
  for (const linkedAction of findLinkedActions(action, queue.getActions()).reverse()) {
    await queue.removeAction(linkedAction);
  }
}

/** Replaces a failed check-in with a report of the ticket that it carries. */
export async function convertToProblemReport(queue: ActionQueue, clientId: string): Promise<void> {
  const action = queue.findAction(clientId);
  if (action?.kind !== 'check_in' || !isActionFailed(action, queue.getActions())) return;
  const { ticket, condition } = action.payload;
  if (!ticket) return;

  const photos = [
    ...action.photos.filter((photo) => photo.purpose === 'ticket'),
    ...action.photos.filter((photo) => photo.purpose === 'return'),
  ];
  await queue.saveAction({
    ...action,
    ...NOT_ATTEMPTED,
    kind: 'report_problem',
    // High takes the tool out of service, as the check-in would have.
    payload: { ...ticket, severity: condition === 'not_working' ? 'high' : ticket.severity },
    photos: photos
      .slice(0, MAX_PHOTO_COUNT)
      .map((photo): PendingPhoto => ({ ...queue.photos.renewPhoto(photo), purpose: 'ticket' })),
  });

  // Without its check-in, a retried check-out would start a loan of a tool that was returned.
  const checkOut = findParentCheckOut(action, queue.getActions());
  if (checkOut) await discardAction(queue, checkOut.client_id);
}
