import type { Invite, User } from '@/api/generated';
import { createTextMatcher, foldText } from '@/lib/search-text';
import { formatNumber, joinDetails } from '@/lib/text';

/** A row of the Users screen. */
export type Person =
  (User & { status: 'active' | 'deactivated' }) | (Invite & { status: 'invited' });

function createPerson(user: User): Person {
  return { ...user, status: user.active ? 'active' : 'deactivated' };
}

/** Active users, then invited addresses, then deactivated users, each in the order given. */
export function listPeople(users: readonly User[], invites: readonly Invite[]): Person[] {
  return [
    ...users.filter((user) => user.active).map(createPerson),
    ...invites.map((invite): Person => ({ ...invite, status: 'invited' })),
    ...users.filter((user) => !user.active).map(createPerson),
  ];
}

export function searchPeople<Item extends { email: string; display_name?: string }>(
  people: readonly Item[],
  query: string,
): Item[] {
  const matchesQuery = createTextMatcher(query);
  return people.filter(({ display_name: name = '', email }) =>
    matchesQuery(foldText(`${name}\n${email}`)),
  );
}

/** "23 active · 2 invited". */
export function formatHeadcount(users: readonly User[], invites: readonly Invite[] = []): string {
  return joinDetails(
    `${formatNumber(users.filter((user) => user.active).length)} active`,
    invites.length > 0 && `${formatNumber(invites.length)} invited`,
  );
}
