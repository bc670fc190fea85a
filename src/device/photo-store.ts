import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * Keeps each user's unsent photos where the system never purges them.
 * Persist the name and not the URI: the iOS container path changes with each app update.
 */
export interface PhotoStore {
  /** Returns the new photo's name. `sourceUri` is copied, so a draft outlives a failed save. */
  savePhoto(userId: string, sourceUri: string): Promise<string>;
  getPhotoUri(userId: string, name: string): string;
  hasPhoto(userId: string, name: string): Promise<boolean>;
  listPhotos(userId: string): Promise<string[]>;
  /** Does nothing if the photo does not exist. */
  deletePhoto(userId: string, name: string): Promise<void>;
}

function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getFile(userId: string, name: string): File {
  return new File(getDirectory(userId), name);
}

export const photoStore: PhotoStore = {
  async savePhoto(userId, sourceUri) {
    const name = `${randomUUID()}.jpg`;
    getDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getFile(userId, name));
    return name;
  },

  getPhotoUri: (userId, name) => getFile(userId, name).uri,

  hasPhoto: async (userId, name) => getFile(userId, name).exists,

  async listPhotos(userId) {
    const directory = getDirectory(userId);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deletePhoto(userId, name) {
    const file = getFile(userId, name);
    if (file.exists) file.delete();
  },
};
