import type { ApiConnection } from '@/device/api-connection';

import { createAdapter, type FakeOutcome } from './adapter';
import { FakeDatabase } from './database';
import { applyFieldAction, type FieldAction } from './field-actions';
import { type FakeSwitches, matchRoute } from './route';
import { type FakeReply, type FakeRequest, FakeServer } from './server';

export type FakeApi = ReturnType<typeof createFakeApi>;

/** `runRoute` handles the request as usual; call it and return an error to lose only the reply. */
type OverrideHandler = (
  request: FakeRequest,
  runRoute: () => FakeReply,
) => FakeOutcome | Promise<FakeOutcome>;

const SLOW_REPLY_MS = 3000;

/** Creates an in-memory stand-in for the server, with no organisation yet. */
export function createFakeApi() {
  const database = new FakeDatabase();
  const switches: FakeSwitches = { isOffline: false, isSlow: false, hasConflict: false };
  const server = new FakeServer(database, switches, announceChange);
  const changeListeners = new Set<() => void>();
  const overrides = new Map<string, OverrideHandler>();
  const requests: FakeRequest[] = [];

  /** Tells connected phones to pull. Call it after changing `database` under a running app. */
  function announceChange(): void {
    database.revision += 1;
    if (!switches.isOffline) changeListeners.forEach((listener) => listener());
  }

  async function sendRequest(request: FakeRequest): Promise<FakeOutcome> {
    if (switches.isOffline) return 'network_error';
    requests.push(request);
    const runRoute = () => server.handleRequest(request);
    const override = [...overrides].find(([name]) => matchRoute(name, request.line))?.[1];
    const outcome = override ? await override(request, runRoute) : runRoute();
    if (switches.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return outcome;
  }

  const connection = {
    baseUrl: 'https://fake-api.invalid',
    adapter: createAdapter(sendRequest),
    subscribeToChanges({ onChange }) {
      changeListeners.add(onChange);
      return () => void changeListeners.delete(onChange);
    },
  } satisfies ApiConnection;

  return {
    connection,
    database,
    switches,
    announceChange,
    applyAction: (action: FieldAction) => applyFieldAction(database, action),
    getSignInCode: (email: string) => database.codesByEmail.get(email),

    /** Returns the requests that arrived for a route such as `GET /tools/{tool_id}`. */
    listRequests: (name: string) => requests.filter(({ line }) => matchRoute(name, line)),

    /** Replaces a route's reply, or adds a route, until the returned function is called. */
    overrideRoute(name: string, override: FakeOutcome | OverrideHandler): () => void {
      overrides.set(name, typeof override === 'function' ? override : () => override);
      return () => overrides.delete(name);
    },
  };
}
