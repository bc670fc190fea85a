import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/key-value-storage';
import type { TokenStore } from '@/device/token-store';

const TOKEN_KEY = 'token';

// AsyncStorage's browser build uses localStorage, whose 5 MB cannot hold a large tool cache.
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
