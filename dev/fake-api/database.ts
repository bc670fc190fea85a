import type {
  CurrentUser,
  Event,
  Invite,
  Organisation,
  Ticket,
  TicketComment,
  Tool,
} from '@/api/generated';
import type { StoredSession } from '@/db/session-repository';
import { EVENT_DEFAULTS } from '@/lib/pending-rows';

import { buildTool, formatUuid } from './records';
import { requireRecord } from './refusal';

/** The data of one organisation. Its methods check no rule, so tests can arrange any state. */
export class FakeDatabase {
  organisation: Organisation | null = null;
  revision = 0;
  readonly users: CurrentUser[] = [];
  readonly invites: Invite[] = [];
  /** In order of revision. */
  readonly tools = new Map<string, Tool>();
  /** Events, tickets and comments are oldest first. */
  readonly events: Event[] = [];
  readonly tickets: Ticket[] = [];
  readonly comments: TicketComment[] = [];
  readonly photoKeys = new Set<string>();
  readonly codesByEmail = new Map<string, string>();
  readonly emailsByToken = new Map<string, string>();

  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return formatUuid(this.idCount);
  }

  addOrganisation(fields: Partial<Organisation> = {}): Organisation {
    this.organisation = {
      id: this.createId(),
      name: 'Northside Electric',
      time_zone: 'UTC',
      created_at: new Date().toISOString(),
      ...fields,
    };
    return this.organisation;
  }

  /** Adds the organisation too, if there is none. */
  addUser(fields: Partial<CurrentUser> = {}): CurrentUser {
    if (!this.organisation) this.addOrganisation();
    const number = this.users.length + 1;
    const user: CurrentUser = {
      id: this.createId(),
      display_name: `User ${number}`,
      email: `user${number}@example.com`,
      role: 'employee',
      active: true,
      created_at: new Date().toISOString(),
      needs_display_name: false,
      mail_enabled: true,
      reminders_enabled: true,
      ...fields,
    };
    this.users.push(user);
    return user;
  }

  addToken(email: string): string {
    const token = `token-${this.createId()}`;
    this.emailsByToken.set(token, email);
    return token;
  }

  /** Returns what a sign-in would, for `saveSession`. */
  addSession(user: CurrentUser): StoredSession {
    return { token: this.addToken(user.email), user, organisation: this.getOrganisation() };
  }

  addInvite(inviter: CurrentUser, fields: Pick<Invite, 'email'> & Partial<Invite>): Invite {
    const now = new Date().toISOString();
    const invite: Invite = {
      id: this.createId(),
      role: 'employee',
      created_by: inviter.id,
      created_by_name: inviter.display_name,
      created_at: now,
      sent_at: now,
      accepted_at: null,
      revoked_at: null,
      ...fields,
    };
    this.invites.push(invite);
    return invite;
  }

  addTool(fields: Partial<Tool> = {}): Tool {
    const assetTag = `T-${this.tools.size + 1}`;
    return this.saveTool(buildTool({ id: this.createId(), asset_tag: assetTag, ...fields }));
  }

  /** Stamps `tool` with the next revision, so that the next pull returns it. */
  saveTool(tool: Tool): Tool {
    this.revision += 1;
    const savedTool = { ...tool, revision: this.revision, updated_at: new Date().toISOString() };
    this.tools.delete(tool.id);
    this.tools.set(tool.id, savedTool);
    return savedTool;
  }

  addEvent(tool: Tool, user: CurrentUser, fields: Pick<Event, 'type'> & Partial<Event>): Event {
    const now = new Date().toISOString();
    const event: Event = {
      ...EVENT_DEFAULTS,
      id: this.createId(),
      client_id: this.createId(),
      tool_id: tool.id,
      tool_name: tool.name,
      tool_asset_tag: tool.asset_tag,
      user_id: user.id,
      user_name: user.display_name,
      holder_id: tool.holder_id,
      holder_name: tool.holder_name,
      occurred_at: now,
      synced_at: now,
      ...fields,
    };
    this.events.push(event);
    return event;
  }

  getOrganisation(): Organisation {
    return requireRecord(this.organisation, 'Organisation');
  }

  getTool(toolId: string): Tool {
    return requireRecord(this.tools.get(toolId), 'Tool');
  }

  getUser(userId: string): CurrentUser {
    const user = this.users.find(({ id }) => id === userId);
    return requireRecord(user, 'User');
  }

  findUserByEmail(email: string): CurrentUser | undefined {
    return this.users.find((user) => user.email === email);
  }

  listPendingInvites(): Invite[] {
    return this.invites.filter((invite) => !invite.accepted_at && !invite.revoked_at);
  }

  listHeldTools(userId: string): Tool[] {
    return [...this.tools.values()].filter((tool) => tool.holder_id === userId);
  }
}
