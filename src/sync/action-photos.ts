import type { PendingAction, PendingPhoto } from '@/lib/pending-action';
import type { SyncServices } from '@/sync/sync-store';

/** The photo files of one user's queued actions. */
export class ActionPhotos {
  constructor(
    private readonly services: SyncServices,
    private readonly userId: string,
  ) {}

  /** Copies photos out of the cache directory, which the system may purge. */
  savePhotos(uris: readonly string[], purpose: PendingPhoto['purpose']): Promise<PendingPhoto[]> {
    const { photoStore, createUuid } = this.services;
    return Promise.all(
      uris.map(async (uri) => ({
        client_id: createUuid(),
        purpose,
        file_name: await photoStore.savePhoto(this.userId, uri),
        key: null,
      })),
    );
  }

  /** Forces a new upload of `photo`: the server deletes uploads that stay unattached. */
  renewPhoto(photo: PendingPhoto): PendingPhoto {
    return { ...photo, client_id: this.services.createUuid(), key: null };
  }

  readonly getPhotoUri = (photo: PendingPhoto): string =>
    this.services.photoStore.getPhotoUri(this.userId, photo.file_name);

  hasFile(photo: PendingPhoto): Promise<boolean> {
    return this.services.photoStore.hasPhoto(this.userId, photo.file_name);
  }

  /** Never rejects: a file that is left behind is an orphan at the next start. */
  async deleteFiles(fileNames: readonly string[]): Promise<void> {
    const { photoStore } = this.services;
    await Promise.allSettled(fileNames.map((name) => photoStore.deletePhoto(this.userId, name)));
  }

  /** Deletes the files that none of `actions` names. Call it before any new action is added. */
  async deleteOrphans(actions: readonly PendingAction[]): Promise<void> {
    const usedNames = new Set(actions.flatMap(getFileNames));
    const names = await this.services.photoStore.listPhotos(this.userId);
    await this.deleteFiles(names.filter((name) => !usedNames.has(name)));
  }
}

export function getFileNames(action: PendingAction): string[] {
  return action.photos.map((photo) => photo.file_name);
}
