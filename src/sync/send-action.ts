import type { Api } from '@/api/api';
import type { Tool } from '@/api/generated';
import { toolSchema } from '@/api/tool-schema';
import type { PendingAction, PendingPhoto } from '@/lib/pending-action';
import type { ActionQueue } from '@/sync/action-queue';

export class MissingPhotoError extends Error {
  constructor(
    clientId: string,
    /** The action's other photos, which Try again sends. */
    readonly remainingPhotos: PendingPhoto[],
    /** Written for the user. */
    readonly reason: string,
  ) {
    super(`A photo file of action ${clientId} does not exist`);
  }
}

const NO_RETURN_PHOTO_REASON =
  'The return photo is no longer on this phone. Check the tool in again with a new photo.';
const MISSING_PHOTO_REASON =
  'A photo is no longer on this phone. Try again to send this without it.';

function getPhotoKeys(action: PendingAction, purpose: PendingPhoto['purpose']): string[] {
  return action.photos.filter((photo) => photo.purpose === purpose).flatMap(({ key }) => key ?? []);
}

/** Uploading a missing file fails like a network error, and would be retried for ever. */
async function requirePhotoFiles(queue: ActionQueue, action: PendingAction): Promise<void> {
  const photos: PendingPhoto[] = [];
  for (const photo of action.photos) {
    if (photo.key !== null || (await queue.photos.hasFile(photo))) photos.push(photo);
  }
  const needsReturnPhoto = action.kind === 'check_in' && action.payload.condition !== null;
  if (needsReturnPhoto && !photos.some((photo) => photo.purpose === 'return')) {
    throw new MissingPhotoError(action.client_id, photos, NO_RETURN_PHOTO_REASON);
  }
  if (photos.length < action.photos.length) {
    throw new MissingPhotoError(action.client_id, photos, MISSING_PHOTO_REASON);
  }
}

/** Uploads the photos that have no key yet, and stores each key so that a retry skips it. */
async function uploadPhotos(api: Api, queue: ActionQueue, action: PendingAction): Promise<void> {
  let photos = action.photos;
  for (const photo of action.photos.filter(({ key }) => key === null)) {
    const { key } = await api.uploadPhoto(queue.photos.getPhotoUri(photo), photo.client_id);
    photos = photos.map((other) => (other === photo ? { ...photo, key } : other));
    await queue.recordProgress(action.client_id, { photos });
  }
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
        // Without a `checkout_id`, an id that matches no loan keeps it from ending a later one.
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
  await requirePhotoFiles(queue, action);
  await uploadPhotos(api, queue, action);
  const uploadedAction = queue.findAction(action.client_id);
  if (!uploadedAction)
    throw new Error(`Action ${action.client_id} was discarded during its upload`);
  return toolSchema.parse(await postAction(api, uploadedAction));
}
