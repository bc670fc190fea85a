import type * as Schema from '@/api/generated';
import { formatCount } from '@/lib/text';

import type { FakeDatabase } from '../database';
import { Refusal, requireRecord } from '../refusal';
import { createPage, defineRoute } from '../route';

import { normaliseEmail } from './accounts';

function listUsersByName({ users }: FakeDatabase): Schema.User[] {
  return [...users].sort((left, right) => left.display_name.localeCompare(right.display_name));
}

function checkUserGuards(database: FakeDatabase, changedUser: Schema.User): void {
  const tools = database.listHeldTools(changedUser.id);
  if (!changedUser.active && tools.length > 0) {
    const message = `User holds ${formatCount(tools.length, 'tool')}`;
    throw new Refusal(409, 'user_holds_tools', message, { tools });
  }
  const users = database.users.map((user) => (user.id === changedUser.id ? changedUser : user));
  if (!users.some((user) => user.active && user.role === 'admin')) {
    const message = 'You are the last administrator. Add another admin first.';
    throw new Refusal(409, 'last_admin', message);
  }
}

function stampInvite(
  database: FakeDatabase,
  inviteId: string,
  field: 'sent_at' | 'revoked_at',
): Schema.Invite {
  const match = database.listPendingInvites().find(({ id }) => id === inviteId);
  const invite = requireRecord(match, 'Invite');
  invite[field] = new Date().toISOString();
  return invite;
}

export const userRoutes = [
  defineRoute<Schema.ListColleaguesData, Schema.ColleaguePage>(
    'GET /colleagues',
    ({ database, query, requireUser }) => {
      requireUser();
      const users = listUsersByName(database).filter((user) => user.active);
      const colleagues = users.map(({ id, display_name }) => ({ id, display_name }));
      return createPage(colleagues, query);
    },
  ),

  defineRoute<Schema.ListUsersData, Schema.UserPage>(
    'GET /users',
    ({ database, query, requireAdmin }) => {
      requireAdmin();
      return createPage(listUsersByName(database), query);
    },
  ),

  defineRoute<Schema.GetUserData, Schema.User>(
    'GET /users/{user_id}',
    ({ database, path, requireAdmin }) => {
      requireAdmin();
      return database.getUser(path.user_id);
    },
  ),

  defineRoute<Schema.UpdateUserData, Schema.User>(
    'PATCH /users/{user_id}',
    ({ database, path, body, requireAdmin }) => {
      requireAdmin();
      const user = database.getUser(path.user_id);
      const changes = { role: body.role ?? user.role, active: body.active ?? user.active };
      checkUserGuards(database, { ...user, ...changes });
      return Object.assign(user, changes);
    },
  ),

  defineRoute<Schema.ListInvitesData, Schema.InvitePage>(
    'GET /invites',
    ({ database, query, requireAdmin }) => {
      requireAdmin();
      return createPage(database.listPendingInvites(), query);
    },
  ),

  defineRoute<Schema.CreateInviteData, Schema.Invite>(
    'POST /invites',
    ({ database, body, requireAdmin }) => {
      const admin = requireAdmin();
      const email = normaliseEmail(body.email);
      if (database.findUserByEmail(email)) {
        throw new Refusal(409, 'already_member', `${email} is already in your organisation`);
      }
      if (database.listPendingInvites().some((invite) => invite.email === email)) {
        throw new Refusal(409, 'already_invited', `${email} is already invited`);
      }
      return database.addInvite(admin, { email, role: body.role });
    },
    201,
  ),

  defineRoute<Schema.ResendInviteData, Schema.Invite>(
    'POST /invites/{invite_id}/resend',
    ({ database, path, requireAdmin }) => {
      requireAdmin();
      return stampInvite(database, path.invite_id, 'sent_at');
    },
  ),

  defineRoute<Schema.RevokeInviteData, Schema.Invite>(
    'POST /invites/{invite_id}/revoke',
    ({ database, path, requireAdmin }) => {
      requireAdmin();
      return stampInvite(database, path.invite_id, 'revoked_at');
    },
  ),
];
