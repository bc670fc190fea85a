import type { FakeDatabase } from './database';
import { Refusal } from './refusal';
import { type FakeSwitches, matchRoute, type Route, type RouteContext } from './route';
import { accountRoutes } from './routes/accounts';
import { custodyRoutes } from './routes/custody';
import { eventRoutes } from './routes/events';
import { ticketRoutes } from './routes/tickets';
import { toolRoutes } from './routes/tools';
import { userRoutes } from './routes/users';

export interface FakeRequest {
  /** The method and the path, such as `GET /tools`. */
  line: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  token: string;
  /** From `X-Device-Time`, in epoch milliseconds. */
  deviceTime: number;
}

export interface FakeReply {
  status: number;
  body?: unknown;
}

const ROUTES = [
  ...accountRoutes,
  ...custodyRoutes,
  ...eventRoutes,
  ...ticketRoutes,
  ...toolRoutes,
  ...userRoutes,
];

/** Routes and authenticates requests, and makes writes idempotent. */
export class FakeServer {
  private readonly writesByClientId = new Map<
    unknown,
    { fingerprint: string; replyText: string }
  >();

  constructor(
    private readonly database: FakeDatabase,
    private readonly switches: FakeSwitches,
    private readonly onWrite: () => void,
  ) {}

  handleRequest(request: FakeRequest): FakeReply {
    try {
      for (const route of ROUTES) {
        const path = matchRoute(route.name, request.line);
        if (path) return this.runRoute(route, request, this.createContext(request, path));
      }
      return new Refusal(501, 'service_unavailable', `The fake API has no ${request.line}`);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  private runRoute(route: Route, { line, body }: FakeRequest, context: RouteContext): FakeReply {
    const createReply = () => ({ status: route.status, body: route.handleRequest(context) });
    if (body.client_id === undefined) return createReply();

    const fingerprint = JSON.stringify([context.requireEmail(), line, body]);
    const storedWrite = this.writesByClientId.get(body.client_id);
    if (storedWrite?.fingerprint === fingerprint) return JSON.parse(storedWrite.replyText);
    if (storedWrite) throw new Refusal(409, 'client_id_reused', 'This was already saved');

    const reply = createReply();
    this.writesByClientId.set(body.client_id, { fingerprint, replyText: JSON.stringify(reply) });
    this.onWrite();
    return reply;
  }

  private createContext(
    { token, body, query, deviceTime }: FakeRequest,
    path: object,
  ): RouteContext {
    const { database, switches } = this;

    function requireEmail() {
      const email = database.emailsByToken.get(token);
      if (!email) throw new Refusal(401, 'unauthenticated', 'Sign in to continue');
      return email;
    }

    function requireUser() {
      const user = database.findUserByEmail(requireEmail());
      if (!user) throw new Refusal(403, 'organisation_required', 'Create an organisation first');
      if (!user.active) throw new Refusal(403, 'user_deactivated', 'Your account is deactivated');
      return user;
    }

    function requireAdmin() {
      const user = requireUser();
      if (user.role === 'admin') return user;
      throw new Refusal(403, 'forbidden', 'Only an administrator can do this');
    }

    function correctTime(instant: string | null | undefined) {
      const age = instant ? Math.max(0, deviceTime - Date.parse(instant)) : 0;
      return new Date(Date.now() - age).toISOString();
    }

    const guards = { requireEmail, requireUser, requireAdmin };
    return { ...guards, database, switches, token, body, path, query, correctTime };
  }
}
