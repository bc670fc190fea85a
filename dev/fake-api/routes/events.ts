import type * as Schema from '@/api/generated';
import { type EventFilter, matchesEventFilter } from '@/lib/pending-rows';

import type { FakeDatabase } from '../database';
import { createPage, defineRoute } from '../route';

function listEvents(database: FakeDatabase, filter: EventFilter): Schema.Event[] {
  const events = database.events.filter((event) => matchesEventFilter(event, filter)).reverse();
  return events.sort((left, right) => Date.parse(right.occurred_at) - Date.parse(left.occurred_at));
}

export const eventRoutes = [
  defineRoute<Schema.ListEventsData, Schema.EventPage>(
    'GET /events',
    ({ database, query, requireUser, requireAdmin }) => {
      if (query.user !== requireUser().id) requireAdmin();
      return createPage(listEvents(database, query), query);
    },
  ),

  defineRoute<Schema.ListToolEventsData, Schema.EventPage>(
    'GET /tools/{tool_id}/events',
    ({ database, path, query, requireUser }) => {
      requireUser();
      return createPage(listEvents(database, { tool: database.getTool(path.tool_id).id }), query);
    },
  ),
];
