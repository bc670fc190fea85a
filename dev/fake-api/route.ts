import type { CurrentUser } from '@/api/generated';
import type { Page, PageParams } from '@/api/pages';

import type { FakeDatabase } from './database';

export interface FakeSwitches {
  /** Every request fails as a network error. */
  isOffline: boolean;
  /** Every reply is delayed beyond the submitter's reply timeout. */
  isSlow: boolean;
  /** Every check-out loses a race with a colleague's check-out. */
  hasConflict: boolean;
}

/** The shape of each generated `…Data` type. */
interface Operation {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

export interface RouteContext<Data extends Operation = Operation> {
  database: FakeDatabase;
  switches: FakeSwitches;
  body: Data['body'];
  path: Data['path'];
  query: NonNullable<Data['query']>;
  token: string;
  /** Each of these throws the refusal that the server gives to other callers. */
  requireEmail: () => string;
  requireUser: () => CurrentUser;
  requireAdmin: () => CurrentUser;
  /** Shifts a time on the caller's clock to the server's. */
  correctTime: (instant: string | null | undefined) => string;
}

export interface Route {
  /** Such as `POST /tools/{tool_id}/check-out`. */
  name: string;
  status: number;
  // Declared as a method, so that each route may narrow the context to its own operation.
  handleRequest(context: RouteContext): unknown;
}

export function defineRoute<Data extends Operation, Result>(
  name: `${'GET' | 'POST' | 'PATCH'} ${Data['url']}`,
  handleRequest: (context: RouteContext<Data>) => Result,
  status = 200,
): Route {
  return { name, status, handleRequest };
}

/** Returns the path parameters if `requestLine` (`GET /tools/1`) matches the route `name`. */
export function matchRoute(name: string, requestLine: string): Record<string, string> | null {
  const expectedSegments = name.split('/');
  const segments = requestLine.split('/');
  if (segments.length !== expectedSegments.length) return null;
  const path: Record<string, string> = {};
  for (const [index, segment] of segments.entries()) {
    const expected = expectedSegments[index];
    if (expected?.startsWith('{')) path[expected.slice(1, -1)] = segment;
    else if (expected !== segment) return null;
  }
  return path;
}

/** The cursor is an offset into `items`. */
export function createPage<Item>(items: Item[], { cursor, limit = 50 }: PageParams): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  const hasMore = end < items.length;
  return {
    items: items.slice(start, end),
    next_cursor: hasMore ? String(end) : null,
    has_more: hasMore,
  };
}
