import type { PhotoStore } from '@/device/photo-store';

import { readBlob } from './files';

function getKey(userId: string, name: string): string {
  return `photos/${userId}/${name}`;
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

// Data URLs in localStorage survive a reload, and `getPhotoUri` can read them synchronously.
export const photoStore: PhotoStore = {
  async savePhoto(userId, sourceUri) {
    const name = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(getKey(userId, name), await encodeDataUrl(await readBlob(sourceUri)));
    return name;
  },
  getPhotoUri: (userId, name) => localStorage.getItem(getKey(userId, name)) ?? '',
  hasPhoto: async (userId, name) => getKey(userId, name) in localStorage,
  async listPhotos(userId) {
    const prefix = getKey(userId, '');
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
    return keys.map((key) => key.slice(prefix.length));
  },
  deletePhoto: async (userId, name) => localStorage.removeItem(getKey(userId, name)),
};
