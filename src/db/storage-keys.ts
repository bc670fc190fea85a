/** Raising this abandons all stored data, so it needs a migration of the queued actions. */
const FORMAT_VERSION = 1;

const KEY_PREFIX = `v${FORMAT_VERSION}`;

export const ACCOUNT_KEY = `${KEY_PREFIX}/account`;

/** Set once this installation has asked for the notification permission. */
export const REMINDER_PROMPT_KEY = `${KEY_PREFIX}/reminder-prompt`;

/** Everything under this prefix can be fetched again, and is deleted on sign-out. */
export const CACHE_PREFIX = `${KEY_PREFIX}/cache/`;

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}/${name}`;
}

/** Everything under this prefix exists nowhere else, and is kept on sign-out. */
export function getQueuePrefix(userId: string): string {
  return `${KEY_PREFIX}/queue/${userId}/`;
}

/** A preference is kept on sign-out. */
export function getPreferenceKey(userId: string, name: string): string {
  return `${KEY_PREFIX}/preferences/${userId}/${name}`;
}
