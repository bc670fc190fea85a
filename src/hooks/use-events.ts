import type { EventPage } from '@/api/generated';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { usePendingEvents } from '@/hooks/use-pending-rows';
import { type EventFilter, matchesEventFilter, prependPendingRows } from '@/lib/pending-rows';

function useEventPages(
  queryKey: unknown[],
  filter: EventFilter,
  fetchPage: (cursor: string | null) => Promise<EventPage>,
) {
  const query = usePagedQuery(queryKey, fetchPage);
  const pendingEvents = usePendingEvents().filter((event) => matchesEventFilter(event, filter));
  return { ...query, events: prependPendingRows(pendingEvents, query.data ?? []) };
}

/** A tool's history, which every member may see. `events` has the pending ones first. */
export function useToolEvents(toolId: string) {
  const api = useApi();
  return useEventPages(queryKeys.toolEvents(toolId), { tool: toolId }, (cursor) =>
    api.listToolEvents(toolId, { cursor }),
  );
}

/** An employee must set `filter.user` to their own id. `events` has the pending ones first. */
export function useEvents(filter: EventFilter) {
  const api = useApi();
  return useEventPages(queryKeys.events(filter), filter, (cursor) =>
    api.listEvents({ ...filter, cursor }),
  );
}
