import type { CurrentUser, Tool } from '@/api/generated';
import { ActionRepository } from '@/db/action-repository';
import type { ActionDetails, PendingAction } from '@/lib/pending-action';
import { ActionPhotos } from '@/sync/action-photos';
import { NOT_ATTEMPTED } from '@/sync/action-queue';

import type { TestApp } from './render-app';

type QueuedActionFields = ActionDetails & { user: CurrentUser; tool: Tool };

/** Stores an action as an earlier run of the app would have. Only a check-in gets photos. */
export async function storeQueuedAction(
  { services }: TestApp,
  fields: QueuedActionFields,
  photoCount = 1,
): Promise<PendingAction> {
  const repository = new ActionRepository(services.storage, fields.user.id);
  const photoUris =
    fields.kind === 'check_in' ? Array(photoCount).fill('file:///cache/return.jpg') : [];
  const action: PendingAction = {
    ...fields,
    ...NOT_ATTEMPTED,
    client_id: services.createUuid(),
    sequence: (await repository.loadActions()).actions.length + 1,
    occurred_at: new Date().toISOString(),
    photos: await new ActionPhotos(services, fields.user.id).savePhotos(photoUris, 'return'),
  };
  await repository.saveAction(action);
  return action;
}
