import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { Tool } from '@/api/generated';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { useNow } from '@/hooks/use-now';
import { usePendingTickets } from '@/hooks/use-pending-rows';
import { useSyncEngine, useSyncState } from '@/hooks/use-sync-engine';
import { prependPendingRows } from '@/lib/pending-rows';
import { searchTools, type ToolFilter } from '@/lib/tool-search';
import { countTools, type ToolCounts } from '@/lib/tool-state';

/** The cached tools that match `filter`, sorted by name, with pending actions applied. */
export function useTools(filter?: ToolFilter): Tool[] {
  const entries = useSyncState((state) => state.toolEntries);
  const now = useNow();
  return searchTools(entries, filter ?? {}, now);
}

export function useTool(toolId: string | undefined): Tool | undefined {
  const { tools } = useSyncEngine();
  return useSyncState(() => (toolId === undefined ? undefined : tools.getTool(toolId)));
}

/** The cached tools among `toolIds`, in that order. */
export function useToolsById(toolIds: readonly string[]): Tool[] {
  const { tools } = useSyncEngine();
  return useSyncState(useShallow(() => toolIds.flatMap((toolId) => tools.getTool(toolId) ?? [])));
}

export function useIsToolPending(toolId: string): boolean {
  return useSyncState((state) => state.waitingActions.some((action) => action.tool.id === toolId));
}

export function useToolCounts(): ToolCounts {
  const entries = useSyncState((state) => state.toolEntries);
  const now = useNow();
  return countTools(entries, now);
}

/** For event handlers, such as a scan. The lookups read the cache now, and cause no render. */
export function useToolLookup() {
  const engine = useSyncEngine();
  return {
    findByLabel: (label: string) => engine.tools.findByLabel(label),
    findByTypedText: (text: string) => engine.tools.findByTypedText(text),
    /** Await it once before calling a label unknown. Resolves false if the pull failed. */
    pullTools: () => engine.pullTools(),
    /** Pulls in the background, at most once a second. */
    requestPull: () => engine.requestPull(),
  };
}

/** The query of `GET /tools/:id`, and its open tickets below those that wait in the queue. */
export function useToolDetail(toolId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.toolDetail(toolId),
    queryFn: () => api.getTool(toolId),
  });
  const pendingTickets = usePendingTickets().filter((ticket) => ticket.tool_id === toolId);
  return {
    ...query,
    openTickets: prependPendingRows(pendingTickets, query.data?.open_tickets ?? []),
  };
}
