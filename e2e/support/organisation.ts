import type { Account, Role } from '@/api/generated';

import { Member, requestToken, signInMember } from './member';
import { createEmail, sendRequest } from './server';

export interface Organisation {
  admin: Member;
  /** Invites a user, signs them in and saves their name. */
  addMember(displayName: string, role?: Role): Promise<Member>;
}

/** Creates an organisation whose only user is its admin, Dana Reyes. */
export async function createOrganisation(name: string): Promise<Organisation> {
  const { token } = await requestToken(createEmail('dana'));
  const body = { name, display_name: 'Dana Reyes', time_zone: 'America/Chicago' };
  const account = await sendRequest<Account>('POST', '/orgs', { token, body });
  const admin = new Member(token, account.user);

  async function addMember(displayName: string, role: Role = 'employee'): Promise<Member> {
    const email = createEmail(displayName);
    await admin.post('/invites', { email, role });
    const invitee = await signInMember(email);
    const { user } = await invitee.patch<Account>('/me', { display_name: displayName });
    return new Member(invitee.token, user);
  }

  return { admin, addMember };
}
