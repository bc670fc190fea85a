import type { Api } from '@/api/api';
import type { Tool } from '@/api/generated';
import { toolSchema } from '@/api/tool-schema';
import type { PendingAction, PendingPhoto } from '@/lib/pending-action';

import type { ActionQueue } from './action-queue';

/** Every return photo of a check-in has vanished from the phone, so the server would refuse it. */
export class MissingPhotoError extends Error {
  constructor(clientId: string) {
    super(`No return photo file of action ${clientId} exists`);
  }
}

function hasReturnPhoto(photos: readonly PendingPhoto[]): boolean {
  return photos.some((photo) => photo.purpose === 'return');
}

function getPhotoKeys(action: PendingAction, purpose: PendingPhoto['purpose']): string[] {
  return action.photos.flatMap((photo) => (photo.purpose === purpose && photo.key) || []);
}

/** Uploads the photos that have no key yet, and stores each key so that a retry skips it. */
async function uploadPhotos(
  api: Api,
  queue: ActionQueue,
  action: PendingAction,
): Promise<PendingPhoto[]> {
  let photos = action.photos;
  for (const photo of action.photos) {
    // Uploading a missing file fails like a network error, and would be retried for ever.
    if (photo.key !== null || !(await queue.photos.hasFile(photo))) continue;
    const { key } = await api.uploadPhoto(queue.photos.getPhotoUri(photo), photo.client_id);
    photos = photos.map((other) => (other === photo ? { ...photo, key } : other));
    await queue.recordProgress(action.client_id, { photos });
  }
  const uploadedPhotos = photos.filter((photo) => photo.key !== null);
  if (hasReturnPhoto(photos) && !hasReturnPhoto(uploadedPhotos)) {
    throw new MissingPhotoError(action.client_id);
  }
  return photos;
}

/** Builds the same request at each attempt: the server refuses a changed one with the same id. */
async function postAction(api: Api, action: PendingAction): Promise<Tool> {
  const { id: toolId, checkout_id } = action.tool;
  const base = { client_id: action.client_id, occurred_at: action.occurred_at };
  const ticketPhotos = { photo_keys: getPhotoKeys(action, 'ticket') };

  switch (action.kind) {
    case 'check_out': {
      const { holder, ...fields } = action.payload;
      return api.checkOutTool(toolId, { ...base, ...fields, holder_id: holder?.id });
    }
    case 'check_in': {
      const { ticket, ...fields } = action.payload;
      return api.checkInTool(toolId, {
        ...base,
        ...fields,
        // With no loan to name, an id that matches none keeps it from ending a later loan.
        checkout_id: checkout_id ?? action.client_id,
        photo_keys: getPhotoKeys(action, 'return'),
        ticket: ticket && { ...ticket, ...ticketPhotos },
      });
    }
    case 'report_problem': {
      const body = { ...base, ...action.payload, ...ticketPhotos, tool_id: toolId };
      return (await api.createTicket(body)).tool;
    }
    case 'report_missing':
      return api.reportToolMissing(toolId, { ...base, ...action.payload, checkout_id });
    case 'mark_found':
      return api.markToolFound(toolId, { ...base, ...action.payload });
  }
}

/** Makes one attempt. Only a reply that holds the tool counts as an acknowledgement. */
export async function sendAction(
  api: Api,
  queue: ActionQueue,
  action: PendingAction,
): Promise<Tool> {
  const photos = await uploadPhotos(api, queue, action);
  return toolSchema.parse(await postAction(api, { ...action, photos }));
}
