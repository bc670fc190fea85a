import type { Account } from '@/api/generated';
import { useSessionSelector } from '@/context/data-provider';

/** The signed-in user and their organisation. Available offline, and follows the server. */
export function useSession(): Account & { isAdmin: boolean } {
  const { user, organisation } = useSessionSelector((session) => session.account);
  return { user, organisation, isAdmin: user.role === 'admin' };
}
