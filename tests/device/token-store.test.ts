import { setItemAsync } from 'expo-secure-store';

import { tokenStore } from '@/device/token-store';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('returns the stored token', async () => {
  await tokenStore.setToken('secret');

  expect(await tokenStore.getToken()).toBe('secret');
});

it('returns null once the token is cleared', async () => {
  await tokenStore.setToken('secret');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('keeps the token off other phones', async () => {
  await tokenStore.setToken('secret');

  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: 'this-device-only',
  });
});
