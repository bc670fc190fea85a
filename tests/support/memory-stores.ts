import type { KeyValueStorage } from '@/device/key-value-storage';
import type { PhotoStore } from '@/device/photo-store';
import type { TokenStore } from '@/device/token-store';

export function createMemoryStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** `paths` holds `userId/name` for each stored photo. */
export function createMemoryPhotoStore(): PhotoStore & { paths: Set<string> } {
  const paths = new Set<string>();
  let photoCount = 0;
  return {
    paths,
    async savePhoto(userId) {
      photoCount += 1;
      const name = `${photoCount}.jpg`;
      paths.add(`${userId}/${name}`);
      return name;
    },
    getPhotoUri: (userId, name) => `file:///documents/${userId}/${name}`,
    hasPhoto: async (userId, name) => paths.has(`${userId}/${name}`),
    listPhotos: async (userId) =>
      [...paths]
        .filter((path) => path.startsWith(`${userId}/`))
        .map((path) => path.replace(`${userId}/`, '')),
    deletePhoto: async (userId, name) => void paths.delete(`${userId}/${name}`),
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

/** Stands in for the network or foreground monitor; a test calls `emit`. */
export function createMonitor() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: boolean) => listeners.forEach((listener) => listener(value)),
  };
}
