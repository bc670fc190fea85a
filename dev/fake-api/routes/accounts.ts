import type * as Schema from '@/api/generated';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { suggestDisplayName } from '@/lib/text';

import type { FakeDatabase } from '../database';
import { Refusal } from '../refusal';
import { defineRoute } from '../route';

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

function addUnnamedUser(database: FakeDatabase, email: string, role: Schema.Role) {
  const suggestedName = suggestDisplayName(email);
  return database.addUser({ email, role, display_name: suggestedName, needs_display_name: true });
}

/** Returns null if `email` may create the organisation. */
function admitUser(database: FakeDatabase, email: string): Schema.CurrentUser | null {
  if (!database.organisation) return null;
  const user = database.findUserByEmail(email);
  if (user?.active) return user;
  if (user) throw new Refusal(403, 'user_deactivated', 'Your account is deactivated');

  const invite = database.listPendingInvites().find((pending) => pending.email === email);
  if (!invite) throw new Refusal(403, 'invite_required', 'Ask your administrator for an invite');
  invite.accepted_at = new Date().toISOString();
  return addUnnamedUser(database, email, invite.role);
}

function renameUser(database: FakeDatabase, user: Schema.CurrentUser, name: string): void {
  user.display_name = name;
  user.needs_display_name = false;
  for (const tool of database.listHeldTools(user.id)) {
    database.saveTool({ ...tool, holder_name: name });
  }
}

export const accountRoutes = [
  defineRoute<Schema.RequestCodeData, Schema.RequestCodeResponse>(
    'POST /auth/request-code',
    ({ database, body }) => {
      const code = Math.random().toFixed(SIGN_IN_CODE_LENGTH).slice(-SIGN_IN_CODE_LENGTH);
      database.codesByEmail.set(normaliseEmail(body.email), code);
      return { expires_in_seconds: 600 };
    },
    202,
  ),

  defineRoute<Schema.VerifyCodeData, Schema.VerifyCodeResponse>(
    'POST /auth/verify',
    ({ database, body }) => {
      const email = normaliseEmail(body.email);
      if (database.codesByEmail.get(email) !== body.code) {
        throw new Refusal(400, 'invalid_code', 'That code is wrong or has expired');
      }
      database.codesByEmail.delete(email);
      const user = admitUser(database, email);
      return { token: database.addToken(email), user, organisation: database.organisation };
    },
  ),

  defineRoute<Schema.LogOutData, void>(
    'POST /auth/logout',
    ({ database, token }) => void database.emailsByToken.delete(token),
    204,
  ),

  defineRoute<Schema.CreateOrganisationData, Schema.Account>(
    'POST /orgs',
    ({ database, body, requireEmail }) => {
      if (database.organisation) {
        throw new Refusal(403, 'invite_required', 'Ask your administrator for an invite');
      }
      const organisation = database.addOrganisation({
        name: body.name,
        time_zone: body.time_zone ?? 'UTC',
      });
      const user = addUnnamedUser(database, requireEmail(), 'admin');
      if (body.display_name) renameUser(database, user, body.display_name);
      return { user, organisation };
    },
    201,
  ),

  defineRoute<Schema.GetAccountData, Schema.OptionalAccount>(
    'GET /me',
    ({ database, requireEmail, requireUser }) =>
      database.findUserByEmail(requireEmail())
        ? { user: requireUser(), organisation: database.organisation }
        : { user: null, organisation: null },
  ),

  defineRoute<Schema.UpdateProfileData, Schema.Account>(
    'PATCH /me',
    ({ database, body, requireUser }) => {
      const user = requireUser();
      if (body.display_name) renameUser(database, user, body.display_name);
      user.mail_enabled = body.mail_enabled ?? user.mail_enabled;
      user.reminders_enabled = body.reminders_enabled ?? user.reminders_enabled;
      return { user, organisation: database.getOrganisation() };
    },
  ),
];
