import type { Tool } from '@/api/generated';
import type { PendingAction } from '@/lib/pending-action';
import { ToolIndex } from '@/lib/tool-index';
import { predictTool } from '@/lib/tool-prediction';
import type { SyncStore } from '@/sync/sync-store';

function selectToolIdsOnlyIn(
  actions: readonly PendingAction[],
  otherActions: readonly PendingAction[],
): string[] {
  const otherIds = new Set(otherActions.map((action) => action.client_id));
  return actions.filter((action) => !otherIds.has(action.client_id)).map(({ tool }) => tool.id);
}

/** The state that screens render: the server's tools with the waiting actions applied. */
export class ToolView {
  readonly index = new ToolIndex();

  constructor(
    private readonly store: SyncStore,
    private readonly getServerTool: (toolId: string) => Tool | undefined,
  ) {
    store.subscribe(({ waitingActions }, { waitingActions: previousActions }) => {
      if (waitingActions === previousActions) return;
      this.refreshTools([
        ...selectToolIdsOnlyIn(waitingActions, previousActions),
        ...selectToolIdsOnlyIn(previousActions, waitingActions),
      ]);
    });
  }

  clearTools(): void {
    this.index.clearTools();
    this.store.setState({ toolEntries: this.index.entries });
  }

  refreshTools(toolIds: readonly string[]): void {
    if (toolIds.length === 0) return;
    const toolsById = new Map<string, Tool>();
    for (const toolId of toolIds) {
      const tool = this.getServerTool(toolId);
      if (tool) toolsById.set(toolId, tool);
    }
    for (const action of this.store.getState().waitingActions) {
      const tool = toolsById.get(action.tool.id);
      if (tool) toolsById.set(tool.id, predictTool(tool, action));
    }
    this.index.putTools([...toolsById.values()]);
    this.store.setState({ toolEntries: this.index.entries });
  }
}
