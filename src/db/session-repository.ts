import { z } from 'zod';

import type { Account } from '@/api/generated';
import { ACCOUNT_KEY, CACHE_PREFIX } from '@/db/storage-keys';
import type { Services } from '@/device/services';
import { parseJson } from '@/lib/json';

export type StoredSession = Account & { token: string };

type SessionServices = Pick<Services, 'storage' | 'tokenStore'>;

const accountSchema: z.ZodType<Account> = z.object({
  user: z.object({
    id: z.string(),
    display_name: z.string(),
    email: z.string(),
    role: z.enum(['admin', 'employee']),
    active: z.boolean(),
    created_at: z.string(),
    needs_display_name: z.boolean(),
    mail_enabled: z.boolean(),
    reminders_enabled: z.boolean(),
  }),
  organisation: z.object({
    id: z.string(),
    name: z.string(),
    time_zone: z.string(),
    created_at: z.string(),
  }),
});

/** Ignores a token without an account, which is what a reinstall on iOS leaves behind. */
export async function loadSession({
  storage,
  tokenStore,
}: SessionServices): Promise<StoredSession | null> {
  const [text, token] = await Promise.all([storage.getItem(ACCOUNT_KEY), tokenStore.getToken()]);
  const account = parseJson(text, accountSchema);
  return account && token ? { ...account, token } : null;
}

/** Stores a new sign-in. Clearing first means that no crash pairs two users' token and account. */
export async function saveSession(
  services: SessionServices,
  { token, ...account }: StoredSession,
): Promise<void> {
  await clearSession(services);
  await services.tokenStore.setToken(token);
  await saveAccount(services, account);
}

export function saveAccount({ storage }: SessionServices, account: Account): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** Deletes the token, the account and every cache. Queued actions stay. */
export async function clearSession({ storage, tokenStore }: SessionServices): Promise<void> {
  await Promise.all([tokenStore.clearToken(), storage.removeItem(ACCOUNT_KEY)]);
  const keys = await storage.getAllKeys();
  const cacheKeys = keys.filter((key) => key.startsWith(CACHE_PREFIX));
  if (cacheKeys.length > 0) await storage.multiRemove(cacheKeys);
}
